import {readFile} from 'node:fs/promises';
import {setImmediate as waitForMacrotask} from 'node:timers/promises';
import {createDevApiClient} from '../../dev/devApiClient';
import {createFakeBackend} from '../../dev/fakes/fakeBackend';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {saveCats} from '../../src/store/cats/catThunks';
import {createStore} from '../../src/store/createStore';
import {refreshEntitlement} from '../../src/store/entitlement/entitlementThunks';
import {mergeEntries} from '../../src/store/entries/mergeEntries';
import {openStorage} from '../../src/store/storage/loadThunks';
import {flushWrites} from '../../src/store/storage/writeThunks';
import {subscribeToDevice} from '../../src/store/subscribeToDevice';

const readFontAsset = fileName =>
  readFile(`src/assets/fonts/${fileName}`, 'base64');

const stopFunctions = [];

export const stopAllStores = () =>
  stopFunctions.splice(0).forEach(stopStore => stopStore());

afterEach(stopAllStores);

/** Resolves once the store's listeners have finished their work on the fakes. */
export const flushPromises = () => waitForMacrotask();

/**
 * Builds a phone's fake services, with `cats` and `entries` already in storage.
 * The clock stands at noon UTC on 2027-03-30 unless `now` is given. The API is
 * the server at `serverUrl`, or else the in-memory `backend`.
 */
export const createPhone = async ({
  now = '2027-03-30T12:00:00Z',
  timeZone,
  region,
  tier = 'free',
  cats = [],
  entries = [],
  backend,
  serverUrl,
} = {}) => {
  const services = createFakeServices({now, readFontAsset});
  const {clock, tokenStorage, networkStatus} = services;
  services.apiClient = serverUrl
    ? createDevApiClient({baseUrl: serverUrl, tokenStorage, networkStatus})
    : (backend ?? createFakeBackend({clock})).createApiClient({
        tokenStorage,
        networkStatus,
      });
  services.billing.setEntitlement({tier});
  services.localization.setRegion(region);
  if (timeZone) {
    clock.setTimeZone(timeZone);
  }

  if (cats.length > 0) {
    const store = createStore(services);
    await store.dispatch(openStorage());
    await store.dispatch(refreshEntitlement());
    store.dispatch(saveCats(cats));
    store.dispatch(mergeEntries(entries, 'restore'));
    await store.dispatch(flushWrites());
    await flushPromises();
  }
  return services;
};

/** Starts the app's store on `services` without screens, as a launch does. */
export const startStore = async services => {
  const store = createStore(services);
  const isOpen = await store.dispatch(openStorage());
  const stopStore = isOpen ? store.dispatch(subscribeToDevice()) : () => {};
  stopFunctions.push(stopStore);
  await flushPromises();

  return {
    services,
    store,
    stop: stopStore,
    select: (selector, ...parameters) =>
      selector(store.getState(), ...parameters),
    /** Dispatches `action`, and resolves to its result after its side effects. */
    dispatch: async action => {
      const result = await store.dispatch(action);
      await flushPromises();
      return result;
    },
    restart: () => {
      stopStore();
      return startStore(services);
    },
  };
};

export const startPhone = async options =>
  startStore(await createPhone(options));

/** A promise that the test settles by calling its `resolve`. */
export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
};
