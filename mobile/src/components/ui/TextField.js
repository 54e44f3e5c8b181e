import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from './AppText';
import { useScrollIntoView } from './FieldScrollView';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { createThemedStyles, fontFamilies, radii, spacing, useTheme } from '../../theme';

export function FieldError({ message, align }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="error" align={align}>
      {message}
    </AppText>
  );
}

/** Also takes the props of `TextInput`. `trailing` and `footer` render inside the border. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  errorMessage,
  trailing,
  footer,
  isFilled = false,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useScrollIntoView(isFocused);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      <View
        ref={boxRef}
        style={[
          styles.box,
          isFilled && styles.filled,
          inputProps.multiline && styles.multilineBox,
          isFocused && styles.focused,
          errorMessage && styles.invalid,
        ]}
      >
        <Row gap="none">
          {icon && <Icon name={icon} color="onSurfaceSubtle" style={styles.icon} />}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.onSurfaceSubtle}
            cursorColor={colors.primary}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
            {...inputProps}
          />
          {trailing}
        </Row>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      <FieldError message={errorMessage} />
      {hint && !errorMessage && (
        <AppText variant="caption" color="onSurfaceSubtle">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  multilineBox: { borderRadius: radii.card },
  filled: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.onSurface,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: 76,
    maxHeight: 180,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  footer: { paddingHorizontal: 14, paddingBottom: spacing.sm },
}));
