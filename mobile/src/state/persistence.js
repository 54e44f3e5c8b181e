import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, persistReducer, persistStore } from 'redux-persist';

import { tokenRestored } from './authSlice';
import { createAppStore, rootReducer } from './store';

const persistConfig = {
  key: 'mateada',
  version: 1,
  storage: AsyncStorage,
  whitelist: ['auth', 'preferences', 'drafts'],
  // The token belongs in the keychain only.
  transforms: [
    createTransform((auth) => ({ ...auth, token: null }), null, { whitelist: ['auth'] }),
  ],
};

/** Creates the Redux store with the state that the previous run saved. */
export async function restoreStore(services) {
  const store = createAppStore(services, { reducer: persistReducer(persistConfig, rootReducer) });
  await new Promise((resolve) => persistStore(store, null, resolve));
  try {
    store.dispatch(tokenRestored(await services.tokenStorage.readToken()));
  } catch (error) {
    console.error('Reading the session token failed; the user must sign in again', error);
  }
  return store;
}
