const { ios: permissionTexts } = require('./locales/en.json');

module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`A production build needs an https EXPO_PUBLIC_API_URL; got ${apiUrl}`);
  }
  const mapsPlugin = [
    'react-native-maps',
    { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY },
  ];
  // English is the default for languages without a file in locales/.
  return {
    ...config,
    plugins: [...config.plugins, mapsPlugin],
    ios: { ...config.ios, infoPlist: permissionTexts },
  };
};
