import {isAnyOf} from '@reduxjs/toolkit';
import {householdEntered, signedIn} from '../account/accountSlice';
import {catsChanged, selectCat} from '../cats/catsSlice';
import {renewalVerified} from '../entitlement/entitlementSlice';
import {entriesChanged} from '../entries/entriesSlice';
import {
  importFinished,
  isReconnectAction,
  isResumeAction,
  pollTimerFired,
  selectNow,
} from '../runtime/runtimeSlice';
import {storageOpened} from '../storage/storageSlice';
import {syncSucceeded} from '../sync/syncStatusSlice';
import {photoDeleted, photosReleased, photosRequested} from './photosSlice';
import {deleteReleasedPhotos} from './photoThunks';
import {transferPhotos} from './photoTransfers';

/** `recordPairs` is a list of `[previousRecord, record]`. */
const trackPhotoIds = recordPairs => dispatch => {
  const changedPairs = recordPairs.filter(
    ([previous, record]) => previous?.photoId !== record.photoId,
  );
  const addedIds = changedPairs.flatMap(([, record]) => record.photoId ?? []);
  const removedIds = changedPairs.flatMap(
    ([previous]) => previous?.photoId ?? [],
  );
  if (addedIds.length > 0) {
    dispatch(photosRequested(addedIds));
  }
  if (removedIds.length > 0) {
    dispatch(photosReleased(removedIds));
  }
};

const trackEntryPhotos = ({payload: {changes}}, {dispatch}) =>
  dispatch(
    trackPhotoIds(changes.map(({previous, entry}) => [previous, entry])),
  );

const trackCatPhotos = ({payload: {cats}}, {dispatch, getOriginalState}) => {
  const previousState = getOriginalState();
  dispatch(
    trackPhotoIds(cats.map(cat => [selectCat(previousState, cat.id), cat])),
  );
};

const isTransferTrigger = isAnyOf(
  photosRequested,
  photoDeleted,
  signedIn,
  householdEntered,
  renewalVerified,
  isResumeAction,
  isReconnectAction,
);

const isRetryDue = (action, state) =>
  pollTimerFired.match(action) && selectNow(state) >= state.photos.retryAt;

export const photoListeners = [
  {actionCreator: entriesChanged, effect: trackEntryPhotos},
  {actionCreator: catsChanged, effect: trackCatPhotos},
  {
    matcher: isAnyOf(
      photosReleased,
      importFinished,
      syncSucceeded,
      storageOpened,
    ),
    effect: (action, {dispatch}) => dispatch(deleteReleasedPhotos()),
  },
  {
    predicate: (action, state) =>
      isTransferTrigger(action) || isRetryDue(action, state),
    effect: (action, {dispatch}) => dispatch(transferPhotos()),
  },
];
