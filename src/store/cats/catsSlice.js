import {
  createEntityAdapter,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';
import {householdLeft, selectHouseholdId} from '../account/accountSlice';

const catsAdapter = createEntityAdapter({
  sortComparer: (first, second) => first.createdAt - second.createdAt,
});

export const catsSlice = createSlice({
  name: 'cats',
  initialState: catsAdapter.getInitialState(),
  reducers: {
    // Its payload also has a `source`: 'user', 'sync' or 'restore'.
    catsChanged: (state, {payload: {cats}}) => {
      catsAdapter.setMany(state, cats);
    },
  },
  extraReducers: builder => {
    builder.addCase(householdLeft, state => {
      for (const cat of Object.values(state.entities)) {
        cat.householdId = null;
      }
    });
  },
});

export const {catsChanged} = catsSlice.actions;

export const selectCatsById = state => state.cats.entities;

export const selectCat = (state, catId) => state.cats.entities[catId];

export const selectAllCats = createSelector(
  [state => state.cats.ids, selectCatsById],
  (ids, catsById) => ids.map(id => catsById[id]),
);

export const selectActiveCats = createSelector([selectAllCats], cats =>
  cats.filter(cat => !cat.archived),
);

export const selectNeedsOnboarding = state =>
  state.cats.ids.length === 0 && selectHouseholdId(state) === null;
