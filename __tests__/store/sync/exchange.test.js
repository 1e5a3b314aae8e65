import {signOut} from '../../../src/store/account/accountThunks';
import {selectCat} from '../../../src/store/cats/catsSlice';
import {editCat} from '../../../src/store/cats/catThunks';
import {createStore} from '../../../src/store/createStore';
import {
  selectEntries,
  selectEntry,
} from '../../../src/store/entries/entrySelectors';
import {
  addEntry,
  deleteEntry,
  editEntry,
  saveEntries,
} from '../../../src/store/entries/entryThunks';
import {pollTimerFired} from '../../../src/store/runtime/runtimeSlice';
import {selectWaitingChangeCount} from '../../../src/store/sync/syncQueue';
import {
  batchAcknowledged,
  selectQueuedIds,
  selectRejectedIds,
} from '../../../src/store/sync/syncSlice';
import {runSync, syncInBackground} from '../../../src/store/sync/syncThunks';
import {buildCat, buildVisit, buildVisits} from '../../support/buildRecords';
import {
  createBackend,
  delayNextResponse,
  startHousehold,
  startMember,
  startOwner,
} from '../../support/household';
import {flushPromises} from '../../support/phone';

const cat = buildCat();
const visit = buildVisit({catId: cat.id, at: '2027-03-30T08:00:00Z'});

const startWithOneVisit = () => startHousehold({cats: [cat], entries: [visit]});
const logPee = () => addEntry({catId: cat.id, kind: 'pee'});
const getNote = phone => phone.select(selectEntry, cat.id, visit.id).note;
const listEntries = phone => phone.select(selectEntries, cat.id);

const reconnect = phone => {
  phone.services.networkStatus.setConnected(true);
  return flushPromises();
};

test('the poll timer brings a weight from another member', async () => {
  const {owner, member} = await startWithOneVisit();
  const weight = await member.dispatch(addEntry({catId: cat.id, grams: 4200}));

  await owner.dispatch(pollTimerFired());

  expect(listEntries(owner)).toContainEqual(weight);
});

test('a renamed cat reaches the other member', async () => {
  const {owner, member} = await startWithOneVisit();

  await member.dispatch(editCat(cat.id, {name: 'Miso'}));
  await owner.dispatch(runSync());

  expect(owner.select(selectCat, cat.id).name).toBe('Miso');
});

test('a deletion reaches the other member', async () => {
  const {owner, member} = await startWithOneVisit();

  await member.dispatch(deleteEntry(visit.id));
  await owner.dispatch(runSync());

  expect(listEntries(owner)).toEqual([]);
});

test('an offline change survives a restart and is sent on reconnect', async () => {
  const {owner, member} = await startWithOneVisit();
  member.services.networkStatus.setConnected(false);
  const offlineVisit = await member.dispatch(logPee());

  await reconnect(await member.restart());
  await owner.dispatch(runSync());

  expect(listEntries(owner)).toContainEqual(offlineVisit);
});

test.each([
  ['later', 1, 'member'],
  ['tied', 0, 'owner'],
  ['earlier', -1, 'owner'],
])(
  'against a %s offline edit by the member (%d ms), the %s wins on both phones',
  async (description, skewMs, winner) => {
    const {owner, member} = await startWithOneVisit();
    member.services.networkStatus.setConnected(false);
    member.services.clock.advance(skewMs);

    await member.dispatch(editEntry(visit.id, {note: 'member'}));
    await owner.dispatch(editEntry(visit.id, {note: 'owner'}));
    await reconnect(member);
    await owner.dispatch(runSync());

    expect([getNote(owner), getNote(member)]).toEqual([winner, winner]);
  },
);

test('a phone with a slow clock can still edit', async () => {
  const {owner, member} = await startWithOneVisit();
  member.services.clock.setNow(Date.parse('2027-03-29T00:00:00Z'));

  await member.dispatch(editEntry(visit.id, {note: 'slow clock'}));
  await owner.dispatch(runSync());

  expect(getNote(owner)).toBe('slow clock');
});

test('an edit made during a request is sent after it', async () => {
  const {owner, member} = await startWithOneVisit();
  const deliverResponse = delayNextResponse(member);

  await member.dispatch(editEntry(visit.id, {note: 'first'}));
  await member.dispatch(editEntry(visit.id, {note: 'second'}));
  deliverResponse();
  await flushPromises();
  await owner.dispatch(runSync());

  expect([getNote(owner), getNote(member)]).toEqual(['second', 'second']);
});

test('a response that arrives after sign-out is discarded', async () => {
  const {owner, member} = await startWithOneVisit();
  await owner.dispatch(logPee());
  const deliverResponse = delayNextResponse(member);

  await member.dispatch(pollTimerFired());
  await member.dispatch(signOut());
  deliverResponse();
  await flushPromises();

  expect(listEntries(member)).toHaveLength(1);
});

test('a rejected record is kept and marked, and blocks no other', async () => {
  const {owner, member} = await startWithOneVisit();
  const invalidVisit = buildVisit({catId: cat.id, color: 'green'});

  await member.dispatch(
    saveEntries([invalidVisit, buildVisit({catId: cat.id})]),
  );
  await owner.dispatch(runSync());

  expect(listEntries(member)).toHaveLength(3);
  expect(member.select(selectRejectedIds)).toEqual([invalidVisit.id]);
  expect(listEntries(owner)).toHaveLength(2);
});

test('a long backlog waits as months, so the queue of ids stays small', async () => {
  const {member} = await startHousehold({cats: [cat]});
  member.services.networkStatus.setConnected(false);

  await member.dispatch(
    saveEntries(buildVisits(2000, () => ({catId: cat.id}))),
  );

  expect(member.select(selectQueuedIds).length).toBeLessThan(700);
  expect(member.select(selectWaitingChangeCount)).toBe(2000);
});

test('a cursor ahead of the server makes the phone upload its history again', async () => {
  const {member} = await startWithOneVisit();
  const sync = jest.spyOn(member.services.apiClient, 'sync');

  await member.dispatch(
    batchAcknowledged({cursor: 999, sentIds: [], rejectedIds: []}),
  );
  await member.dispatch(runSync());

  expect(sync.mock.calls[1][0]).toMatchObject({
    cursor: 0,
    changes: {cats: [{id: cat.id}], visits: [{id: visit.id}]},
  });
});

test('a download of several pages does not vibrate for its older entries', async () => {
  const backend = createBackend({pageSize: 1});
  const oldVisit = buildVisit({catId: cat.id, at: '2027-03-01T08:00:00Z'});
  const owner = await startOwner(backend, {
    cats: [cat],
    entries: [oldVisit, visit],
  });

  const member = await startMember(backend, owner);

  expect(member.services.vibration.vibrationCount).toBe(0);
});

test('a background sync moves the notification, which says when it synced', async () => {
  const {owner, member} = await startWithOneVisit();
  await owner.dispatch(logPee());
  member.services.clock.setNow(Date.parse('2027-03-30T12:15:00Z'));

  await createStore(member.services).dispatch(syncInBackground());

  expect(member.services.notifications.scheduled.get(cat.id)).toMatchObject({
    at: Date.parse('2027-03-31T12:00:00Z'),
    body: expect.stringContaining(
      'last synced with your household on Mar 30 at 12:15 PM',
    ),
  });
});
