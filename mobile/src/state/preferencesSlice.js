import { createSlice } from '@reduxjs/toolkit';

/** Settings of the phone, which outlive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    appearance: 'system',
    language: 'system',
    hasSeenPushPrompt: false,
    searchCity: null,
    quizAnswers: null,
  },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
