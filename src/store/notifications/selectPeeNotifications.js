import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {t} from '../../languages/i18n';
import {isPee} from '../../utils/entries';
import {getEpochDay} from '../../utils/time';
import {OVERDUE_MS} from '../../utils/timer';
import {selectActiveCats} from '../cats/catsSlice';
import {selectIsCatReadOnly} from '../entitlement/tierSelectors';
import {selectLatestEntry} from '../entries/entrySelectors';
import {selectFormatter, selectUtcOffsetMinutes} from '../runtime/runtimeSlice';
import {selectLastSyncAt} from '../settings/settingsSlice';

// Android keeps at most 50 pending notifications, and iOS 64.
export const MAX_SCHEDULED_COUNT = 50;

// Background sync is best effort, so another member may have logged since.
const selectSharedBody = createSelector(
  [selectLastSyncAt, selectUtcOffsetMinutes, selectFormatter],
  (at, utcOffsetMinutes, {formatDay, formatTime}) =>
    at === null
      ? null
      : t('notification.sharedBody', {
          date: formatDay(getEpochDay(at, utcOffsetMinutes)),
          time: formatTime({at, utcOffsetMinutes}),
        }),
  // The default cache would keep a result for every sync.
  {memoize: lruMemoize},
);

// An unchanged notification is the same object, and is not scheduled again.
const buildNotification = lruMemoize(
  (cat, lastPee, isReadOnly, sharedBody) => ({
    id: cat.id,
    at: lastPee.at + OVERDUE_MS,
    title: t('notification.title', {name: cat.name}),
    body: sharedBody ?? t('notification.body'),
    actionTitle: isReadOnly ? null : t('notification.logPee'),
  }),
  {maxSize: MAX_SCHEDULED_COUNT},
);

const selectPeeNotification = (state, cat) => {
  const lastPee = selectLatestEntry(state, cat.id, isPee);
  const isReadOnly = selectIsCatReadOnly(state, cat.id);
  const sharedBody = cat.householdId ? selectSharedBody(state) : null;
  return lastPee && buildNotification(cat, lastPee, isReadOnly, sharedBody);
};

/** Each active cat's pee notification, past ones included, earliest first. */
export const selectPeeNotifications = state =>
  selectActiveCats(state)
    .map(cat => selectPeeNotification(state, cat))
    .filter(notification => notification !== null)
    .sort((first, second) => first.at - second.at);
