import { Image } from 'expo-image';

import { signedIn, signedOut } from './authSlice';
import { baseApi } from '../api/baseApi';

// Both reset the response cache, because responses depend on the viewer.

/** @param {import('../api/schema').SessionResponse} session */
export function startSession(session) {
  return async (dispatch, _getState, { tokenStorage }) => {
    await tokenStorage.writeToken(session.token);
    dispatch(signedIn(session));
    dispatch(baseApi.util.resetApiState());
  };
}

export function endSession() {
  return async (dispatch, _getState, { tokenStorage }) => {
    dispatch(signedOut());
    dispatch(baseApi.util.resetApiState());
    await tokenStorage.deleteToken();
    // The cache holds photos that only this account may see.
    await Image.clearDiskCache();
  };
}
