import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectShowsSharingEnded,
  sharingEndedDismissed,
} from '../../store/settings/settingsSlice';
import {Banner} from '../common/Banner';

/** A removed member keeps the cats, so nothing else shows that sharing ended. */
export const SharingEndedBanner = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isVisible = useSelector(selectShowsSharingEnded);
  return (
    isVisible && (
      <Banner
        icon={Users}
        title={t('home.sharingEndedTitle')}
        message={t('home.sharingEndedMessage')}
        onDismiss={() => dispatch(sharingEndedDismissed())}
      />
    )
  );
};
