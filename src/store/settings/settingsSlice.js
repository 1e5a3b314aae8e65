import {createSlice} from '@reduxjs/toolkit';
import {householdEntered, householdLeft} from '../account/accountSlice';
import {foregroundChanged} from '../runtime/runtimeSlice';
import {syncSucceeded} from '../sync/syncStatusSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    selectedCatId: null,
    isUnknownCatSelected: false,
    tileCatIds: [],
    // The one cat that the free tier can log for, when it has several.
    writableCatId: null,
    hasChangedWritableCat: false,
    // By cat id, the time of the last visit before the phone last vibrated.
    vibratedVisitTimes: {},
    lastSyncAt: null,
    lastBackupAt: null,
    showsSharingEnded: false,
  },
  reducers: {
    catSelected: (state, {payload: catId}) => {
      state.selectedCatId = catId;
      state.isUnknownCatSelected = false;
    },
    unknownCatSelected: state => {
      state.isUnknownCatSelected = true;
    },
    tilesChosen: (state, {payload: catIds}) => {
      state.tileCatIds = catIds;
    },
    writableCatPinned: (state, {payload: catId}) => {
      state.writableCatId = catId;
    },
    writableCatChanged: (state, {payload: catId}) => {
      state.writableCatId = catId;
      state.selectedCatId = catId;
      state.hasChangedWritableCat = true;
    },
    writableCatReleased: state => {
      state.writableCatId = null;
      state.hasChangedWritableCat = false;
    },
    phoneVibrated: (state, {payload: visitTimes}) => {
      Object.assign(state.vibratedVisitTimes, visitTimes);
    },
    backupSaved: (state, {payload: savedAt}) => {
      state.lastBackupAt = savedAt;
    },
    sharingEndedDismissed: state => {
      state.showsSharingEnded = false;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(syncSucceeded, (state, {payload: syncedAt}) => {
        state.lastSyncAt = syncedAt;
      })
      // A hurried tap hours later must not go to the unknown cat.
      .addCase(foregroundChanged, state => {
        state.isUnknownCatSelected = false;
      })
      .addCase(householdEntered, state => {
        state.showsSharingEnded = false;
      })
      .addCase(householdLeft, state => {
        state.lastSyncAt = null;
        state.showsSharingEnded = true;
      });
  },
});

export const {
  catSelected,
  unknownCatSelected,
  tilesChosen,
  writableCatPinned,
  writableCatChanged,
  writableCatReleased,
  phoneVibrated,
  backupSaved,
  sharingEndedDismissed,
} = settingsSlice.actions;

export const selectTileCatIds = state => state.settings.tileCatIds;
export const selectHasChangedWritableCat = state =>
  state.settings.hasChangedWritableCat;
export const selectVibratedVisitTimes = state =>
  state.settings.vibratedVisitTimes;
export const selectLastSyncAt = state => state.settings.lastSyncAt;
export const selectShowsSharingEnded = state =>
  state.settings.showsSharingEnded;
export const selectLastBackupAt = state => state.settings.lastBackupAt;
