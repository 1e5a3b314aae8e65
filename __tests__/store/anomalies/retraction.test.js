import {selectCatAnomalies} from '../../../src/store/anomalies/anomaliesSlice';
import {
  deleteEntry,
  editEntry,
  moveEntryToCat,
} from '../../../src/store/entries/entryThunks';
import {mergeEntries} from '../../../src/store/entries/mergeEntries';
import {buildCat, parseDay} from '../../support/buildRecords';
import {
  BLOOD,
  buildTabbyVisit,
  startAlertPhone,
  tabby,
} from './startAlertPhone';

const startWithNoPee = () =>
  startAlertPhone({
    now: '2027-03-30T12:00:00Z',
    entries: [buildTabbyVisit('2027-03-28T20:00:00Z')],
  });

test('undoing a blood entry retracts its anomaly', async () => {
  const phone = await startAlertPhone();
  const mistake = await phone.logEntry(BLOOD);

  await phone.dispatch(deleteEntry(mistake.id));

  expect(phone.getAnomalies()).toEqual([]);
});

test('moving a blood entry to another cat moves the anomaly', async () => {
  const miso = buildCat({name: 'Miso'});
  const phone = await startAlertPhone({cats: [tabby, miso]});
  const mistake = await phone.logEntry(BLOOD);

  await phone.dispatch(moveEntryToCat(mistake.id, miso.id));

  expect(phone.getAnomalies()).toEqual([]);
  expect(phone.select(selectCatAnomalies, miso.id)).toHaveLength(1);
});

test('editing an entry of last year retracts only the anomaly of last year', async () => {
  const phone = await startAlertPhone({now: '2026-03-01T12:00:00Z'});
  const oldVisit = await phone.logEntry(BLOOD);
  const restarted = await phone.restartAt('2027-03-30T12:00:00Z');
  await restarted.logEntry(BLOOD);

  await restarted.dispatch(editEntry(oldVisit.id, {conditions: []}));

  expect(restarted.getAnomalies()).toMatchObject([
    {detectedDay: parseDay('2027-03-30')},
  ]);
});

test('an edit that leaves the rule true keeps the anomaly of last year', async () => {
  const phone = await startAlertPhone({now: '2026-03-01T12:00:00Z'});
  const oldVisit = await phone.logEntry(BLOOD);
  const restarted = await phone.restartAt('2027-03-30T12:00:00Z');

  await restarted.dispatch(editEntry(oldVisit.id, {note: 'A few drops'}));

  expect(restarted.getAnomalies()).toHaveLength(1);
});

test('correcting a mistyped weight of 200 days earlier retracts weight_loss', async () => {
  const phone = await startAlertPhone({now: '2027-03-30T12:00:00Z'});
  const typo = await phone.logEntry({
    grams: 5200,
    at: Date.parse('2026-09-11'),
  });
  await phone.logEntry({grams: 4200, at: Date.parse('2027-03-05')});
  expect(phone.getBannerTypes()).toEqual(['weight_loss']);

  await phone.dispatch(editEntry(typo.id, {grams: 4200}));

  expect(phone.getAnomalies()).toEqual([]);
});

test('a pee backdated into the 24 hours retracts no_pee', async () => {
  const phone = await startWithNoPee();

  await phone.logEntry({kind: 'pee', at: Date.parse('2027-03-30T06:00:00Z')});

  expect(phone.getAnomalies()).toEqual([]);
});

test('a pee backdated before the 24 hours corrects the onset and the figures', async () => {
  const phone = await startWithNoPee();

  await phone.logEntry({kind: 'pee', at: Date.parse('2027-03-29T10:00:00Z')});

  expect(phone.getAnomalies()).toMatchObject([
    {onsetDay: parseDay('2027-03-29'), figures: {elapsedHours: 26}},
  ]);
});

test('a pee a minute after the detection does not retract no_pee', async () => {
  const phone = await startWithNoPee();

  await phone.resumeAt('2027-03-30T12:01:00Z');
  await phone.logEntry({kind: 'pee'});

  expect(phone.getAnomalies()).toMatchObject([{type: 'no_pee'}]);
});

test('a synced pee that arrives after the episode has ended retracts it', async () => {
  const phone = await startWithNoPee();
  await phone.resumeAt('2027-03-31T09:00:00Z');
  await phone.logEntry({kind: 'pee'});

  await phone.dispatch(
    mergeEntries([buildTabbyVisit('2027-03-29T18:00:00Z')], 'sync'),
  );

  expect(phone.getAnomalies()).toEqual([]);
});

test('a change of zone does not move the detection day', async () => {
  const phone = await startAlertPhone({
    now: '2027-03-29T23:30:00-04:00',
    timeZone: 'America/New_York',
  });
  const visit = await phone.logEntry(BLOOD);

  phone.services.clock.setTimeZone('Asia/Tokyo');
  await phone.resumeAt('2027-03-31T08:00:00+09:00');
  await phone.dispatch(editEntry(visit.id, {color: 'red'}));

  expect(phone.getAnomalies()).toMatchObject([
    {detectedDay: parseDay('2027-03-29'), onsetDay: parseDay('2027-03-29')},
  ]);
});
