import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from './Notice';
import { useEntranceAnimation } from './useEntranceAnimation';
import { useLocale } from '../../i18n/LocaleProvider';
import { HEADER_HEIGHT, shadows, spacing } from '../../theme';

const TOAST_DURATION_MS = 3500;

const ToastContext = createContext(null);

/** Sits below the header, so that Back stays visible. */
function Toast({ message, tone }) {
  const insets = useSafeAreaInsets();
  const animation = useEntranceAnimation(-24);
  return (
    <Animated.View style={[styles.toast, { top: insets.top + HEADER_HEIGHT }, animation]}>
      <Notice message={message} tone={tone} style={styles.notice} />
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const { formatError } = useLocale();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const controls = useMemo(() => {
    const showToast = (message, tone = 'positive') => setToast({ message, tone });
    const showError = (error) => showToast(formatError(error), 'error');

    /** Shows a mutation's error, or `successMessage`. Resolves to whether it succeeded. */
    async function showResult(mutationPromise, successMessage) {
      const { error } = await mutationPromise;
      if (error) showError(error);
      else if (successMessage) showToast(successMessage);
      return !error;
    }

    return { showToast, showError, showResult };
  }, [formatError]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast() {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  notice: { minHeight: 48, boxShadow: shadows.floating },
});
