import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {createDeferred, createPhone} from '../support/phone';
import {advanceTimers, press} from '../support/renderApp';
import {delayRead} from './support/delayRead';
import {openExport} from './support/openExport';

const tabby = buildCat({name: 'Tabby'});

const createPaidPhone = () =>
  createPhone({
    now: '2027-03-30T12:00:00Z',
    tier: 'paid',
    cats: [tabby],
    entries: ['2026-06-10T08:00:00Z', '2027-03-30T08:00:00Z'].map(at =>
      buildVisit({catId: tabby.id, at, color: 'dark'}),
    ),
  });

/** Starts an export that waits for its fonts until `finishExport` is called. */
const startPausedExport = async () => {
  const services = await createPaidPhone();
  const font = await services.fileSystem.readFontAsset('NotoSans-Regular.ttf');
  const fontRead = createDeferred();
  services.fileSystem.readFontAsset = () => fontRead.promise;
  await openExport(services);
  await press('Share PDF');
  const finishExport = () => {
    fontRead.resolve(font);
    return advanceTimers(1000);
  };
  return {services, finishExport};
};

test('nothing can be shared until the older months are loaded', async () => {
  const services = await createPaidPhone();
  const finishRead = delayRead(services, `entries/${tabby.id}/2026-06`);

  await openExport(services);
  expect(
    screen.getByRole('progressbar', {name: 'Loading older entries…'}),
  ).toBeVisible();
  expect(screen.getByRole('button', {name: 'Share PDF'})).toBeDisabled();

  await finishRead();
  expect(
    screen.getByText(/Before this range: Once, Jun 10, 2026/),
  ).toBeVisible();
});

test('an export shows progress', async () => {
  await startPausedExport();

  expect(
    screen.getByRole('progressbar', {name: 'Preparing the PDF…'}),
  ).toBeVisible();
});

test('a second tap starts no second export', async () => {
  const {services, finishExport} = await startPausedExport();

  await press('Share PDF');
  await finishExport();

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

test('going back cancels the export', async () => {
  const {services, finishExport} = await startPausedExport();

  await press('Back');
  await finishExport();

  expect(services.fileSystem.files.size).toBe(0);
  expect(services.shareSheet.sharedFiles).toEqual([]);
});
