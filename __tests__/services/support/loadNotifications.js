export const NOW = Date.parse('2027-03-30T08:00:00Z');
export const NOTIFICATION = {
  id: 'tabby',
  at: Date.parse('2027-03-31T08:00:00Z'),
  title: 'No pee from Tabby',
  body: 'It has been 24 hours.',
  actionTitle: 'Log a pee',
};

// Only the native module is mocked, so notifee's own validation runs.
export const loadNotifications = platform => {
  jest.resetModules();
  const ReactNative = require('react-native');
  ReactNative.Platform.OS = platform;
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn(),
    cancelDisplayedNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    setNotificationCategories: jest.fn(),
  };
  ReactNative.NativeModules.NotifeeApiModule = native;
  const registerTask = jest.spyOn(
    ReactNative.AppRegistry,
    'registerHeadlessTask',
  );
  const {createNotifications} = require('../../../src/services/notifications');
  const notifications = createNotifications({channelName: 'Pee reminders'});
  const handleEvent = jest.fn();
  notifications.registerBackgroundHandler(handleEvent);
  return {
    notifications,
    native,
    handleEvent,
    Linking: ReactNative.Linking,
    emit: (name, event) => ReactNative.DeviceEventEmitter.emit(name, event),
    runHeadlessTask: event => registerTask.mock.lastCall[1]()(event),
  };
};
