import {createSlice} from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    isAllowed: false,
    hasAskedPermission: false,
    // By cat id, the time for which a pee notification was last scheduled.
    scheduledTimes: {},
  },
  reducers: {
    permissionRead: (state, {payload: permission}) => {
      state.isAllowed = permission === 'granted';
    },
    permissionAnswered: (state, {payload: permission}) => {
      state.isAllowed = permission === 'granted';
      state.hasAskedPermission = true;
    },
    notificationScheduled: (state, {payload: {id, at}}) => {
      state.scheduledTimes[id] = at;
    },
  },
});

export const {permissionRead, permissionAnswered, notificationScheduled} =
  notificationsSlice.actions;

export const selectAreNotificationsAllowed = state =>
  state.notifications.isAllowed;
export const selectHasAskedPermission = state =>
  state.notifications.hasAskedPermission;
export const selectScheduledTimes = state => state.notifications.scheduledTimes;
