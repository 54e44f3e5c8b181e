export const sharing = {
  shareText: async (message) => window.prompt('Preview of the share sheet', message),
};
