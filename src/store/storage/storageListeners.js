import {isAnyOf} from '@reduxjs/toolkit';
import {FLUSH} from 'redux-persist';
import {createChangePredicate} from '../createChangePredicate';
import {entriesChanged} from '../entries/entriesSlice';
import {PERSISTED_SLICES} from '../rootReducer';
import {foregroundChanged, pollTimerFired} from '../runtime/runtimeSlice';
import {loadHistory} from './loadThunks';
import {selectHasWriteFailure, storageOpened} from './storageSlice';
import {flushWrites} from './writeThunks';

const hasSliceChanged = createChangePredicate(
  ...PERSISTED_SLICES.map(slice => state => state[slice.name]),
);

const isRetryTrigger = isAnyOf(pollTimerFired, foregroundChanged);

const needsWrite = (action, state, previousState) =>
  entriesChanged.match(action) ||
  (isRetryTrigger(action) && selectHasWriteFailure(state)) ||
  // redux-persist copies every slice on FLUSH without changing it.
  (action.type !== FLUSH && hasSliceChanged(action, state, previousState));

export const storageListeners = [
  {
    predicate: needsWrite,
    effect: (action, {dispatch}) => dispatch(flushWrites()),
  },
  {
    actionCreator: storageOpened,
    effect: (action, {dispatch}) => dispatch(loadHistory()),
  },
  {
    // The iOS keychain survives an uninstall.
    predicate: action =>
      storageOpened.match(action) && action.payload.isFirstLaunch,
    effect: (action, {extra}) => extra.tokenStorage.clearTokens(),
  },
];
