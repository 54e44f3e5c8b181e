import { createSlice } from '@reduxjs/toolkit';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { valuesByKey: {}, checkinDefaults: { audience: 'followers', rondaIds: [] } },
  reducers: {
    draftSaved(state, { payload: { key, values } }) {
      state.valuesByKey[key] = values;
    },
    draftDeleted(state, { payload: key }) {
      delete state.valuesByKey[key];
    },
    checkinDefaultsChanged(state, { payload }) {
      state.checkinDefaults = payload;
    },
  },
});

export const { draftSaved, draftDeleted, checkinDefaultsChanged } = draftsSlice.actions;
