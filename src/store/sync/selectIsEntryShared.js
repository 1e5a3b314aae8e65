import {selectHouseholdId} from '../account/accountSlice';
import {selectAllCats, selectCat} from '../cats/catsSlice';

/**
 * An entry is shared when its cat is. An unknown cat's entry has a `householdId`
 * of its own if it was logged in a household or came from one. Any other may be
 * about a private cat, so it is shared only when the phone has none.
 */
export const selectIsEntryShared = (state, entry) => {
  const householdId = selectHouseholdId(state);
  if (householdId === null) {
    return false;
  }
  if (entry.catId !== null) {
    return selectCat(state, entry.catId)?.householdId === householdId;
  }
  return (
    entry.householdId === householdId ||
    selectAllCats(state).every(cat => cat.householdId === householdId)
  );
};
