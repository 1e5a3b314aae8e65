import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit, buildWeight} from '../support/buildRecords';
import {createPhone} from '../support/phone';
import {launchApp, openTab, press, renderApp} from '../support/renderApp';

const tabby = buildCat({name: 'Tabby'});

const exportRows = async options => {
  const {services} = await renderApp({now: '2027-03-30T12:00:00Z', ...options});
  await openTab('Settings');
  await press('Export CSV');
  const [{path}] = services.shareSheet.sharedFiles;
  const text = await services.fileSystem.readTextFile(path);
  return text.split('\r\n').slice(1, -1);
};

test('the CSV file has weights, archived cats and the unknown cat, and no deleted entry', async () => {
  const miso = buildCat({name: 'Miso', archived: true});

  const rows = await exportRows({
    tier: 'paid',
    region: {decimalSeparator: ','},
    cats: [tabby, miso],
    entries: [
      buildWeight({catId: tabby.id, at: '2027-03-01T08:00:00Z', grams: 4250}),
      buildVisit({catId: tabby.id, deleted: true}),
      buildVisit({catId: miso.id, at: '2025-06-10T09:00:00Z', kind: 'poop'}),
      buildVisit({catId: null, at: '2027-03-29T22:15:00Z', note: '=1+1'}),
    ],
  });

  expect(rows).toEqual([
    '"2027-03-01";"08:00";"UTC+00:00";"Tabby";"Weight";;;;"4,25";',
    '"2025-06-10";"09:00";"UTC+00:00";"Miso";"Poop";;;;;',
    '"2027-03-29";"22:15";"UTC+00:00";"Cat unknown";"Pee";;;;;"\'=1+1"',
  ]);
});

test('the free tier exports today and the 29 days before', async () => {
  const rows = await exportRows({
    cats: [tabby],
    entries: [
      buildVisit({catId: tabby.id, at: '2027-02-28T23:59:00Z'}),
      buildVisit({catId: tabby.id, at: '2027-03-01T00:00:00Z'}),
    ],
  });

  expect(rows).toEqual(['"2027-03-01","00:00","UTC+00:00","Tabby","Pee",,,,,']);
});

test('an unreadable month is named before the CSV file is shared', async () => {
  const services = await createPhone({cats: [tabby]});
  services.storage.values.set(`entries/${tabby.id}/2027-03`, '[{');
  await launchApp(services);
  await openTab('Settings');

  await press('Export CSV');

  expect(
    screen.getByText(/logs from March 2027 could not be read/),
  ).toBeVisible();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});
