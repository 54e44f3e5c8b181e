import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import palettes from './palettes.json';

const ThemeContext = createContext(null);

function useReducedMotion() {
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

export function ThemeProvider({ children }) {
  const appearance = useSelector((state) => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ scheme, colors: palettes[scheme], isMotionReduced }),
    [scheme, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** @returns {{scheme: 'light' | 'dark', colors: typeof palettes.light, isMotionReduced: boolean}} */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds one style sheet per palette, and returns a hook that selects the current one. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
