import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, persistReducer, persistStore } from 'redux-persist';

import { tokenRestored } from './authSlice';
import { loadQueue } from './offlineQueue/queueThunks';
import { ResponseCache } from './responseCache/ResponseCache';
import { createAppStore, rootReducer } from './store';

const persistConfig = {
  key: 'mateada',
  version: 1,
  storage: AsyncStorage,
  // After a timeout, redux-persist would overwrite the saved state with the initial one.
  timeout: 0,
  whitelist: ['auth', 'preferences', 'drafts'],
  // The token belongs in the keychain only.
  transforms: [
    createTransform((auth) => ({ ...auth, token: null }), null, { whitelist: ['auth'] }),
  ],
};

/** Creates the Redux store with the state that the previous run saved. */
export async function restoreStore(services) {
  const responseCache = new ResponseCache();
  const reducer = persistReducer(persistConfig, rootReducer);
  const store = createAppStore(services, { reducer, responseCache });
  await new Promise((resolve) => persistStore(store, null, resolve));
  await Promise.all([store.dispatch(loadQueue()), responseCache.loadEntries()]);
  try {
    store.dispatch(tokenRestored(await services.tokenStorage.readToken()));
  } catch (error) {
    console.error('Reading the session token failed; the user must sign in again', error);
  }
  return store;
}
