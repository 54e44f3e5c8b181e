import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './src/AppProviders';
import { linking } from './src/navigation/linking';
import { RootStack } from './src/navigation/RootStack';
import { restoreStore } from './src/state/persistence';
import { FONT_FILES } from './src/theme/fonts';

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const [hasLoadedFonts, fontError] = useFonts(FONT_FILES);
  const [store, setStore] = useState(null);

  useEffect(() => {
    restoreStore(services).then(setStore);
  }, [services]);

  useEffect(() => {
    if (fontError) console.error('Font loading failed; using system fonts', fontError);
  }, [fontError]);

  const isReady = store !== null && (hasLoadedFonts || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} store={store} navigationProps={{ linking }}>
      <RootStack />
    </AppProviders>
  );
}
