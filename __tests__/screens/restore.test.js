import {screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {buildCat} from '../support/buildRecords';
import {createDeferred} from '../support/phone';
import {advanceTimers, openTab, press, renderApp} from '../support/renderApp';

const backupText = readFileSync('__tests__/fixtures/backup-v1.json', 'utf8');

const openFromOnboarding = async () => {
  const {services} = await renderApp({now: '2027-03-30T12:00:00Z'});
  await press('Continue');
  await press('Restore a backup');
  return services;
};

const openFromSettings = async () => {
  const {services} = await renderApp({cats: [buildCat({name: 'Tabby'})]});
  await openTab('Settings');
  await press('Restore a backup');
  return services;
};

const chooseFile = (services, text, buttonName = 'Choose a file') => {
  services.documentPicker.setFile(text);
  return press(buttonName);
};

test('the file’s contents show before anything changes', async () => {
  const services = await openFromSettings();
  const storedValues = new Map(services.storage.values);

  await chooseFile(services, backupText);

  expect(screen.getByText('Saved Mar 30, 2027 at 12:00 PM')).toBeVisible();
  expect(
    screen.getByText(
      '2 cats · 5 visits · 1 weight\nNov 2, 2026 to Mar 30, 2027',
    ),
  ).toBeVisible();
  expect(screen.getByText('Archived · 1 visit')).toBeVisible();
  expect(screen.getByText('Cat unknown')).toBeVisible();
  expect(services.storage.values).toEqual(storedValues);
});

test('a restore on a fresh install ends on Home with the timer running', async () => {
  await chooseFile(await openFromOnboarding(), backupText);

  await press('Restore');

  expect(screen.getByText('Backup restored')).toBeVisible();
  expect(screen.getByText('4h')).toBeVisible();
});

test('on the free tier a restored second cat makes one of them read-only', async () => {
  await chooseFile(await openFromSettings(), backupText);

  await press('Restore');

  expect(screen.getByText(/^Tabby is read-only/)).toBeVisible();
});

test.each([
  ['a truncated file', () => backupText.slice(0, 900), /is cut off/],
  ['another app’s file', () => '{"pets":[]}', /not a Pawtally backup/],
  [
    'a newer format',
    () => backupText.replace('"version":1', '"version":2'),
    /newer version of Pawtally/,
  ],
  [
    'an invalid last record',
    () => backupText.replace('4250', '0'),
    /Weight 1 \(Zoë\).* invalid weight/,
  ],
  ['a file over 100 MB', () => backupText.padEnd(100_000_001), /over 100 MB/],
])(
  '%s is refused with its cause and changes nothing',
  async (description, buildText, expectedCause) => {
    const services = await openFromSettings();
    const storedValues = new Map(services.storage.values);

    await chooseFile(services, buildText());

    expect(screen.getByText(expectedCause)).toBeVisible();
    expect(services.storage.values).toEqual(storedValues);
  },
);

test('cancelling the picker keeps the file already chosen', async () => {
  const services = await openFromOnboarding();
  await chooseFile(services, backupText);

  await chooseFile(services, null, 'Choose another file');

  expect(screen.getByRole('button', {name: 'Restore'})).toBeVisible();
});

test('a refused file replaces the file already chosen', async () => {
  const services = await openFromOnboarding();
  await chooseFile(services, backupText);

  await chooseFile(services, '{}', 'Choose another file');

  expect(screen.getByText('This file cannot be restored')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Restore'})).toBeNull();
});

test('Back leaves the progress on screen until the restore is on disk', async () => {
  const services = await openFromOnboarding();
  await chooseFile(services, backupText);
  jest
    .spyOn(services.storage, 'setMany')
    .mockReturnValue(createDeferred().promise);

  await press('Restore');
  await press('Back');
  await advanceTimers(1000);

  expect(screen.getByRole('progressbar', {name: /^Restoring/})).toBeVisible();
});

test('a failed write is reported, and success follows only once a retry is saved', async () => {
  const services = await openFromOnboarding();
  await chooseFile(services, backupText);
  const setMany = jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await press('Restore');
  expect(screen.getByText(/restored logs are not saved yet/)).toBeVisible();
  expect(screen.queryByText('Backup restored')).toBeNull();
  setMany.mockRestore();
  await press('Restore');

  expect(screen.getByText('Backup restored')).toBeVisible();
  expect(services.storage.values.has('entries/unknown/2027-03')).toBe(true);
});
