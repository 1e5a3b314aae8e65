import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectSyncProgress} from '../../store/sync/syncStatusSlice';
import {Card} from '../common/Card';
import {Progress} from '../common/Progress';

/** Shows only during a sync of several requests. */
export const SyncProgress = () => {
  const {t} = useTranslation();
  const fraction = useSelector(selectSyncProgress);
  return (
    fraction !== null && (
      <Card>
        <Progress label={t('sync.progress')} fraction={fraction} />
      </Card>
    )
  );
};
