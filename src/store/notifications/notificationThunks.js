import {selectCat} from '../cats/catsSlice';
import {addEntry} from '../entries/entryThunks';
import {catSelected} from '../settings/settingsSlice';
import {openStorage} from '../storage/loadThunks';
import {selectIsCatHistoryComplete} from '../storage/storageSlice';
import {flushWrites} from '../storage/writeThunks';
import {
  notificationScheduled,
  permissionAnswered,
  permissionRead,
  selectAreNotificationsAllowed,
  selectHasAskedPermission,
  selectScheduledTimes,
} from './notificationsSlice';
import {selectPeeNotifications} from './selectPeeNotifications';
import {notificationOpened} from '../runtime/runtimeSlice';

// Android keeps at most 50 pending notifications, and iOS 64.
const MAX_SCHEDULED_COUNT = 50;

export const readPermission =
  () =>
  async (dispatch, getState, {notifications}) => {
    dispatch(permissionRead(await notifications.getPermission()));
  };

export const askPermissionOnce =
  () =>
  (dispatch, getState, {notifications, runTask}) =>
    runTask('askPermission', async () => {
      if (!selectHasAskedPermission(getState())) {
        dispatch(permissionAnswered(await notifications.requestPermission()));
      }
    });

/** Whether the pending notification of `catId` stays as the system has it. */
const selectIsStillValid = (state, catId, notification) => {
  if (notification) {
    // Android can deliver late. Cancelling now would drop a warning that is due.
    return notification.at === selectScheduledTimes(state)[catId];
  }
  // The pee behind it may be in a month that is not in memory.
  const isActive = selectCat(state, catId)?.archived === false;
  return isActive && !selectIsCatHistoryComplete(state, catId);
};

/** Makes the system's pending notifications match the state. */
export const reconcileNotifications =
  () =>
  (dispatch, getState, {notifications, clock, runTask}) =>
    runTask('reconcileNotifications', async () => {
      const pendingIds = await notifications.getScheduledIds();
      const state = getState();
      const expected = selectAreNotificationsAllowed(state)
        ? selectPeeNotifications(state)
        : [];
      const upcoming = expected
        .filter(({at}) => at > clock.getNow())
        .slice(0, MAX_SCHEDULED_COUNT);

      for (const catId of pendingIds) {
        const notification = expected.find(({id}) => id === catId);
        if (
          !upcoming.includes(notification) &&
          !selectIsStillValid(state, catId, notification)
        ) {
          await notifications.cancelScheduled(catId);
        }
      }
      await Promise.all(
        upcoming.map(async notification => {
          await notifications.dismissDisplayed(notification.id);
          await notifications.schedule(notification);
          dispatch(notificationScheduled(notification));
        }),
      );
    });

/** Handles a tap on a notification or its action, with or without screens. */
export const handleNotificationEvent =
  ({type, catId}) =>
  async (dispatch, getState) => {
    const isOpen = await dispatch(openStorage());
    if (!isOpen || !selectCat(getState(), catId)) {
      return;
    }
    if (type === 'logPee') {
      await dispatch(addEntry({catId, kind: 'pee'}));
    } else {
      dispatch(catSelected(catId));
      dispatch(notificationOpened());
    }
    await dispatch(flushWrites());
    await dispatch(reconcileNotifications());
    await dispatch(flushWrites());
  };
