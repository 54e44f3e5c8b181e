jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The real component renders again after loading its font.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-linking', () => ({
  createURL: (path) => `mateada://${path}`,
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));

jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', measurementSystem: 'metric' }],
  useCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));
