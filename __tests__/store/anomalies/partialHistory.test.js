import {deleteEntry} from '../../../src/store/entries/entryThunks';
import {mergeEntries} from '../../../src/store/entries/mergeEntries';
import {
  importFinished,
  importStarted,
} from '../../../src/store/runtime/runtimeSlice';
import {retryUnreadableRows} from '../../../src/store/storage/loadThunks';
import {createDeferred, flushPromises} from '../../support/phone';
import {buildDays, repeatCount} from '../../utils/anomalies/buildLogs';
import {
  BLOOD,
  buildTabbyVisit,
  startAlertPhone,
  tabby,
} from './startAlertPhone';

/** Blocks the reads of 2026's months, and returns the function that ends that. */
const blockOldMonths = ({services: {storage}}) => {
  const {getMany} = storage;
  const unblocked = createDeferred();
  storage.getMany = async keys => {
    if (keys.some(key => key.includes('/2026-'))) {
      await unblocked.promise;
    }
    return getMany(keys);
  };
  return () => {
    unblocked.resolve();
    return flushPromises();
  };
};

const oldPoop = buildTabbyVisit('2026-06-01T08:00:00Z', {kind: 'poop'});

test('no_pee shows before the older months have loaded', async () => {
  const phone = await startAlertPhone({entries: [oldPoop]});
  await phone.logEntry({kind: 'pee'});
  blockOldMonths(phone);

  const restarted = await phone.restartAt('2027-03-31T12:00:00Z');

  expect(restarted.getBannerTypes()).toEqual(['no_pee']);
});

test('gradual_rise continues its episode once the older months have loaded', async () => {
  const phone = await startAlertPhone({
    entries: [
      ...buildDays('2026-11-01', repeatCount(2, 30), {catId: tabby.id}),
      ...buildDays('2027-03-01', repeatCount(3, 30), {catId: tabby.id}),
    ],
  });
  const finishLoading = blockOldMonths(phone);
  const restarted = await phone.restartAt('2027-03-30T13:00:00Z');
  await restarted.logEntry({kind: 'pee', at: Date.parse('2027-03-29')});

  await finishLoading();

  expect(restarted.getBannerTypes()).toEqual(['gradual_rise']);
  expect(restarted.getAnomalies()).toMatchObject([
    {detectedAt: Date.parse('2027-03-30T12:00:00Z')},
  ]);
});

test('a retraction waits for the older months that a rule can read', async () => {
  const phone = await startAlertPhone({
    entries: [buildTabbyVisit('2026-12-10T08:00:00Z', {kind: 'poop'})],
  });
  const mistake = await phone.logEntry(BLOOD);
  const finishLoading = blockOldMonths(phone);
  const restarted = await phone.restartAt('2027-03-30T13:00:00Z');

  await restarted.dispatch(deleteEntry(mistake.id));
  expect(restarted.getAnomalies()).toHaveLength(1);

  await finishLoading();
  expect(restarted.getAnomalies()).toEqual([]);
});

describe('with the current month unreadable', () => {
  const rowKey = `entries/${tabby.id}/2027-03`;

  const startWithUnreadableMonth = async marchVisit => {
    const phone = await startAlertPhone({
      entries: [buildTabbyVisit('2027-02-28T08:00:00Z'), marchVisit],
    });
    phone.services.storage.values.set(rowKey, 'not JSON');
    return phone.restartAt('2027-03-30T13:00:00Z');
  };

  test('its missing pees raise no no_pee', async () => {
    const phone = await startWithUnreadableMonth(
      buildTabbyVisit('2027-03-30T08:00:00Z'),
    );

    expect(phone.getAnomalies()).toEqual([]);
  });

  test('new blood still shows', async () => {
    const phone = await startWithUnreadableMonth(
      buildTabbyVisit('2027-03-30T08:00:00Z'),
    );

    await phone.logEntry(BLOOD);

    expect(phone.getBannerTypes()).toEqual(['blood']);
  });

  test('its blood shows again after a successful retry', async () => {
    const visit = buildTabbyVisit('2027-03-30T08:00:00Z', {color: 'red'});
    const phone = await startWithUnreadableMonth(visit);

    phone.services.storage.values.set(rowKey, JSON.stringify([visit]));
    await phone.dispatch(retryUnreadableRows());

    expect(phone.getBannerTypes()).toEqual(['blood']);
  });
});

test('detection waits for the end of an import', async () => {
  const phone = await startAlertPhone();

  await phone.dispatch(importStarted());
  await phone.dispatch(
    mergeEntries([buildTabbyVisit('2027-03-10T08:00:00Z')], 'restore'),
  );
  expect(phone.getAnomalies()).toEqual([]);

  await phone.dispatch(importFinished());
  expect(phone.getBannerTypes()).toEqual(['no_pee']);
});

test('a retraction that an import deferred survives a restart', async () => {
  const phone = await startAlertPhone({
    entries: [buildTabbyVisit('2027-03-28T20:00:00Z')],
  });
  await phone.dispatch(importStarted());
  await phone.dispatch(
    mergeEntries([buildTabbyVisit('2027-03-30T08:00:00Z')], 'sync'),
  );
  expect(phone.getAnomalies()).toHaveLength(1);

  const restarted = await phone.restartAt('2027-03-30T13:00:00Z');

  expect(restarted.getAnomalies()).toEqual([]);
});
