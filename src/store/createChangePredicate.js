import {selectIsStorageOpen, storageOpened} from './storage/storageSlice';

/**
 * A listener predicate that matches when storage opens, and from then on
 * whenever one of `selectors` returns a new value.
 */
export const createChangePredicate =
  (...selectors) =>
  (action, state, previousState) =>
    storageOpened.match(action) ||
    (state !== previousState &&
      selectIsStorageOpen(state) &&
      selectors.some(selector => selector(state) !== selector(previousState)));
