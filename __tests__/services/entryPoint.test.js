import notifee, {EventType} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {saveCats} from '../../src/store/cats/catThunks';
import {createStore} from '../../src/store/createStore';
import {selectLatestEntry} from '../../src/store/entries/entrySelectors';
import {readPermission} from '../../src/store/notifications/notificationThunks';
import {openStorage} from '../../src/store/storage/loadThunks';
import {flushWrites} from '../../src/store/storage/writeThunks';
import {isPee} from '../../src/utils/entries';
import {buildCat} from '../support/buildRecords';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  cancelDisplayedNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getNotificationSettings: async () => ({authorizationStatus: 1}),
  getTriggerNotificationIds: async () => [],
  isChannelBlocked: async () => false,
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  setNotificationCategories: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-background-fetch', () => ({
  configure: async () => 2,
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-config', () => ({API_URL: 'https://pawtally.test'}));
jest.mock('react-native-encrypted-storage', () => ({getItem: jest.fn()}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('../../src/services/billing/billing', () => ({
  createBilling: ({clock}) =>
    require('../../dev/fakes/fakeBilling').createFakeBilling(clock),
}));

const NOW = Date.parse('2027-03-30T08:00:00Z');
const services = createFakeServices({now: NOW});
const cat = buildCat();

const openStore = async () => {
  const store = createStore(services);
  await store.dispatch(openStorage());
  return store;
};

// The system starts the app on an earlier run's storage, and mounts no screen.
beforeAll(async () => {
  jest.useFakeTimers({now: NOW, advanceTimers: true});
  const store = await openStore();
  store.dispatch(saveCats([cat]));
  await store.dispatch(readPermission());
  await store.dispatch(flushWrites());
  createAsyncStorage.mockReturnValue(services.storage);
  require('../../index');
});

test('the app is registered under the name that the native projects load', () => {
  expect(AppRegistry.getAppKeys()).toContain('Pawtally');
});

test('"Log a pee" stores the visit and schedules the next notification', async () => {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({
    type: EventType.ACTION_PRESS,
    detail: {notification: {id: cat.id, data: {occurrenceId: '1'}}},
  });

  const visit = selectLatestEntry(
    (await openStore()).getState(),
    cat.id,
    isPee,
  );
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  expect([notification.id, trigger.timestamp - visit.at]).toEqual([
    cat.id,
    86_400_000,
  ]);
});

test('the headless sync task finishes while signed out', async () => {
  const [runTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

  await runTask({taskId: 'fetch', timeout: false});

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
