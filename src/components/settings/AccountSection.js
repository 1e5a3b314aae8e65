import {useNavigation} from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useConfirmation} from '../../contexts/ConfirmContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePlanSummary} from '../../hooks/usePlanSummary';
import {
  selectEmail,
  selectHousehold,
  selectIsSignedIn,
} from '../../store/account/accountSlice';
import {signOut} from '../../store/account/accountThunks';
import {selectIsPaid} from '../../store/entitlement/tierSelectors';
import {selectPhotosToUpload} from '../../store/photos/photosSlice';
import {selectSubscriptionErrorCode} from '../../store/sync/syncStatusSlice';
import {ListCard} from '../common/Card';
import {ErrorText} from '../common/ErrorText';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';

const PhotoBackupRow = () => {
  const {t} = useTranslation();
  const isPaid = useSelector(selectIsPaid);
  const pendingUploadCount = useSelector(selectPhotosToUpload).length;
  const statusText = isPaid
    ? t('settings.photosWaiting', {count: pendingUploadCount})
    : t('settings.photosPaid');
  return (
    <ListRow
      icon={Cloud}
      title={t('settings.photoBackup')}
      detail={`${statusText} ${t('settings.photosOnNewPhone')}`}
    />
  );
};

export const AccountSection = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const planSummary = usePlanSummary();
  const isSignedIn = useSelector(selectIsSignedIn);
  const email = useSelector(selectEmail);
  const household = useSelector(selectHousehold);
  const errorCode = useSelector(selectSubscriptionErrorCode);
  const {runAction, isBusy, errorMessage} = useAsyncAction();
  const askConfirmation = useConfirmation();

  const confirmSignOut = async () => {
    const isConfirmed =
      household === null ||
      (await askConfirmation({
        title: t('settings.signOutTitle'),
        message: t('settings.signOutMessage'),
        confirmLabel: t('settings.signOutConfirm'),
      }));
    if (isConfirmed) {
      await runAction(() => dispatch(signOut()));
    }
  };

  return (
    <Section title={t('settings.account')}>
      <ListCard>
        <ListRow
          icon={Star}
          title={t('settings.subscription')}
          detail={planSummary}
          onPress={() => navigation.navigate('Upgrade')}
        />
        <ListRow
          icon={Users}
          title={t('family.title')}
          detail={t('settings.familyDetail', {
            count: household?.members.length ?? 0,
          })}
          onPress={() => navigation.navigate('Family')}
        />
        {isSignedIn && <PhotoBackupRow />}
        {isSignedIn || isBusy ? (
          <ListRow
            icon={LogOut}
            title={t('settings.signOut')}
            detail={t('settings.signOutDetail', {email})}
            isBusy={isBusy}
            onPress={confirmSignOut}
          />
        ) : (
          <ListRow
            icon={LogIn}
            title={t('signIn.title')}
            detail={t('settings.signInDetail')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </ListCard>
      <ErrorText
        message={errorMessage ?? (errorCode && t(`errors.${errorCode}`))}
      />
    </Section>
  );
};
