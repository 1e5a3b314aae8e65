import {createChangePredicate} from '../createChangePredicate';
import {entriesChanged} from '../entries/entriesSlice';
import {isResumeAction} from '../runtime/runtimeSlice';
import {
  catSelected,
  writableCatPinned,
  writableCatReleased,
} from '../settings/settingsSlice';
import {storageErased} from '../storage/storageSlice';
import {refreshEntitlement} from './entitlementThunks';
import {selectIsPaid, selectSoleWritableCat} from './tierSelectors';

// Otherwise deleting or backdating the writable cat's latest entry would make
// another cat the most recently logged one, and lock this one.
const pinWritableCat = (action, {dispatch, getOriginalState}) => {
  const writableCat = selectSoleWritableCat(getOriginalState());
  if (writableCat && action.payload.source === 'user') {
    dispatch(writableCatPinned(writableCat.id));
  }
};

const releaseWritableCat = (action, {dispatch, getState}) => {
  if (selectIsPaid(getState())) {
    dispatch(writableCatReleased());
  }
};

// Home has no log buttons while a read-only cat is selected.
const switchToWritableCat = (action, {dispatch, getState}) => {
  const writableCat = selectSoleWritableCat(getState());
  if (writableCat) {
    dispatch(catSelected(writableCat.id));
  }
};

export const entitlementListeners = [
  {
    predicate: action => isResumeAction(action) || storageErased.match(action),
    effect: (action, {dispatch}) => dispatch(refreshEntitlement()),
  },
  {actionCreator: entriesChanged, effect: pinWritableCat},
  {predicate: createChangePredicate(selectIsPaid), effect: releaseWritableCat},
  {
    predicate: createChangePredicate(selectSoleWritableCat),
    effect: switchToWritableCat,
  },
];
