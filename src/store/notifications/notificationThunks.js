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
import {
  MAX_SCHEDULED_COUNT,
  selectPeeNotifications,
} from './selectPeeNotifications';

// Every other notification has its cat's id.
export const FAILURE_NOTIFICATION_ID = 'unsavedPee';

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

const scheduleNotification =
  notification =>
  async (dispatch, getState, {notifications}) => {
    await notifications.dismissDisplayed(notification.id);
    await notifications.schedule(notification);
    // All data may have been erased meanwhile.
    if (selectCat(getState(), notification.id)) {
      dispatch(notificationScheduled(notification));
    }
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

      const catIds = pendingIds.filter(id => id !== FAILURE_NOTIFICATION_ID);
      for (const catId of catIds) {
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
        upcoming
          .filter(needsScheduling)
          .map(notification => dispatch(scheduleNotification(notification))),
      );
    });
