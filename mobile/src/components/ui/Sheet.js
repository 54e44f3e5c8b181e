import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useSheet } from './SheetProvider';
import { useEntranceAnimation } from './useEntranceAnimation';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { createThemedStyles, spacing } from '../../theme';

/**
 * The root of an element that is passed to `openSheet`.
 *
 * @param {object} props
 * @param {boolean} [props.isTall] Fills the screen; the children then bring their own list.
 */
export function Sheet({ title, isTitleHidden = false, isTall = false, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeSheet } = useSheet();
  const scrimAnimation = useEntranceAnimation(0);
  const panelAnimation = useEntranceAnimation(120);
  useAndroidBackButton(closeSheet);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-modal
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimAnimation]}>
        <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        style={[
          styles.panel,
          isTall && styles.tall,
          { marginTop: insets.top + spacing.xl },
          panelAnimation,
        ]}
      >
        {!isTitleHidden && (
          <Row justify="space-between" style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
          </Row>
        )}
        {isTall ? (
          <Column flex={1} style={styles.content}>
            {children}
          </Column>
        ) : (
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            <Column style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              {children}
            </Column>
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: 'flex-end' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.lg,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg },
}));
