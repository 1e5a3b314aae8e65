import {t} from '../../languages/i18n';
import {isPee} from '../../utils/entries';
import {getEpochDay, HOUR_MS} from '../../utils/time';
import {OVERDUE_HOURS} from '../../utils/timer';
import {selectActiveCats} from '../cats/catsSlice';
import {selectIsCatReadOnly} from '../entitlement/tierSelectors';
import {selectLatestEntry} from '../entries/entrySelectors';
import {selectFormatter, selectUtcOffsetMinutes} from '../runtime/runtimeSlice';
import {selectLastSyncAt} from '../settings/settingsSlice';

// Background sync is best effort, so another member may have logged since.
const selectBody = (state, cat) => {
  const lastSyncAt = selectLastSyncAt(state);
  if (cat.householdId === null || lastSyncAt === null) {
    return t('notification.body');
  }
  const {formatDay, formatTime} = selectFormatter(state);
  const utcOffsetMinutes = selectUtcOffsetMinutes(state);
  return t('notification.sharedBody', {
    date: formatDay(getEpochDay(lastSyncAt, utcOffsetMinutes)),
    time: formatTime({at: lastSyncAt, utcOffsetMinutes}),
  });
};

const selectPeeNotification = (state, cat) => {
  const lastPee = selectLatestEntry(state, cat.id, isPee);
  return (
    lastPee && {
      id: cat.id,
      at: lastPee.at + OVERDUE_HOURS * HOUR_MS,
      title: t('notification.title', {name: cat.name}),
      body: selectBody(state, cat),
      actionTitle: selectIsCatReadOnly(state, cat.id)
        ? null
        : t('notification.logPee'),
    }
  );
};

/** Each active cat's pee notification, past ones included, earliest first. */
export const selectPeeNotifications = state =>
  selectActiveCats(state)
    .map(cat => selectPeeNotification(state, cat))
    .filter(notification => notification !== null)
    .sort((first, second) => first.at - second.at);
