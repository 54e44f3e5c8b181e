import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, persistReducer, persistStore } from 'redux-persist';

import { ResponseCache } from './responseCache/ResponseCache';
import { restoreSession } from './sessionThunks';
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
  await Promise.all([store.dispatch(restoreSession()), responseCache.loadEntries()]);
  return store;
}
