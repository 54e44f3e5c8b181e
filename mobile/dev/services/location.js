import { location as deviceLocation } from '../../src/services/location';

export const location = {
  ...deviceLocation,
  // In a browser, expo-location reports that a denied permission can be requested again.
  async readPosition(options) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'denied' ? { status: 'denied' } : deviceLocation.readPosition(options);
  },
  openSettings: async () => window.alert("Preview: allow location in the browser's site settings."),
};
