import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {AppState, Linking, Vibration} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Share from 'react-native-share';
import {createAppState} from '../../src/services/appState';
import {createClipboard} from '../../src/services/clipboard';
import {createLinks} from '../../src/services/links';
import {createNetworkStatus} from '../../src/services/networkStatus';
import {createShareSheet} from '../../src/services/shareSheet';
import {createSplashScreen} from '../../src/services/splashScreen';
import {createVibration} from '../../src/services/vibration';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

test("iOS's inactive state is not reported as a change", () => {
  const listener = jest.fn();
  createAppState().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'inactive', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the network status polls no outside URL', () => {
  createNetworkStatus();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('a connection state of %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({isConnected, isInternetReachable: false});

  expect(listener).toHaveBeenCalledWith(expected);
});

test("a shared file's name is encoded in its URL", async () => {
  Share.open.mockResolvedValue({success: true});

  const result = await createShareSheet().shareFile({
    path: '/caches/Zoë #2.pdf',
    mimeType: 'application/pdf',
  });

  expect(result).toEqual({isShared: true});
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/Zo%C3%AB%20%232.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('a dismissed share sheet is not a share', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});

  expect(await createShareSheet().shareFile({path: '/caches/log.csv'})).toEqual(
    {isShared: false},
  );
});

test('text is shared as a message', async () => {
  await createShareSheet().shareText('ABCD-EFGH');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'ABCD-EFGH',
    failOnCancel: false,
  });
});

test('text is copied to the clipboard', () => {
  createClipboard().copyText('ABCD-EFGH');

  expect(Clipboard.setString).toHaveBeenCalledWith('ABCD-EFGH');
});

test('a link opens through the system', async () => {
  await createLinks().openUrl('https://pawtally.test/terms');

  expect(Linking.openURL).toHaveBeenCalledWith('https://pawtally.test/terms');
});

test('the phone vibrates once, with no pattern', () => {
  createVibration().vibrate();

  expect(Vibration.vibrate.mock.calls).toEqual([[]]);
});

test('the splash screen fades out', async () => {
  await createSplashScreen().hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
