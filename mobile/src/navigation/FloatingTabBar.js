import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText, getTabBarOffset, Icon, TAB_BAR_HEIGHT, Touchable } from '../components/ui';
import { createThemedStyles, radii, shadows, spacing, useTheme } from '../theme';

export function FloatingTabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const { scheme } = useTheme();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { bottom: getTabBarOffset(insets) }]}>
      <BlurView tint={scheme} intensity={80} style={[StyleSheet.absoluteFill, styles.blur]} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <AppText variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: TAB_BAR_HEIGHT,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
  blur: { borderRadius: TAB_BAR_HEIGHT / 2, overflow: 'hidden' },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    padding: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    // Android blurs only a BlurTargetView outside the bar's own hierarchy, so its bar is opaque.
    backgroundColor: Platform.OS === 'android' ? colors.surface : colors.navigationBar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selectedTab: { backgroundColor: colors.primaryContainer },
}));
