import {AppRegistry} from 'react-native';
import {App} from '../../App.js';
import {saveCats} from '../../src/store/cats/catThunks.js';
import {createStore} from '../../src/store/createStore.js';
import {saveEntries} from '../../src/store/entries/entryThunks.js';
import {openStorage} from '../../src/store/storage/loadThunks.js';
import {flushWrites} from '../../src/store/storage/writeThunks.js';
import {generateSampleHousehold} from '../sampleHousehold.js';
import {openBrowserServices} from './browserServices.js';
import {phoneId, readSetting, writeSetting} from './settings.js';

const updateConnection = ({networkStatus}) =>
  networkStatus.setConnected(navigator.onLine && !readSetting('isOffline'));

const createControls = (store, services) => {
  const {appState, billing, clock, notifications} = services;

  // On a phone these settings change while the app is in the background.
  const returnToForeground = () => {
    appState.setForeground(false);
    appState.setForeground(true);
  };

  return {
    store,
    services,
    setEntitlement: billing.setEntitlement,
    loadSampleHousehold: async options => {
      const {cats, entries} = generateSampleHousehold({
        now: clock.getNow(),
        getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
        seed: Number(phoneId),
        ...options,
      });
      await store.dispatch(openStorage());
      store.dispatch(saveCats(cats));
      await store.dispatch(saveEntries(entries));
      await store.dispatch(flushWrites());
    },
    advanceClock: durationMs => {
      const offsetMs = readSetting('clockOffsetMs') ?? 0;
      writeSetting('clockOffsetMs', offsetMs + durationMs);
      returnToForeground();
    },
    resetClock: () => {
      writeSetting('clockOffsetMs', 0);
      returnToForeground();
    },
    setPermission: permission => {
      writeSetting('permission', permission);
      notifications.setPermission(permission);
      returnToForeground();
    },
    setOffline: isOffline => {
      writeSetting('isOffline', isOffline);
      updateConnection(services);
    },
  };
};

/** Runs the app, and exposes `window.phone` to the panel and browser tests. */
export const startPhone = async rootTag => {
  const services = await openBrowserServices();
  const store = createStore(services);

  updateConnection(services);
  window.addEventListener('online', () => updateConnection(services));
  window.addEventListener('offline', () => updateConnection(services));
  document.addEventListener('visibilitychange', () =>
    services.appState.setForeground(!document.hidden),
  );

  const Root = () => <App store={store} services={services} />;
  AppRegistry.registerComponent('Pawtally', () => Root);
  AppRegistry.runApplication('Pawtally', {rootTag});
  window.phone = createControls(store, services);
  window.frameElement?.dispatchEvent(new Event('phonestart'));
};
