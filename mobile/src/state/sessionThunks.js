import { Image } from 'expo-image';

import { signedIn, signedOut } from './authSlice';
import { deleteQueue, loadQueue } from './offlineQueue/queueThunks';
import { baseApi } from '../api/baseApi';

// Both thunks reset RTK Query's cache, because responses depend on the viewer.

/** The caches hold responses and photos that only the previous account may see. */
function clearDiskCaches(responseCache) {
  return Promise.all([responseCache.clearEntries(), Image.clearDiskCache()]);
}

/**
 * The queue of an account whose session expired stays on disk until that account signs in again.
 * @param {import('../api/schema').SessionResponse} session
 */
export function startSession(session) {
  return async (dispatch, getState, { responseCache, tokenStorage }) => {
    const { generation } = getState().auth;
    await tokenStorage.writeToken(session.token);
    dispatch(signedIn(session));
    dispatch(baseApi.util.resetApiState());
    const isOtherAccount = getState().auth.generation !== generation;
    await Promise.all([dispatch(loadQueue()), isOtherAccount && clearDiskCaches(responseCache)]);
  };
}

export function endSession() {
  return async (dispatch, getState, { responseCache, tokenStorage }) => {
    const { account } = getState().auth;
    dispatch(signedOut());
    dispatch(baseApi.util.resetApiState());
    await tokenStorage.deleteToken();
    await clearDiskCaches(responseCache);
    if (account) await dispatch(deleteQueue(account.id));
  };
}
