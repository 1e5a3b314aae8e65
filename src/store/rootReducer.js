import {combineReducers} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {accountSlice} from './account/accountSlice';
import {anomaliesSlice} from './anomalies/anomaliesSlice';
import {findingsSlice} from './anomalies/findingsSlice';
import {catsSlice} from './cats/catsSlice';
import {entitlementSlice} from './entitlement/entitlementSlice';
import {entriesSlice} from './entries/entriesSlice';
import {notificationsSlice} from './notifications/notificationsSlice';
import {photosSlice} from './photos/photosSlice';
import {runtimeSlice} from './runtime/runtimeSlice';
import {settingsSlice} from './settings/settingsSlice';
import {createPersistConfig} from './storage/sliceStorage';
import {storageErased, storageSlice} from './storage/storageSlice';
import {syncSlice} from './sync/syncSlice';
import {syncStatusSlice} from './sync/syncStatusSlice';

export const PERSISTED_SLICES = [
  accountSlice,
  anomaliesSlice,
  catsSlice,
  entitlementSlice,
  notificationsSlice,
  photosSlice,
  settingsSlice,
  syncSlice,
];

const resetOnErase = slice => (state, action) =>
  slice.reducer(storageErased.match(action) ? undefined : state, action);

export const createRootReducer = sliceStorage => {
  const persistedReducers = PERSISTED_SLICES.map(slice => [
    slice.name,
    persistReducer(
      createPersistConfig(slice.name, sliceStorage),
      resetOnErase(slice),
    ),
  ]);
  return combineReducers({
    ...Object.fromEntries(persistedReducers),
    entries: resetOnErase(entriesSlice),
    findings: resetOnErase(findingsSlice),
    runtime: runtimeSlice.reducer,
    storage: storageSlice.reducer,
    syncStatus: syncStatusSlice.reducer,
  });
};
