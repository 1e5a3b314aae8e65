import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useSyncSummary} from '../../hooks/useSyncSummary';
import {
  selectIsInHousehold,
  selectIsSessionExpired,
} from '../../store/account/accountSlice';
import {selectIsSyncStopped} from '../../store/sync/selectSyncState';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {SyncProgress} from './SyncProgress';

/** Warns on Home that the timers may lack other members' entries. */
export const SyncBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {syncState, title, detail} = useSyncSummary();
  const isInHousehold = useSelector(selectIsInHousehold);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const isStopped = useSelector(selectIsSyncStopped);

  if (isSessionExpired || (isInHousehold && syncState === 'signedOut')) {
    return (
      <Banner
        icon={CloudOff}
        title={title}
        message={t('sync.signedOutMessage')}>
        <Button
          variant="link"
          label={t('signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Banner>
    );
  }
  if (isInHousehold && isStopped) {
    return (
      <Banner
        icon={CloudOff}
        title={title}
        message={t('sync.stoppedMessage', {detail})}>
        <Button
          variant="link"
          label={t('sync.openFamily')}
          onPress={() => navigation.navigate('Family')}
        />
      </Banner>
    );
  }
  return <SyncProgress />;
};
