import {selectAllCats} from '../cats/catsSlice';
import {createChangePredicate} from '../createChangePredicate';
import {selectIsPaid} from '../entitlement/tierSelectors';
import {entriesChanged} from '../entries/entriesSlice';
import {
  isResumeAction,
  pollTimerFired,
  selectIsImporting,
  selectToday,
} from '../runtime/runtimeSlice';
import {
  selectIsHistoryLoaded,
  selectUnreadableKeys,
} from '../storage/storageSlice';
import {runDetection} from './anomalyThunks';

const hasRuleInputChanged = createChangePredicate(
  selectAllCats,
  selectIsHistoryLoaded,
  state => selectUnreadableKeys(state).length,
  selectIsImporting,
  selectIsPaid,
  selectToday,
);

const needsDetection = (action, state, previousState) =>
  entriesChanged.match(action) ||
  pollTimerFired.match(action) ||
  isResumeAction(action) ||
  hasRuleInputChanged(action, state, previousState);

const listEntryVersions = changes =>
  changes.flatMap(({previous, entry}) =>
    previous ? [previous, entry] : [entry],
  );

const runDetectionForAffectedCats = (action, {dispatch, getState}) => {
  const isEntryChange = entriesChanged.match(action);
  const changedEntries = isEntryChange
    ? listEntryVersions(action.payload.changes)
    : [];
  for (const cat of selectAllCats(getState())) {
    const catEntries = changedEntries.filter(entry => entry.catId === cat.id);
    if (!isEntryChange || catEntries.length > 0) {
      dispatch(runDetection(cat.id, catEntries));
    }
  }
};

export const anomalyListeners = [
  {predicate: needsDetection, effect: runDetectionForAffectedCats},
];
