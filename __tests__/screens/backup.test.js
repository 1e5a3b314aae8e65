import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {createDeferred, createPhone} from '../support/phone';
import {actAndFlush, launchApp, openTab, press} from '../support/renderApp';

const tabby = buildCat({name: 'Tabby'});
const hiddenVisit = buildVisit({catId: tabby.id, at: '2025-06-10T08:00:00Z'});

const openSettings = async (prepareServices = () => {}) => {
  const services = await createPhone({
    now: '2027-03-30T12:00:00Z',
    cats: [tabby],
    entries: [hiddenVisit],
  });
  prepareServices(services);
  const app = await launchApp(services);
  await openTab('Settings');
  return app;
};

const corruptMonth = ({storage}) =>
  storage.values.set(`entries/${tabby.id}/2025-06`, '[{');

test('the free tier shares a backup with its hidden history', async () => {
  const {services} = await openSettings();

  await press('Save a backup');

  const path = 'exports/pawtally-backup-2027-03-30.json';
  expect(services.shareSheet.sharedFiles).toEqual([
    {path, mimeType: 'application/json'},
  ]);
  expect(
    JSON.parse(await services.fileSystem.readTextFile(path)).visits,
  ).toEqual([hiddenVisit]);
});

test('Settings says that a backup has no photos', async () => {
  await openSettings();

  expect(screen.getByText(/whole history, without photos/)).toBeVisible();
});

test('the date of the last backup survives a restart', async () => {
  const {restartApp, resumeAt} = await openSettings();
  await press('Save a backup');

  await resumeAt('2027-04-10T12:00:00Z');
  await restartApp();
  await openTab('Settings');

  expect(screen.getByText(/Last backup: Mar 30/)).toBeVisible();
});

test('a dismissed share sheet sets no backup date', async () => {
  await openSettings(({shareSheet}) => shareSheet.setDismissed(true));

  await press('Save a backup');

  expect(screen.getByText(/No backup saved yet/)).toBeVisible();
});

test('progress shows until the share sheet closes', async () => {
  const deferred = createDeferred();
  await openSettings(({shareSheet}) =>
    jest.spyOn(shareSheet, 'shareFile').mockReturnValue(deferred.promise),
  );

  await press('Save a backup');
  expect(
    screen.getByRole('progressbar', {name: 'Preparing the backup…'}),
  ).toHaveAccessibilityValue({now: 100});
  await actAndFlush(() => deferred.resolve({isShared: true}));

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a file that cannot be written is reported and not shared', async () => {
  const {services} = await openSettings(({fileSystem}) =>
    jest
      .spyOn(fileSystem, 'appendExportFile')
      .mockRejectedValue(new Error('ENOSPC')),
  );

  await press('Save a backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('an unreadable month is named before anything is shared', async () => {
  const {services} = await openSettings(corruptMonth);

  await press('Save a backup');

  expect(
    screen.getByText(
      'Some logs from June 2025 could not be read on this phone, so the file lacks them.',
    ),
  ).toBeVisible();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('“Save anyway” shares a backup that lacks an unreadable month', async () => {
  const {services} = await openSettings(corruptMonth);
  await press('Save a backup');

  await press('Save anyway');

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});
