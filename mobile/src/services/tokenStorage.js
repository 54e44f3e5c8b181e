import * as SecureStore from 'expo-secure-store';

// The account is stored elsewhere, and either write can fail. With one key per account, a restart
// cannot pair an account's queue and drafts with another account's token.
const getKey = (accountId) => `sessionToken.${accountId}`;

export const tokenStorage = {
  readToken: (accountId) => SecureStore.getItemAsync(getKey(accountId)),
  writeToken: (accountId, token) => SecureStore.setItemAsync(getKey(accountId), token),
  deleteToken: (accountId) => SecureStore.deleteItemAsync(getKey(accountId)),
};
