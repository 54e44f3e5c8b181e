const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/nativeMocks.js', '<rootDir>/test/setup.js'],
    // The presets resolve axios to its ES module build.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

// A zone with a UTC offset shows mistakes between local and UTC dates.
process.env.TZ = 'America/Montevideo';

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  // A file's first test includes compiling the React Native components that it renders.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
