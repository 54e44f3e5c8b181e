module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`A production build needs an https EXPO_PUBLIC_API_URL; got ${apiUrl}`);
  }
  return config;
};
