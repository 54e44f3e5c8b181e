const TOKEN_KEY = 'sessionToken';

export const tokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (_accountId, token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
