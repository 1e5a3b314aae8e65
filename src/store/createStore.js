import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createTaskRunner} from './createTaskRunner';
import {listeners} from './listeners';
import {createRootReducer} from './rootReducer';
import {createChunkedStorage} from './storage/chunkedStorage';
import {createSliceStorage} from './storage/sliceStorage';
import {createWriteBuffer} from './storage/writeBuffer';

/** Builds the app's one store. It reads nothing until `openStorage` runs. */
export const createStore = services => {
  const storage = createChunkedStorage(services.storage);
  const writeBuffer = createWriteBuffer(storage);
  const sliceStorage = createSliceStorage(storage, writeBuffer);
  const extraArgument = {
    ...services,
    storage,
    writeBuffer,
    sliceStorage,
    // Every loaded entry by id. It is kept out of the state, where each change
    // would copy the whole history.
    entryIndex: new Map(),
    runTask: createTaskRunner(),
  };

  const listenerMiddleware = createListenerMiddleware({extra: extraArgument});
  listeners.forEach(listener => listenerMiddleware.startListening(listener));

  const store = configureStore({
    reducer: createRootReducer(sliceStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks walk the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
    devTools: false,
  });
  extraArgument.persistor = persistStore(store, {manualPersist: true});
  return store;
};
