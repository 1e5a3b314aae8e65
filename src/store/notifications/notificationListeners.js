import {createSelector} from '@reduxjs/toolkit';
import {selectActiveCats} from '../cats/catsSlice';
import {createChangePredicate} from '../createChangePredicate';
import {selectSoleWritableCat} from '../entitlement/tierSelectors';
import {isResumeAction, selectIsForeground} from '../runtime/runtimeSlice';
import {selectLastSyncAt} from '../settings/settingsSlice';
import {selectIsHistoryLoaded, storageErased} from '../storage/storageSlice';
import {selectTimers} from '../timers/timerSelectors';
import {selectAreNotificationsAllowed} from './notificationsSlice';
import {
  askPermissionOnce,
  readPermission,
  reconcileNotifications,
} from './notificationThunks';

// This also changes when the time of an entry from a fast clock arrives.
const selectLastPeeTimes = createSelector([selectTimers], timers =>
  timers.map(timer => timer.lastPeeAt).join(),
);

// Every path to a first cat passes the Onboarding line that gives the reason.
const askWithFirstCat = async (action, {dispatch, getState}) => {
  const state = getState();
  if (selectIsForeground(state) && selectActiveCats(state).length > 0) {
    await dispatch(askPermissionOnce());
  }
};

export const notificationListeners = [
  {
    predicate: createChangePredicate(
      selectLastPeeTimes,
      selectActiveCats,
      selectSoleWritableCat,
      selectAreNotificationsAllowed,
      selectLastSyncAt,
      selectIsHistoryLoaded,
      selectIsForeground,
    ),
    effect: (action, {dispatch}) => dispatch(reconcileNotifications()),
  },
  {
    predicate: isResumeAction,
    effect: (action, {dispatch}) => dispatch(readPermission()),
  },
  {
    predicate: createChangePredicate(selectActiveCats, selectIsForeground),
    effect: askWithFirstCat,
  },
  {
    actionCreator: storageErased,
    effect: (action, {extra}) => extra.notifications.cancelAll(),
  },
];
