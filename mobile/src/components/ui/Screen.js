import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';

/** Keeps its content below the status bar and above the keyboard. `backdrop` draws behind both. */
export function Screen({ backdrop, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop}
      <View style={[styles.content, { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Holds a screen's main actions below its scrolling content. */
export function ScreenFooter({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
