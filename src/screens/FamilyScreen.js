import Users from 'lucide-react-native/icons/users';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {DetailHeader} from '../components/common/Header';
import {Screen} from '../components/common/Screen';
import {CreateCard} from '../components/family/CreateCard';
import {InviteCard} from '../components/family/InviteCard';
import {JoinCard} from '../components/family/JoinCard';
import {LeaveButton} from '../components/family/LeaveButton';
import {MemberList} from '../components/family/MemberList';
import {PrivateCats} from '../components/family/PrivateCats';
import {SyncCard} from '../components/family/SyncCard';
import {SyncProgress} from '../components/family/SyncProgress';
import {selectHousehold, selectIsSignedIn} from '../store/account/accountSlice';
import {refreshAndSync} from '../store/sync/syncThunks';
import {SECOND_MS} from '../utils/time';

// An owner who has just sent the code watches this screen for the new member.
const MEMBER_POLL_INTERVAL_MS = 10 * SECOND_MS;

export const FamilyScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  const household = useSelector(selectHousehold);

  useEffect(() => {
    const refreshMembers = () => dispatch(refreshAndSync());
    const timer = setInterval(refreshMembers, MEMBER_POLL_INTERVAL_MS);
    refreshMembers();
    return () => clearInterval(timer);
  }, [dispatch]);

  return (
    <Screen header={<DetailHeader title={t('family.title')} />}>
      {!isSignedIn && (
        <EmptyState
          icon={Users}
          title={t('family.signInTitle')}
          message={t('family.signInMessage')}>
          <Button
            label={t('signIn.title')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </EmptyState>
      )}
      {isSignedIn && !household && (
        <>
          <JoinCard />
          <CreateCard />
        </>
      )}
      {isSignedIn && household && (
        <>
          <SyncProgress />
          <InviteCard inviteCode={household.inviteCode} />
          <MemberList household={household} />
          <SyncCard />
          <PrivateCats />
          <LeaveButton />
        </>
      )}
    </Screen>
  );
};
