import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { FieldError } from './TextField';
import { Touchable } from './Touchable';
import { createThemedStyles, fontFamilies, radii, spacing, useTheme } from '../../theme';

/**
 * The platform's picker, bound to a form. On iOS it is a tall wheel, so a row expands it.
 * `requiredMessage` is the error for an option whose value is empty.
 * @param {{control: object, name: string, label: string, options: {value: string, label: string}[], requiredMessage?: string}} props
 */
export function PickerField({ control, name, label, options, requiredMessage }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: requiredMessage },
  });
  const isWheel = Platform.OS === 'ios';
  const [isExpanded, setIsExpanded] = useState(!isWheel);

  function toggleWheel() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  const selectedLabel = options.find(({ value }) => value === field.value).label;
  return (
    <Column gap="xs">
      <AppText aria-hidden variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
      <View style={[styles.box, fieldState.invalid && styles.invalidBox]}>
        {isWheel && (
          <Touchable
            aria-label={`${label}, ${selectedLabel}`}
            aria-expanded={isExpanded}
            onPress={toggleWheel}
            style={styles.row}
          >
            <AppText>{selectedLabel}</AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceSubtle" />
          </Touchable>
        )}
        {isExpanded && (
          <Picker
            aria-label={label}
            prompt={label}
            selectedValue={field.value}
            onValueChange={(value) => field.onChange(value)}
            dropdownIconColor={colors.onSurfaceSubtle}
            itemStyle={styles.text}
            style={!isWheel && [styles.text, styles.dropdown]}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
        )}
      </View>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingHorizontal: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.error },
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  text: { fontFamily: fontFamilies.regular, fontSize: 16, color: colors.onSurface },
  dropdown: { minHeight: 46, borderWidth: 0, backgroundColor: colors.surface },
}));
