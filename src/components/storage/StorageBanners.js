import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {retryUnreadableRows} from '../../store/storage/loadThunks';
import {
  selectHasWriteFailure,
  selectUnreadableKeys,
} from '../../store/storage/storageSlice';
import {flushWrites} from '../../store/storage/writeThunks';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';

const RetryBanner = ({onRetry, ...bannerProps}) => {
  const {t} = useTranslation();
  return (
    <Banner severity="danger" icon={TriangleAlert} {...bannerProps}>
      <Button variant="link" label={t('common.tryAgain')} onPress={onRetry} />
    </Banner>
  );
};

/** Reports a failed write and unreadable months. It usually renders nothing. */
export const StorageBanners = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hasWriteFailure = useSelector(selectHasWriteFailure);
  const unreadableCount = useSelector(selectUnreadableKeys).length;
  return (
    <>
      {hasWriteFailure && (
        <RetryBanner
          title={t('storage.writeFailedTitle')}
          message={t('storage.writeFailedMessage')}
          onRetry={() => dispatch(flushWrites())}
        />
      )}
      {unreadableCount > 0 && (
        <RetryBanner
          title={t('storage.monthsUnreadableTitle', {count: unreadableCount})}
          message={t('storage.monthsUnreadableMessage')}
          onRetry={() => dispatch(retryUnreadableRows())}
        />
      )}
    </>
  );
};
