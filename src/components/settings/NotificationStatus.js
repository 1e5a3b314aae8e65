import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext';
import {selectAreNotificationsAllowed} from '../../store/notifications/notificationsSlice';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';

export const NotificationStatus = () => {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const isAllowed = useSelector(selectAreNotificationsAllowed);

  return isAllowed ? (
    <ListCard>
      <ListRow
        icon={Bell}
        title={t('settings.notificationsOn')}
        detail={t('settings.notificationsOnDetail')}
        onPress={notifications.openSettings}
      />
    </ListCard>
  ) : (
    <Banner
      icon={BellOff}
      title={t('settings.notificationsOff')}
      message={t('settings.notificationsOffDetail')}>
      <Button
        variant="link"
        label={t('settings.openSystemSettings')}
        onPress={notifications.openSettings}
      />
    </Banner>
  );
};
