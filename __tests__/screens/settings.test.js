import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {createBackend} from '../support/household';
import {
  completeSignIn,
  fillField,
  openTab,
  press,
  renderApp,
} from '../support/renderApp';

const cat = buildCat();

const openSettings = async () => {
  const backend = createBackend();
  const app = await renderApp({
    backend,
    cats: [cat],
    entries: [buildVisit({catId: cat.id})],
  });
  await openTab('Settings');
  return {...app, backend};
};

const requestCode = async email => {
  await press('Sign in');
  await fillField('Email', email);
  await press('Send code');
};

test('permission withdrawn outside the app shows a banner that opens the system settings', async () => {
  const {services, resumeAt} = await openSettings();
  services.notifications.setPermission('denied');
  await resumeAt('2027-03-30T12:01:00Z');

  await press('Open phone settings');

  expect(services.notifications.settingsOpenCount).toBe(1);
});

test('an address typed with spaces and capitals signs in', async () => {
  const {backend} = await openSettings();

  await press('Sign in');
  await completeSignIn(backend, ' Ana@Example.com ');

  expect(screen.getByText('Signed in as ana@example.com')).toBeVisible();
});

test('an invalid address gets a message', async () => {
  await openSettings();

  await requestCode('ana');

  expect(
    screen.getByRole('alert', {name: /^Enter an email address/}),
  ).toBeVisible();
});

test('signing in offline says that there is no connection', async () => {
  const {services} = await openSettings();
  jest.spyOn(services.networkStatus, 'isConnected').mockReturnValue(false);

  await requestCode('ana@example.com');

  expect(
    screen.getByRole('alert', {name: /Check your connection/}),
  ).toBeVisible();
});

test.each([
  ['999999', /wrong or has expired/],
  ['123', /Enter the 6 digits/],
])('the code %s gets a message', async (code, message) => {
  await openSettings();
  await requestCode('ana@example.com');

  await fillField('Code', code);
  await press('Sign in');

  expect(screen.getByRole('alert', {name: message})).toBeVisible();
});

test('a first sign-in does not say that a household has ended', async () => {
  const {backend} = await openSettings();

  await press('Sign in');
  await completeSignIn(backend, 'ana@example.com');
  await openTab('Home');

  expect(screen.queryByText('You are no longer in the household')).toBeNull();
});

test('signing out keeps the logs', async () => {
  const {backend} = await openSettings();
  await press('Sign in');
  await completeSignIn(backend, 'ana@example.com');

  await press('Sign out');
  expect(screen.queryByText('Signed in as ana@example.com')).toBeNull();
  await openTab('Home');

  expect(screen.getByText('4h')).toBeVisible();
});

test('a deletion that does not reach the server erases nothing', async () => {
  const {backend, services, restartApp} = await openSettings();
  await press('Sign in');
  await completeSignIn(backend, 'ana@example.com');
  jest.spyOn(services.networkStatus, 'isConnected').mockReturnValue(false);

  await press('Delete account');
  await press('Delete everything');
  expect(
    screen.getByRole('alert', {name: /^Your logs were not erased/}),
  ).toBeVisible();

  await restartApp();
  expect(screen.getByText('4h')).toBeVisible();
});

test('erasing the data of a signed-out phone returns to Onboarding', async () => {
  const {restartApp} = await openSettings();

  await press('Erase this phone’s data');
  await press('Erase everything');
  await restartApp();

  expect(screen.getByRole('button', {name: 'Continue'})).toBeVisible();
});
