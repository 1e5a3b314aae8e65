import {createFakeBilling} from './fakeBilling.js';
import {createFakeClock} from './fakeClock.js';
import {
  createFakeAppState,
  createFakeClipboard,
  createFakeLinks,
  createFakeLocalization,
  createFakeNetworkStatus,
  createFakeVibration,
} from './fakeDevice.js';
import {
  createFakeDocumentPicker,
  createFakeFileSystem,
  createFakeImagePicker,
  createFakeShareSheet,
} from './fakeFiles.js';
import {createFakeNotifications} from './fakeNotifications.js';
import {createFakeStorage, createFakeTokenStorage} from './fakeStorage.js';

/**
 * Builds every service except `DateTimePicker` and `apiClient`. These fakes
 * also run on the bare Hermes VM, so they use no React Native, DOM or Node API.
 */
export const createFakeServices = ({now = Date.now(), readFontAsset} = {}) => {
  const clock = createFakeClock(now);
  const fileSystem = createFakeFileSystem(readFontAsset);
  return {
    appState: createFakeAppState(),
    billing: createFakeBilling(clock),
    clipboard: createFakeClipboard(),
    clock,
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    imagePicker: createFakeImagePicker(),
    links: createFakeLinks(),
    localization: createFakeLocalization(),
    networkStatus: createFakeNetworkStatus(),
    notifications: createFakeNotifications(clock),
    shareSheet: createFakeShareSheet(),
    splashScreen: {hide: async () => {}},
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    vibration: createFakeVibration(),
  };
};
