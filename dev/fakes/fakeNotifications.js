import {createEmitter} from './emitter.js';

export const createFakeNotifications = clock => {
  const {subscribe, emit} = createEmitter();
  const scheduled = new Map();
  let permission = 'granted';

  const notifications = {
    scheduled,
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    emit,
    setPermission: value => {
      permission = value;
    },

    subscribe,
    getPermission: async () => permission,
    requestPermission: async () => {
      notifications.permissionRequestCount += 1;
      return permission;
    },
    schedule: async notification => {
      if (notification.at <= clock.getNow()) {
        throw new Error(
          `notification.at must be after ${clock.getNow()}, received ${notification.at}`,
        );
      }
      scheduled.set(notification.id, notification);
    },
    cancelScheduled: async id => {
      scheduled.delete(id);
    },
    dismissDisplayed: async () => {},
    cancelAll: async () => scheduled.clear(),
    // A phone no longer lists a notification once it has fired.
    getScheduledIds: async () =>
      [...scheduled.values()]
        .filter(({at}) => at > clock.getNow())
        .map(({id}) => id),
    openSettings: async () => {
      notifications.settingsOpenCount += 1;
    },
    getInitialEvent: async () => null,
  };
  return notifications;
};
