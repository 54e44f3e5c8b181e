import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** A horizontal row that scrolls past the screen's gutters, for chips and small cards. */
export function Carousel({ style, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.viewport, style]}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
