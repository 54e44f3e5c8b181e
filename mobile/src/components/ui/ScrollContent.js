import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { RefreshControl } from 'react-native';

import { FieldScrollView } from './FieldScrollView';
import { useBottomInset } from './insets';
import { Column } from './Layout';
import { useToast } from './Toast';
import { spacing, useTheme } from '../../theme';

/**
 * The props that every vertical scroll view and list of a screen shares.
 *
 * @param {object} [options]
 * @param {() => Promise<{error?: object}>} [options.onRefresh] Such as a query's `refetch`.
 * @param {number} [options.bottomClearance] The height of a control that floats above the content.
 */
export function useScrollProps({ onRefresh, bottomClearance = 0 } = {}) {
  const { colors } = useTheme();
  const { showError } = useToast();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const ref = useRef(null);
  useScrollToTop(ref);

  async function refreshContent() {
    setIsRefreshing(true);
    const result = await onRefresh();
    setIsRefreshing(false);
    if (result?.error) showError(result.error);
  }

  return {
    ref,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingBottom: bottomInset + bottomClearance + spacing.lg,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

export function ScrollContent({ onRefresh, children }) {
  const scrollProps = useScrollProps({ onRefresh });
  return (
    <FieldScrollView {...scrollProps}>
      <Column>{children}</Column>
    </FieldScrollView>
  );
}
