import {useNavigation} from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSyncSummary} from '../../hooks/useSyncSummary';
import {selectIsOwner} from '../../store/account/accountSlice';
import {refreshAndSync} from '../../store/sync/syncThunks';
import {Button} from '../common/Button';
import {ListCard} from '../common/Card';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';

const HEALTHY_ICONS = {upToDate: CloudCheck, syncing: RefreshCw};

export const SyncCard = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {syncState, title, detail} = useSyncSummary();
  const {runAction, isBusy} = useAsyncAction();
  const isOwner = useSelector(selectIsOwner);
  const healthyIcon = HEALTHY_ICONS[syncState];

  const action =
    syncState === 'lapsed' && isOwner ? (
      <Button
        variant="link"
        label={t('sync.renew')}
        onPress={() => navigation.navigate('Upgrade')}
      />
    ) : (
      <Button
        variant="link"
        label={t('sync.syncNow')}
        isBusy={isBusy}
        onPress={() => runAction(() => dispatch(refreshAndSync()))}
      />
    );

  return (
    <ListCard>
      <ListRow
        leading={
          <Icon
            glyph={healthyIcon ?? CloudOff}
            tone={healthyIcon ? 'accent' : 'amber'}
          />
        }
        title={title}
        detail={detail}
        trailing={action}
      />
    </ListCard>
  );
};
