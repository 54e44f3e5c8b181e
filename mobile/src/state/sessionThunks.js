import { baseApi } from '../api/baseApi';
import { signedIn, signedOut } from './authSlice';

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
  };
}
