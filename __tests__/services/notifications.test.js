import {
  loadNotifications,
  NOTIFICATION,
  NOW,
} from './support/loadNotifications';

beforeEach(() => jest.useFakeTimers({now: NOW}));

test('Android gets an inexact alarm and an action that leaves the app closed', async () => {
  const {notifications, native} = loadNotifications('android');

  await notifications.schedule(NOTIFICATION);

  const [{id, android}, trigger] =
    native.createTriggerNotification.mock.lastCall;
  expect(id).toBe('tabby');
  expect(android).toMatchObject({
    channelId: native.createChannel.mock.lastCall[0].id,
    smallIcon: 'ic_notification',
    pressAction: {launchActivity: 'default'},
  });
  expect(android.actions).toEqual([
    {title: 'Log a pee', pressAction: {id: 'logPee'}},
  ]);
  expect(trigger).toMatchObject({
    timestamp: NOTIFICATION.at,
    alarmManager: {type: 1},
  });
});

test('iOS gets a category whose action leaves the app closed', async () => {
  const {notifications, native} = loadNotifications('ios');

  await notifications.schedule(NOTIFICATION);

  const [{ios}] = native.createTriggerNotification.mock.lastCall;
  expect(native.setNotificationCategories.mock.lastCall[0]).toEqual([
    {id: ios.categoryId, actions: [{id: 'logPee', title: 'Log a pee'}]},
  ]);
});

test.each([
  ['android', 'android.actions'],
  ['ios', 'ios.categoryId'],
])('a null action title gives no action on %s', async (platform, path) => {
  const {notifications, native} = loadNotifications(platform);

  await notifications.schedule({...NOTIFICATION, actionTitle: null});

  expect(native.createTriggerNotification.mock.lastCall[0]).not.toHaveProperty(
    path,
  );
});

test.each([
  ['android', '&lt;b>Salt &amp; Pepper'],
  ['ios', '<b>Salt & Pepper'],
])("a cat's name stays text on %s", async (platform, expectedTitle) => {
  const {notifications, native} = loadNotifications(platform);

  await notifications.schedule({...NOTIFICATION, title: '<b>Salt & Pepper'});

  expect(native.createTriggerNotification.mock.lastCall[0].title).toBe(
    expectedTitle,
  );
});

test('a time that passes during scheduling still fires', async () => {
  const {notifications, native} = loadNotifications('ios');

  await notifications.schedule({...NOTIFICATION, at: NOW});

  expect(native.createTriggerNotification.mock.lastCall[1].timestamp).toBe(
    NOW + 2000,
  );
});

test.each([
  ['cancelScheduled', 'cancelTriggerNotification', ['tabby']],
  ['dismissDisplayed', 'cancelDisplayedNotification', ['tabby']],
  ['cancelAll', 'cancelAllNotifications', []],
  ['getScheduledIds', 'getTriggerNotificationIds', []],
])('%s calls %s', async (method, nativeMethod, args) => {
  const {notifications, native} = loadNotifications('ios');

  await notifications[method](...args);

  expect(native[nativeMethod]).toHaveBeenCalledWith(...args);
});

test.each([
  [-1, 'denied'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorization status %i is %s', async (authorizationStatus, expected) => {
  const {notifications, native} = loadNotifications('ios');
  native.getNotificationSettings.mockResolvedValue({authorizationStatus});
  native.requestPermission.mockResolvedValue({authorizationStatus});

  expect(await notifications.getPermission()).toBe(expected);
  expect(await notifications.requestPermission()).toBe(expected);
});

test('a blocked Android channel counts as denied', async () => {
  const {notifications, native} = loadNotifications('android');
  native.getNotificationSettings.mockResolvedValue({authorizationStatus: 1});
  native.isChannelBlocked.mockResolvedValue(true);

  expect(await notifications.getPermission()).toBe('denied');
});

test('settings open through notifee on Android', async () => {
  const {notifications, native} = loadNotifications('android');

  await notifications.openSettings();

  expect(native.openNotificationSettings).toHaveBeenCalledTimes(1);
});

test('settings open through Linking on iOS', async () => {
  const {notifications, Linking} = loadNotifications('ios');

  await notifications.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
