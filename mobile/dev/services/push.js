// Playwright sets MATEADA_PUSH_PERMISSION to show the prompt and the denied state.
let permission = window.MATEADA_PUSH_PERMISSION ?? 'granted';

export const push = {
  getPermission: async () => permission,
  async requestPermission() {
    permission = 'granted';
    return permission;
  },
  getDeviceToken: async () => ({ token: 'browser-preview', platform: 'android' }),
  addTapListener: () => ({ remove() {} }),
};
