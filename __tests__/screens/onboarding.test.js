import {screen} from '@testing-library/react-native';
import {fillField, openTab, press, renderApp} from '../support/renderApp';

const openCatStep = async () => {
  const app = await renderApp({now: '2027-03-30T12:00:00Z'});
  await press('Continue');
  return app;
};

test('a fresh install starts with the disclaimer', async () => {
  await renderApp();

  expect(screen.getByText(/It is not veterinary care/)).toBeVisible();
});

test.each([
  ['Name', '  ', 'Enter your cat’s name.'],
  ['Name', 'a'.repeat(31), 'Use 30 characters or fewer.'],
  ['Birth year', '1850', 'Enter a year from 1992 to 2027, or leave it empty.'],
])(
  '%s %j gets a message and stays in the field',
  async (label, text, message) => {
    await openCatStep();

    await fillField(label, text);
    await press('Add cat');

    expect(screen.getByRole('alert', {name: message})).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  },
);

test('notification permission is asked after the line that says why', async () => {
  const {services} = await openCatStep();
  expect(screen.getByText(/^Allow notifications next/)).toBeVisible();
  expect(services.notifications.permissionRequestCount).toBe(0);

  await fillField('Name', 'Tabby');
  await press('Add cat');

  expect(services.notifications.permissionRequestCount).toBe(1);
});

test('the first cat can have a photo on the free tier', async () => {
  const {restartApp} = await openCatStep();
  await fillField('Name', 'Tabby');
  await press('Choose a photo');
  await press('Add cat');

  await restartApp();
  await openTab('Cats');
  await press('Tabby');

  expect(screen.getByRole('button', {name: 'Remove photo'})).toBeVisible();
});
