import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {createPhone} from '../support/phone';
import {readSharedPdf, sharePdf} from '../support/readPdfTextFromApp';
import {actAndFlush, fillField, press} from '../support/renderApp';
import {openExport} from './support/openExport';

const tabby = buildCat({name: 'Tabby'});
const pee = buildVisit({catId: tabby.id, at: '2027-03-30T08:00:00Z'});

const createPaidPhone = options =>
  createPhone({
    now: '2027-03-30T12:00:00Z',
    tier: 'paid',
    cats: [tabby],
    entries: [pee],
    ...options,
  });

const renderExport = async options =>
  openExport(await createPaidPhone(options));

const pickDate = async (buttonName, date) => {
  await press(buttonName);
  await fillField('Date', date);
  await press('Done');
};

const getShareButton = () => screen.getByRole('button', {name: 'Share PDF'});

test('upgrading from “Export PDF” opens the export', async () => {
  await renderExport({tier: 'free'});

  await press('Subscribe');

  expect(getShareButton()).toBeEnabled();
});

test('a lapse while the screen is open replaces the export with Upgrade', async () => {
  const {billing} = await renderExport();

  await actAndFlush(() => billing.setEntitlement({tier: 'free'}));

  expect(screen.queryByRole('button', {name: 'Share PDF'})).toBeNull();
  expect(screen.getByRole('button', {name: 'Upgrade'})).toBeVisible();
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'in %s the shared file is named after the cat and the picked dates',
  async timeZone => {
    const entries = [buildVisit({catId: tabby.id, at: '2027-02-10T08:00:00Z'})];
    const {shareSheet} = await renderExport({timeZone, entries});

    await pickDate(/^From: /, '2027-02-01');
    await pickDate(/^To: /, '2027-02-14');
    await sharePdf();

    expect(shareSheet.sharedFiles).toEqual([
      {
        path: 'exports/Pawtally-Tabby-2027-02-01-to-2027-02-14.pdf',
        mimeType: 'application/pdf',
      },
    ]);
  },
);

test('the preview follows a preset range', async () => {
  const oldVisit = buildVisit({
    catId: tabby.id,
    at: '2027-01-05T08:00:00Z',
    conditions: ['diarrhea'],
  });
  await renderExport({entries: [oldVisit, pee]});

  await press('90 days', 'radio');

  expect(
    screen.getByText('Dec 31, 2026 – Mar 30, 2027 (90 days)'),
  ).toBeVisible();
  expect(screen.getByText(/^Once, Jan 5, 2027/)).toBeVisible();
});

test('the file follows the region’s paper size, date order and clock', async () => {
  const services = await renderExport({
    region: {
      paperSize: 'letter',
      isDayBeforeMonth: true,
      uses24HourClock: true,
    },
  });

  await sharePdf();

  expect(readSharedPdf(services)[1]).toMatchObject({
    width: 612,
    lines: expect.arrayContaining(['30 Mar 2027 08:00 Pee']),
  });
});

test('an archived cat can be exported, without the other cat’s entries', async () => {
  const miso = buildCat({name: 'Miso', archived: true});
  const poop = buildVisit({
    catId: miso.id,
    kind: 'poop',
    at: '2027-03-02T08:00:00Z',
  });
  const services = await renderExport({
    cats: [tabby, miso],
    entries: [pee, poop],
  });

  await press('Miso (archived)', 'radio');
  await sharePdf();

  const {lines} = readSharedPdf(services)[1];
  expect(lines.filter(line => line.startsWith('Mar'))).toEqual([
    'Mar 2, 2027 8:00 AM Poop',
  ]);
});

test('the preview shows an unknown cat’s entries apart', async () => {
  await renderExport({entries: [pee, buildVisit({catId: null, color: 'red'})]});

  expect(screen.getByRole('heading', {name: 'Entries (1)'})).toBeVisible();
  expect(
    screen.getByText(/^1 entry could be from any cat.*Red color \(1\)/),
  ).toBeVisible();
});

test('the preview names the characters that cannot be printed', async () => {
  await renderExport({entries: [{...pee, note: 'Žofka 😿 花'}]});

  expect(
    screen.getByText(
      'The PDF shows a question mark in place of characters such as 😿 花',
    ),
  ).toBeVisible();
});

test.each([
  ['2027-02-28', 'The “From” date is after the “To” date. Change one of them.'],
  [
    '2027-03-31',
    'The “To” date is in the future. Pick today or an earlier date.',
  ],
])('a range from 2027-03-01 to %s is refused', async (lastDate, message) => {
  await renderExport();

  await pickDate(/^To: /, lastDate);

  expect(screen.getByRole('alert', {name: message})).toBeVisible();
  expect(getShareButton()).toBeDisabled();
});

test('a range with no entry says so and cannot be shared', async () => {
  await renderExport();

  await pickDate(/^To: /, '2027-03-29');

  expect(
    screen.getByRole('heading', {name: 'Nothing logged on these dates'}),
  ).toBeVisible();
  expect(getShareButton()).toBeDisabled();
});

test('a full disk gives a message, and the next try shares the file', async () => {
  const {fileSystem, shareSheet} = await renderExport();
  jest
    .spyOn(fileSystem, 'writeExportFile')
    .mockRejectedValueOnce(
      Object.assign(new Error('No space left on device'), {code: 'ENOSPC'}),
    );

  await sharePdf();
  expect(screen.getByRole('alert', {name: /free some space/})).toBeVisible();
  expect(shareSheet.sharedFiles).toHaveLength(0);

  await sharePdf();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(shareSheet.sharedFiles).toHaveLength(1);
});

test('a dismissed share sheet gives no message', async () => {
  const {shareSheet} = await renderExport();
  shareSheet.setDismissed(true);
  jest.spyOn(shareSheet, 'shareFile');

  await sharePdf();

  expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(getShareButton()).not.toBeBusy();
});

test('an unreadable month is reported in the preview and on page one', async () => {
  const services = await createPaidPhone();
  await services.storage.setMany({[`entries/${tabby.id}/2026-11`]: '[{"id'});
  await openExport(services);

  await sharePdf();

  expect(
    screen.getByRole('heading', {name: 'This report may be missing entries'}),
  ).toBeVisible();
  expect(readSharedPdf(services)[0].lines).toContain(
    'A month or more of logs could not be read on this phone. Counts, first dates and gaps may be wrong.',
  );
});
