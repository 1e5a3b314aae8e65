import {addEntry} from '../../../src/store/entries/entryThunks';
import {readClock} from '../../../src/store/runtime/runtimeThunks';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {startPhone} from '../../support/phone';

const cat = buildCat();

const startWithMorningPee = () =>
  startPhone({
    now: '2027-03-30T12:00:00Z',
    cats: [cat],
    entries: [buildVisit({catId: cat.id, at: '2027-03-30T08:00:00Z'})],
  });

const setTime = (phone, time) => {
  phone.services.clock.setNow(Date.parse(time));
  return phone.dispatch(readClock());
};

test.each([
  ['2027-03-31T07:59:59Z', 0],
  ['2027-03-31T08:00:00Z', 1],
])('at %s the phone has vibrated %d times', async (time, expectedCount) => {
  const phone = await startWithMorningPee();

  await setTime(phone, time);

  expect(phone.services.vibration.vibrationCount).toBe(expectedCount);
});

test('one crossing vibrates once, across a restart too', async () => {
  const phone = await startWithMorningPee();

  await setTime(phone, '2027-03-31T08:00:00Z');
  await setTime(phone, '2027-03-31T10:00:00Z');
  await phone.restart();

  expect(phone.services.vibration.vibrationCount).toBe(1);
});

test('the next crossing vibrates again', async () => {
  const phone = await startWithMorningPee();
  await setTime(phone, '2027-03-31T08:00:00Z');

  await phone.dispatch(addEntry({catId: cat.id, kind: 'poop'}));
  await setTime(phone, '2027-04-01T08:00:00Z');

  expect(phone.services.vibration.vibrationCount).toBe(2);
});

test('a crossing in the background vibrates on return', async () => {
  const phone = await startWithMorningPee();
  const {appState, vibration} = phone.services;

  appState.setForeground(false);
  await setTime(phone, '2027-03-31T09:00:00Z');
  expect(vibration.vibrationCount).toBe(0);

  appState.setForeground(true);
  expect(vibration.vibrationCount).toBe(1);
});
