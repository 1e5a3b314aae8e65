import {createSlice} from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    isAllowed: false,
    hasAskedPermission: false,
    // By cat id, the pee notification that was last scheduled.
    lastScheduled: {},
  },
  reducers: {
    permissionRead: (state, {payload: permission}) => {
      state.isAllowed = permission === 'granted';
    },
    permissionAnswered: (state, {payload: permission}) => {
      state.isAllowed = permission === 'granted';
      state.hasAskedPermission = true;
    },
    notificationScheduled: (state, {payload: notification}) => {
      state.lastScheduled[notification.id] = notification;
    },
  },
});

export const {permissionRead, permissionAnswered, notificationScheduled} =
  notificationsSlice.actions;

export const selectAreNotificationsAllowed = state =>
  state.notifications.isAllowed;
export const selectHasAskedPermission = state =>
  state.notifications.hasAskedPermission;
export const selectLastScheduled = (state, catId) =>
  state.notifications.lastScheduled[catId];
