import {editCat} from '../../../src/store/cats/catThunks';
import {addEntry, deleteEntry} from '../../../src/store/entries/entryThunks';
import {readClock} from '../../../src/store/runtime/runtimeThunks';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {
  createPhone,
  flushPromises,
  startPhone,
  startStore,
} from '../../support/phone';

const cat = buildCat({name: 'Tabby'});
const buildPee = at => buildVisit({catId: cat.id, at});
const morningPee = buildPee('2027-03-30T08:00:00Z');

const startWithEntries = entries =>
  startPhone({now: '2027-03-30T12:00:00Z', cats: [cat], entries});

const listScheduledTimes = ({services}) =>
  [...services.notifications.scheduled.values()].map(({at}) =>
    new Date(at).toISOString(),
  );

test.each(['pee', 'both'])(
  'a %s moves the notification to 24 hours later',
  async kind => {
    const phone = await startWithEntries([morningPee]);

    await phone.dispatch(addEntry({catId: cat.id, kind}));

    expect(listScheduledTimes(phone)).toEqual(['2027-03-31T12:00:00.000Z']);
  },
);

test.each(['poop', 'attempt', 'symptom'])(
  'a %s leaves the notification alone',
  async kind => {
    const phone = await startWithEntries([morningPee]);

    await phone.dispatch(addEntry({catId: cat.id, kind}));

    expect(listScheduledTimes(phone)).toEqual(['2027-03-31T08:00:00.000Z']);
  },
);

test('backdating an older pee leaves the notification alone', async () => {
  const phone = await startWithEntries([morningPee]);

  await phone.dispatch(
    addEntry({
      catId: cat.id,
      kind: 'pee',
      at: Date.parse('2027-03-30T06:00:00Z'),
    }),
  );

  expect(listScheduledTimes(phone)).toEqual(['2027-03-31T08:00:00.000Z']);
});

test('deleting the latest pee moves the notification to the previous one', async () => {
  const phone = await startWithEntries([
    buildPee('2027-03-30T02:00:00Z'),
    morningPee,
  ]);

  await phone.dispatch(deleteEntry(morningPee.id));

  expect(listScheduledTimes(phone)).toEqual(['2027-03-31T02:00:00.000Z']);
});

test.each([
  ['a pee exactly 24 hours old', [buildPee('2027-03-29T12:00:00Z')]],
  ['no pee', []],
])(
  'a deletion that leaves %s cancels the notification',
  async (description, entries) => {
    const phone = await startWithEntries([...entries, morningPee]);

    await phone.dispatch(deleteEntry(morningPee.id));

    expect(listScheduledTimes(phone)).toEqual([]);
  },
);

test('archiving a cat cancels its notification', async () => {
  const phone = await startWithEntries([morningPee]);

  await phone.dispatch(editCat(cat.id, {archived: true}));

  expect(listScheduledTimes(phone)).toEqual([]);
});

test('a pee over 5 minutes ahead counts once its time arrives', async () => {
  const phone = await startWithEntries([
    morningPee,
    buildPee('2027-03-30T13:00:00Z'),
  ]);
  expect(listScheduledTimes(phone)).toEqual(['2027-03-31T08:00:00.000Z']);

  phone.services.clock.setNow(Date.parse('2027-03-30T13:00:00Z'));
  await phone.dispatch(readClock());

  expect(listScheduledTimes(phone)).toEqual(['2027-03-31T13:00:00.000Z']);
});

test('a start restores a notification that the system dropped', async () => {
  const phone = await startWithEntries([morningPee]);

  phone.services.notifications.scheduled.clear();

  expect(listScheduledTimes(await phone.restart())).toEqual([
    '2027-03-31T08:00:00.000Z',
  ]);
});

test('a due notification that the system has yet to deliver is not cancelled', async () => {
  const phone = await startWithEntries([morningPee]);
  const {clock, notifications} = phone.services;

  clock.setNow(Date.parse('2027-03-31T08:05:00Z'));
  jest.spyOn(notifications, 'getScheduledIds').mockResolvedValue([cat.id]);

  expect(listScheduledTimes(await phone.restart())).toEqual([
    '2027-03-31T08:00:00.000Z',
  ]);
});

test('a notification outlasts the month of its pee becoming unreadable', async () => {
  const phone = await startWithEntries([
    buildPee('2027-02-10T08:00:00Z'),
    morningPee,
  ]);

  phone.services.storage.values.set(`entries/${cat.id}/2027-03`, '[');

  expect(listScheduledTimes(await phone.restart())).toEqual([
    '2027-03-31T08:00:00.000Z',
  ]);
});

test('permission granted in the system settings schedules on return', async () => {
  const services = await createPhone({cats: [cat], entries: [morningPee]});
  services.notifications.setPermission('denied');
  const phone = await startStore(services);

  services.appState.setForeground(false);
  services.notifications.setPermission('granted');
  services.appState.setForeground(true);
  await flushPromises();

  expect(listScheduledTimes(phone)).toEqual(['2027-03-31T08:00:00.000Z']);
});

test('permission is asked once across restarts', async () => {
  const {services} = await (await startWithEntries([])).restart();

  expect(services.notifications.permissionRequestCount).toBe(1);
});

test('with 51 cats the latest notification is left out', async () => {
  const cats = Array.from({length: 51}, () => buildCat());
  const entries = cats.map(({id}, index) =>
    buildVisit({catId: id, at: morningPee.at + index}),
  );

  const {services} = await startPhone({tier: 'paid', cats, entries});

  expect([...services.notifications.scheduled.keys()]).toEqual(
    cats.slice(0, 50).map(({id}) => id),
  );
});

test('a new pee dismisses the notification that is on screen', async () => {
  const phone = await startWithEntries([buildPee('2027-03-29T08:00:00Z')]);
  const dismissDisplayed = jest.spyOn(
    phone.services.notifications,
    'dismissDisplayed',
  );

  await phone.dispatch(addEntry({catId: cat.id, kind: 'pee'}));

  expect(dismissDisplayed).toHaveBeenCalledWith(cat.id);
});
