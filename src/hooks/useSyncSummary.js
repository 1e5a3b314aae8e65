import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsOwner} from '../store/account/accountSlice';
import {selectNow} from '../store/runtime/runtimeSlice';
import {selectLastSyncAt} from '../store/settings/settingsSlice';
import {selectSyncState} from '../store/sync/selectSyncState';
import {selectWaitingChangeCount} from '../store/sync/syncQueue';
import {selectRejectedIds} from '../store/sync/syncSlice';

/** The household's sync state, with a `title` and `detail` for the user. */
export const useSyncSummary = () => {
  const {t} = useTranslation();
  const syncState = useSelector(selectSyncState);
  const now = useSelector(selectNow);
  const lastSyncAt = useSelector(selectLastSyncAt);
  const pendingChangeCount = useSelector(selectWaitingChangeCount);
  const rejectedCount = useSelector(selectRejectedIds).length;
  const isOwner = useSelector(selectIsOwner);
  const titleKey =
    syncState === 'lapsed' && isOwner ? 'ownerLapsed' : syncState;

  const details = [
    lastSyncAt === null
      ? t('sync.never')
      : t('sync.lastSync', {
          duration: moment.duration(now - lastSyncAt).humanize(),
        }),
    pendingChangeCount > 0 && t('sync.waiting', {count: pendingChangeCount}),
    rejectedCount > 0 && t('sync.rejected', {count: rejectedCount}),
  ];
  return {
    syncState,
    title: t(`sync.states.${titleKey}`),
    detail: details.filter(Boolean).join(' · '),
  };
};
