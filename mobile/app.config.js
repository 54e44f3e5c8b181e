const { ios: permissionTexts } = require('./locales/en.json');

module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`A production build needs an https EXPO_PUBLIC_API_URL; got ${apiUrl}`);
  }
  // English is the default for languages without a file in locales/.
  return { ...config, ios: { ...config.ios, infoPlist: permissionTexts } };
};
