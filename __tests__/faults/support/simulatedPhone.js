import {selectAllCats} from '../../../src/store/cats/catsSlice';
import {editCat} from '../../../src/store/cats/catThunks';
import {selectAllPartitions} from '../../../src/store/entries/entrySelectors';
import {
  addEntry,
  deleteEntry,
  editEntry,
  moveEntryToCat,
} from '../../../src/store/entries/entryThunks';
import {runSync} from '../../../src/store/sync/syncThunks';
import {DAY_MS, HOUR_MS} from '../../../src/utils/time';
import {createDeferred, flushPromises} from '../../support/phone';
import {startKillableStore} from './killableStore';

// The server decides `authorId`, and does not store `householdId`.
const getSyncedFields = record => ({
  ...record,
  authorId: undefined,
  householdId: undefined,
});

/** Makes the phone's sync responses late or lost, after the server has acted. */
const interceptResponses = apiClient => {
  const {sync} = apiClient;
  const faults = {isLosing: false, delay: null};
  apiClient.sync = async body => {
    const response = await sync(body);
    await faults.delay?.promise;
    if (faults.isLosing) {
      throw new Error('The response was lost');
    }
    return response;
  };
  return faults;
};

/**
 * A phone that runs the real store through generated steps. Each record version
 * that its user creates goes to `onVersion`.
 */
export const startSimulatedPhone = async (services, catIds, onVersion) => {
  const {clock, networkStatus} = services;
  const faults = interceptResponses(services.apiClient);
  let app = await startKillableStore(services);

  const listRecords = () => [
    ...app.select(selectAllCats),
    ...Object.values(app.select(selectAllPartitions))
      .flatMap(Object.values)
      .flat(),
  ];
  const applyUserAction = action => {
    const previousRecords = new Set(listRecords());
    app.store.dispatch(action);
    listRecords()
      .filter(record => !previousRecords.has(record))
      .map(getSyncedFields)
      .forEach(onVersion);
  };
  const changeVisit = (number, createAction) => {
    const visits = listRecords()
      .filter(record => record.kind && !record.deleted)
      .sort((first, second) => first.at - second.at);
    if (visits.length > 0) {
      applyUserAction(createAction(visits[number % visits.length]));
    }
  };
  const getCatId = number => [...catIds, null][number % (catIds.length + 1)];
  const repairNetwork = () => {
    faults.isLosing = false;
    faults.delay?.resolve();
    faults.delay = null;
    networkStatus.setConnected(true);
  };
  const restartApp = async () => {
    app.kill();
    app = await startKillableStore(services);
  };

  const steps = {
    logVisit: number =>
      applyUserAction(
        addEntry({
          catId: getCatId(number),
          kind: 'pee',
          at: clock.getNow() - number,
        }),
      ),
    logWeight: number =>
      applyUserAction(addEntry({catId: catIds[0], grams: 3000 + number})),
    editNote: number =>
      changeVisit(number, ({id}) => editEntry(id, {note: `Note ${number}`})),
    backdateVisit: number =>
      changeVisit(number, ({id, at}) =>
        editEntry(id, {at: at - (number % 90) * DAY_MS}),
      ),
    moveVisit: number =>
      changeVisit(number, ({id}) => moveEntryToCat(id, getCatId(number))),
    deleteVisit: number => changeVisit(number, ({id}) => deleteEntry(id)),
    renameCat: number =>
      applyUserAction(editCat(catIds[0], {name: `Cat ${number}`})),
    skewClock: number => clock.advance(((number % 49) - 24) * HOUR_MS),
    startSync: () => {
      app.store.dispatch(runSync());
    },
    goOffline: () => networkStatus.setConnected(false),
    loseResponses: () => {
      faults.isLosing = true;
    },
    delayResponses: () => {
      faults.delay ??= createDeferred();
    },
    repairNetwork,
    restartApp,
  };

  return {
    runStep: async (name, number) => {
      await steps[name](number);
      await flushPromises();
    },
    finishSync: () => app.dispatch(runSync()),
    listSortedRecords: () =>
      listRecords()
        .map(getSyncedFields)
        .sort((first, second) => first.id.localeCompare(second.id)),
  };
};
