import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  token: null,
  /**
   * Outlives an expired session, so that the same account finds its drafts after signing in again.
   * @type {import('../api/schema').AccountResponse | null}
   */
  account: null,
  hasLeftWelcome: false,
  // Increases when an account's data leaves the phone: on sign-out, or when another signs in.
  generation: 0,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    browsingStarted(state) {
      state.hasLeftWelcome = true;
    },
    tokenRestored(state, { payload: token }) {
      state.token = token;
    },
    signedIn(state, { payload: { token, user } }) {
      if (state.account && state.account.id !== user.id) state.generation += 1;
      state.token = token;
      state.account = user;
      state.hasLeftWelcome = true;
    },
    accountLoaded(state, { payload: account }) {
      if (state.account?.id === account.id) state.account = account;
    },
    sessionExpired(state) {
      state.token = null;
    },
    signedOut: (state) => ({ ...initialState, generation: state.generation + 1 }),
  },
  selectors: {
    selectCurrentUser: (state) => (state.token ? state.account : null),
    selectHasSessionExpired: (state) => state.account !== null && state.token === null,
  },
});

export const {
  browsingStarted,
  tokenRestored,
  signedIn,
  accountLoaded,
  sessionExpired,
  signedOut,
} = authSlice.actions;
export const { selectCurrentUser, selectHasSessionExpired } = authSlice.selectors;
