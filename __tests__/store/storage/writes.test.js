import {selectAllCats} from '../../../src/store/cats/catsSlice';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {addEntry, editEntry} from '../../../src/store/entries/entryThunks';
import {pollTimerFired} from '../../../src/store/runtime/runtimeSlice';
import {selectHasWriteFailure} from '../../../src/store/storage/storageSlice';
import {eraseStorage} from '../../../src/store/storage/writeThunks';
import {buildCat, buildVisit, buildVisits} from '../../support/buildRecords';
import {createDeferred, flushPromises, startPhone} from '../../support/phone';

const cat = buildCat();
const logPee = () => addEntry({catId: cat.id, kind: 'pee'});

test('20,000 visits for six cats survive a restart', async () => {
  const cats = Array.from({length: 6}, () => buildCat());
  const entries = buildVisits(20_000, index => ({catId: cats[index % 6].id}));

  const phone = await (await startPhone({cats, entries})).restart();

  const storedEntries = cats.flatMap(({id}) => phone.select(selectEntries, id));
  expect(storedEntries.sort((first, second) => second.at - first.at)).toEqual(
    entries,
  );
});

test('a single month above the row limit survives a restart', async () => {
  const entries = buildVisits(6000, () => ({
    at: '2027-03-30T08:00:00Z',
    catId: cat.id,
    note: '猫'.repeat(280),
  }));

  const phone = await (await startPhone({cats: [cat], entries})).restart();

  expect(phone.select(selectEntries, cat.id)).toHaveLength(6000);
});

test('a new visit writes only its own month', async () => {
  const entries = [buildVisit({catId: cat.id, at: '2027-02-10T08:00:00Z'})];
  const phone = await startPhone({cats: [cat], entries});
  const setMany = jest.spyOn(phone.services.storage, 'setMany');

  await phone.dispatch(logPee());

  const writtenKeys = setMany.mock.calls.flatMap(([rows]) => Object.keys(rows));
  expect(writtenKeys.filter(key => key.startsWith('entries/'))).toEqual([
    `entries/${cat.id}/2027-03`,
  ]);
});

test('a visit moves between months in one transaction', async () => {
  const visit = buildVisit({catId: cat.id, at: '2027-03-01T08:00:00Z'});
  const phone = await startPhone({cats: [cat], entries: [visit]});
  const setMany = jest.spyOn(phone.services.storage, 'setMany');

  await phone.dispatch(
    editEntry(visit.id, {at: Date.parse('2027-02-28T08:00:00Z')}),
  );

  expect(setMany.mock.calls[0][0]).toMatchObject({
    [`entries/${cat.id}/2027-03`]: '[]',
    [`entries/${cat.id}/2027-02`]: expect.stringContaining(visit.id),
  });
});

test('a failed write is reported', async () => {
  const phone = await startPhone({cats: [cat]});
  jest
    .spyOn(phone.services.storage, 'setMany')
    .mockRejectedValue(new Error('disk full'));

  await phone.dispatch(logPee());

  expect(phone.select(selectHasWriteFailure)).toBe(true);
});

test('a failed write is retried by the poll timer', async () => {
  const phone = await startPhone({cats: [cat]});
  const setMany = jest
    .spyOn(phone.services.storage, 'setMany')
    .mockRejectedValue(new Error('disk full'));
  const visit = await phone.dispatch(logPee());

  setMany.mockRestore();
  await phone.dispatch(pollTimerFired());

  expect((await phone.restart()).select(selectEntries, cat.id)).toEqual([
    visit,
  ]);
});

test('a visit logged during a slow write is written after it', async () => {
  const phone = await startPhone({cats: [cat]});
  const {storage} = phone.services;
  const {setMany} = storage;
  const deferred = createDeferred();
  storage.setMany = rows => deferred.promise.then(() => setMany(rows));

  await phone.dispatch(logPee());
  await phone.dispatch(logPee());
  deferred.resolve();
  await flushPromises();

  expect((await phone.restart()).select(selectEntries, cat.id)).toHaveLength(2);
});

test('erasing leaves nothing of a cat in storage', async () => {
  const phone = await startPhone({
    cats: [cat],
    entries: [buildVisit({catId: cat.id})],
  });

  await phone.dispatch(eraseStorage());

  expect(JSON.stringify([...phone.services.storage.values])).not.toContain(
    cat.id,
  );
  expect((await phone.restart()).select(selectAllCats)).toEqual([]);
});
