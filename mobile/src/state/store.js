import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { authSlice } from './authSlice';
import { draftsSlice } from './draftsSlice';
import { earnedBadgesSlice } from './earnedBadgesSlice';
import { optimisticValuesSlice } from './optimisticValuesSlice';
import { feedRevisionSlice } from './feedRevisionSlice';
import { preferencesSlice } from './preferencesSlice';
import { pushPromptSlice } from './pushPromptSlice';
import { baseApi } from '../api/baseApi';

const combinedReducer = combineSlices(
  baseApi,
  authSlice,
  preferencesSlice,
  draftsSlice,
  optimisticValuesSlice,
  earnedBadgesSlice,
  feedRevisionSlice,
  pushPromptSlice,
);

/** Every slice besides `auth` and `preferences` belongs to one account, and is reset with it. */
export function rootReducer(state, action) {
  const nextState = combinedReducer(state, action);
  if (!state || nextState.auth.generation === state.auth.generation) return nextState;
  const initialState = combinedReducer(undefined, action);
  return { ...initialState, auth: nextState.auth, preferences: nextState.preferences };
}

export function createAppStore(services, { reducer = rootReducer, preloadedState } = {}) {
  return configureStore({
    reducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      // The development checks traverse the whole response cache after every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(baseApi.middleware),
  });
}
