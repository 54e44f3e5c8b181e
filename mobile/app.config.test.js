import buildConfig from './app.config';
import { expo as staticConfig } from './app.json';
import english from './locales/en.json';
import { LANGUAGES } from './src/i18n/translations';

function readConfig(variables) {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: 'https://api.example.com' }, variables);
  return buildConfig({ config: staticConfig });
}

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.ANDROID_GOOGLE_SERVICES_FILE;
});

it('requires EXPO_PUBLIC_API_URL', () => {
  expect(() => buildConfig({ config: staticConfig })).toThrow('EXPO_PUBLIC_API_URL must be');
});

it.each(['http://api.example.com', 'https://', 'https://api.example.com/'])(
  'rejects EXPO_PUBLIC_API_URL=%s',
  (apiUrl) => {
    expect(() => readConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL without a trailing slash',
    );
  },
);

it('needs no google-services file', () => {
  expect(readConfig().android.googleServicesFile).toBeUndefined();
});

it('takes the google-services file from ANDROID_GOOGLE_SERVICES_FILE', () => {
  const config = readConfig({ ANDROID_GOOGLE_SERVICES_FILE: '/keys/google-services.json' });

  expect(config.android.googleServicesFile).toBe('/keys/google-services.json');
});

it('passes ANDROID_GOOGLE_MAPS_API_KEY to the maps plugin', () => {
  const { plugins } = readConfig({ ANDROID_GOOGLE_MAPS_API_KEY: 'maps-key' });

  expect(plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'maps-key' }]);
});

it.each(Object.keys(LANGUAGES))('has every iOS permission text in %s', (language) => {
  const { ios: permissionTexts } = require(staticConfig.locales[language]);

  expect(Object.keys(permissionTexts)).toEqual(Object.keys(english.ios));
});
