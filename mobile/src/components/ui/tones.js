/** The palette roles of the tinted surfaces: `Tag`, `Notice` and toasts. */
export const TONES = {
  positive: { background: 'primaryContainer', foreground: 'primary' },
  warning: { background: 'secondaryContainer', foreground: 'secondary' },
  error: { background: 'errorContainer', foreground: 'error' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
};
