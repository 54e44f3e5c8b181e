import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Layout';
import { TextField } from './TextField';
import { countCharacters } from '../../lib/text';

/**
 * A `TextField` bound to a form. A multiline one shows a character counter, after `footer`.
 *
 * @param {object} props
 * @param {{minLength?: number, maxLength?: number}} [props.limits] From api/inputLimits.json.
 * @param {boolean} [props.isTrimmed] Whether the limits ignore surrounding spaces.
 * @param {(text: string) => true | string} [props.validate] Returns an error message or true.
 */
export function FormTextField({
  control,
  name,
  limits = {},
  isTrimmed = true,
  validate,
  footer,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { minLength = 0, maxLength = Infinity } = limits;
  const measureText = (text) => countCharacters(isTrimmed ? text.trim() : text);

  function validateText(text) {
    const length = measureText(text);
    if (length === 0 && minLength > 0) return t('form.required');
    if (length < minLength) return t('form.tooShort', { count: minLength });
    if (length > maxLength) return t('form.tooLong', { count: maxLength });
    return validate?.(text) ?? true;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });
  const length = measureText(value);

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      footer={
        fieldProps.multiline && (
          <Row wrap>
            {footer}
            <AppText
              variant="caption"
              color={length > maxLength ? 'error' : 'onSurfaceSubtle'}
              style={styles.counter}
            >
              {t('form.counter', { length, maxLength })}
            </AppText>
          </Row>
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  counter: { marginLeft: 'auto' },
});
