import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import { useTheme } from '../theme';

export function ThemedNavigationContainer({ children, ...containerProps }) {
  const { colors, scheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.primary },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer theme={theme} {...containerProps}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
