import { createSlice } from '@reduxjs/toolkit';

/** Increases whenever the server may have posts that the loaded feeds lack. */
export const feedRevisionSlice = createSlice({
  name: 'feedRevision',
  initialState: 0,
  reducers: {
    feedChanged: (revision) => revision + 1,
  },
});

export const { feedChanged } = feedRevisionSlice.actions;
