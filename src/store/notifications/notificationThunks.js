import {selectCat} from '../cats/catsSlice';
import {selectIsCatHistoryComplete} from '../storage/storageSlice';
import {
  notificationScheduled,
  permissionAnswered,
  permissionRead,
  selectAreNotificationsAllowed,
  selectHasAskedPermission,
  selectLastScheduled,
} from './notificationsSlice';
import {selectPeeNotifications} from './selectPeeNotifications';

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
  if (selectCat(state, catId)?.archived !== false) {
    return false;
  }
  // The pee behind it may be in a month that is not in memory.
  if (!selectIsCatHistoryComplete(state, catId)) {
    return true;
  }
  // Android can deliver late, so cancelling would drop a warning that is due.
  return (
    Boolean(notification) &&
    notification.at === selectLastScheduled(state, catId)?.at
  );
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
      const needsScheduling = notification =>
        !pendingIds.includes(notification.id) ||
        notification !== selectLastScheduled(state, notification.id);
      await Promise.all(
        upcoming.filter(needsScheduling).map(async notification => {
          await notifications.dismissDisplayed(notification.id);
          await notifications.schedule(notification);
          dispatch(notificationScheduled(notification));
        }),
      );
    });
