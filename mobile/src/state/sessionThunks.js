import { Image } from 'expo-image';

import { signedIn, signedOut, tokenRestored } from './authSlice';
import { deleteQueue, loadQueue } from './offlineQueue/queueThunks';
import { baseApi } from '../api/baseApi';

/** The caches hold responses and photos that only the previous account may see. */
function clearCaches(responseCache) {
  return Promise.all([
    responseCache.clearEntries(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

/** Loads the queue and the token of the account that the previous run stored. */
export function restoreSession() {
  return async (dispatch, getState, { tokenStorage }) => {
    const { account } = getState().auth;
    if (!account) return;
    await dispatch(loadQueue());
    try {
      dispatch(tokenRestored(await tokenStorage.readToken(account.id)));
    } catch (error) {
      console.error('Reading the session token failed; the user must sign in again', error);
    }
  };
}

/**
 * The queue of an account whose session expired stays on disk until that account signs in again.
 * @param {import('../api/schema').SessionResponse} session
 */
export function startSession(session) {
  return async (dispatch, getState, { responseCache, tokenStorage }) => {
    const previousId = getState().auth.account?.id;
    const isOtherAccount = previousId && previousId !== session.user.id;
    if (isOtherAccount) await tokenStorage.deleteToken(previousId);
    await tokenStorage.writeToken(session.user.id, session.token);
    dispatch(signedIn(session));
    // Responses depend on the viewer.
    dispatch(baseApi.util.resetApiState());
    await Promise.all([dispatch(loadQueue()), isOtherAccount && clearCaches(responseCache)]);
  };
}

export function endSession() {
  return async (dispatch, getState, { responseCache, tokenStorage }) => {
    const { account } = getState().auth;
    if (!account) return;
    dispatch(signedOut());
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      tokenStorage.deleteToken(account.id),
      clearCaches(responseCache),
      dispatch(deleteQueue(account.id)),
    ]);
  };
}
