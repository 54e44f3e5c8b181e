import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { authSlice } from './authSlice';
import { draftsSlice } from './draftsSlice';
import { earnedBadgesSlice } from './earnedBadgesSlice';
import { feedRevisionSlice } from './feedRevisionSlice';
import { offlineQueueSlice } from './offlineQueue/queueSlice';
import { optimisticValuesSlice } from './optimisticValuesSlice';
import { preferencesSlice } from './preferencesSlice';
import { pushPromptSlice } from './pushPromptSlice';
import { createResponseCacheMiddleware } from './responseCache/cacheMiddleware';
import { ResponseCache } from './responseCache/ResponseCache';
import { baseApi } from '../api/baseApi';

const combinedReducer = combineSlices(
  baseApi,
  authSlice,
  preferencesSlice,
  draftsSlice,
  offlineQueueSlice,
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

export function createAppStore(
  services,
  { reducer = rootReducer, responseCache = new ResponseCache() } = {},
) {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      // The development checks traverse the whole response cache after every action.
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, responseCache } },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(baseApi.middleware, createResponseCacheMiddleware(responseCache)),
  });
}
