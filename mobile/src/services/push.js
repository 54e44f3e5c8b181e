import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

/** @typedef {'granted' | 'undetermined' | 'denied' | 'unavailable'} PushPermission */

/** Android may prompt again after a refusal. @returns {PushPermission} */
function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const push = {
  async getPermission() {
    // Expo Go cannot receive this app's push messages.
    if (isRunningInExpoGo()) return 'unavailable';
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  /** Android prompts only once the app has a channel. iOS ignores channels. */
  async requestPermission(channelName) {
    await Notifications.setNotificationChannelAsync('default', {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getDeviceToken() {
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type };
  },

  /** Calls `onTap` once for each tapped message, including one that launched the app. */
  addTapListener(onTap) {
    function handleResponse() {
      Notifications.clearLastNotificationResponse();
      onTap();
    }
    if (Notifications.getLastNotificationResponse()) handleResponse();
    return Notifications.addNotificationResponseReceivedListener(handleResponse);
  },
};
