const { ios: permissionTexts } = require('./locales/en.json');

// The app appends paths that start with a slash.
const API_URL_PATTERN = /^https:\/\/[^\s?#]*[^\s?#/]$/;

module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!API_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL without a trailing slash; got "${apiUrl}"`,
    );
  }
  const mapsPlugin = [
    'react-native-maps',
    { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY },
  ];
  return {
    ...config,
    plugins: [...config.plugins, mapsPlugin],
    android: { ...config.android, googleServicesFile: process.env.ANDROID_GOOGLE_SERVICES_FILE },
    // English is the default for languages without a file in locales/.
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...permissionTexts } },
  };
};
