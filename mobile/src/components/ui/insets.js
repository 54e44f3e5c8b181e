import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

export const TAB_BAR_HEIGHT = 64;

export function getTabBarOffset(insets) {
  return Math.max(insets.bottom, spacing.md);
}

/** The height at the bottom of the screen that the home bar and, on a tab, the tab bar cover. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return isTabScreen ? getTabBarOffset(insets) + TAB_BAR_HEIGHT : insets.bottom;
}
