import {createStore} from '../../../src/store/createStore';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {addEntry} from '../../../src/store/entries/entryThunks';
import {
  openStorage,
  retryUnreadableRows,
} from '../../../src/store/storage/loadThunks';
import {
  selectStorageStatus,
  selectUnreadableKeys,
} from '../../../src/store/storage/storageSlice';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {
  createDeferred,
  createPhone,
  flushPromises,
  startStore,
} from '../../support/phone';

const cat = buildCat();
const oldVisit = buildVisit({catId: cat.id, at: '2025-06-10T08:00:00Z'});
const recentVisit = buildVisit({catId: cat.id, at: '2027-03-30T08:00:00Z'});
const OLD_KEY = `entries/${cat.id}/2025-06`;
const RECENT_KEY = `entries/${cat.id}/2027-03`;

const createUsedPhone = () =>
  createPhone({cats: [cat], entries: [oldVisit, recentVisit]});

/** Makes each read that includes `key` wait for `beforeRead()`. */
const interceptRead = (storage, key, beforeRead) => {
  const {getMany} = storage;
  return jest.spyOn(storage, 'getMany').mockImplementation(async keys => {
    if (keys.includes(key)) {
      await beforeRead();
    }
    return getMany(keys);
  });
};

const failRead = (storage, key) =>
  interceptRead(storage, key, () => Promise.reject(new Error('I/O error')));

describe.each([
  ['fails', storage => failRead(storage, 'state/cats'), 'unreadable'],
  [
    'hangs',
    storage =>
      interceptRead(storage, 'state/cats', () => createDeferred().promise),
    'opening',
  ],
  [
    'finds corrupt JSON',
    storage => storage.values.set('state/cats', '{"ids":['),
    'unreadable',
  ],
  [
    'finds a newer format',
    storage => storage.values.set('state/cats', '{"_persist":{"version":2}}'),
    'tooNew',
  ],
])(
  'when the read of a slice %s',
  (description, damageStorage, expectedStatus) => {
    test(`the status is ${expectedStatus}`, async () => {
      const services = await createUsedPhone();
      damageStorage(services.storage);
      const store = createStore(services);

      store.dispatch(openStorage());
      await flushPromises();

      expect(selectStorageStatus(store.getState())).toBe(expectedStatus);
    });

    test('nothing is written', async () => {
      const services = await createUsedPhone();
      damageStorage(services.storage);
      const setMany = jest.spyOn(services.storage, 'setMany');
      jest.useFakeTimers();

      createStore(services).dispatch(openStorage());
      await jest.advanceTimersByTimeAsync(60_000);
      jest.useRealTimers();

      expect(setMany).not.toHaveBeenCalled();
    });
  },
);

describe.each(['[{"id":', '{}', '[null]', 'null'])(
  'a month that holds %s',
  text => {
    const startWithCorruptMonth = async () => {
      const services = await createUsedPhone();
      services.storage.values.set(RECENT_KEY, text);
      return startStore(services);
    };

    test('is reported, and the rest opens', async () => {
      const phone = await startWithCorruptMonth();

      expect(phone.select(selectUnreadableKeys)).toEqual([RECENT_KEY]);
      expect(phone.select(selectEntries, cat.id)).toEqual([oldVisit]);
    });

    test('is not overwritten by a new visit, which is kept too', async () => {
      const phone = await startWithCorruptMonth();

      const visit = await phone.dispatch(
        addEntry({catId: cat.id, kind: 'pee'}),
      );

      expect(phone.services.storage.values.get(RECENT_KEY)).toBe(text);
      expect((await phone.restart()).select(selectEntries, cat.id)).toEqual([
        oldVisit,
        visit,
      ]);
    });
  },
);

test('a month that becomes readable merges with what was logged meanwhile', async () => {
  const services = await createUsedPhone();
  const getMany = failRead(services.storage, RECENT_KEY);
  const phone = await startStore(services);
  const visit = await phone.dispatch(addEntry({catId: cat.id, kind: 'pee'}));

  getMany.mockRestore();
  await phone.dispatch(retryUnreadableRows());

  expect(phone.select(selectEntries, cat.id)).toEqual([
    oldVisit,
    recentVisit,
    visit,
  ]);
});

describe('while older months are still loading', () => {
  const startWithSlowHistory = async () => {
    const services = await createUsedPhone();
    const deferred = createDeferred();
    interceptRead(services.storage, OLD_KEY, () => deferred.promise);
    return {phone: await startStore(services), finishLoading: deferred.resolve};
  };

  test('a tap is stored at once', async () => {
    const {phone} = await startWithSlowHistory();

    const visit = await phone.dispatch(addEntry({catId: cat.id, kind: 'pee'}));

    expect(phone.services.storage.values.get(RECENT_KEY)).toContain(visit.id);
  });

  test('a write to an old month keeps what that month holds', async () => {
    const {phone, finishLoading} = await startWithSlowHistory();

    const at = Date.parse('2025-06-11T08:00:00Z');
    const adding = phone.dispatch(addEntry({catId: cat.id, kind: 'pee', at}));
    await flushPromises();
    finishLoading();
    const visit = await adding;

    expect(JSON.parse(phone.services.storage.values.get(OLD_KEY))).toEqual([
      oldVisit,
      visit,
    ]);
  });
});
