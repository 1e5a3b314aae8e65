import {selectBannerAlerts} from '../../../src/store/anomalies/alertSelectors';
import {anomalyDismissed} from '../../../src/store/anomalies/anomaliesSlice';
import {addEntry} from '../../../src/store/entries/entryThunks';
import {selectReport} from '../../../src/store/report/reportSelectors';
import {buildCat, buildVisit, parseDay} from '../../support/buildRecords';
import {flushPromises, startPhone} from '../../support/phone';

const cat = buildCat();

const resumeAt = ({services: {clock, appState}}, time) => {
  clock.setNow(time);
  appState.setForeground(true);
  return flushPromises();
};

test('a no_pee banner dismissed under a clock set ahead shows when it really holds', async () => {
  const phone = await startPhone({
    tier: 'paid',
    cats: [cat],
    entries: [buildVisit({catId: cat.id, at: '2027-03-30T08:00:00Z'})],
  });
  await resumeAt(phone, '2027-04-30T12:00:00Z');
  const [{anomaly}] = phone.select(selectBannerAlerts);
  await phone.dispatch(
    anomalyDismissed({catId: cat.id, anomalyId: anomaly.id, entryIds: []}),
  );
  await resumeAt(phone, '2027-03-30T12:05:00Z');

  await resumeAt(phone, '2027-03-31T09:00:00Z');

  expect(phone.select(selectBannerAlerts)).toHaveLength(1);
});

test('a report lists an episode that began before its range and held within it', async () => {
  const phone = await startPhone({
    now: '2027-02-28T12:00:00Z',
    tier: 'paid',
    cats: [cat],
  });
  const logBlood = () =>
    addEntry({catId: cat.id, kind: 'poop', conditions: ['blood']});
  await phone.dispatch(logBlood());
  await resumeAt(phone, '2027-03-02T12:00:00Z');

  await phone.dispatch(logBlood());

  const range = {
    firstDay: parseDay('2027-03-01'),
    lastDay: parseDay('2027-03-02'),
  };
  expect(phone.select(selectReport, cat.id, range).anomalies).toHaveLength(1);
});
