import { useTranslation } from 'react-i18next';

import inputLimits from '../../api/inputLimits.json';
import { FormTextField } from '../../components/ui';

const CODE_LENGTH = inputLimits.PasswordResetRequest.code.maxLength;
// A pasted code can contain spaces, which the server ignores.
const CODE_PATTERN = new RegExp(`^\\s*(\\d\\s*){${CODE_LENGTH}}$`);

export function ResetCodeField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="code"
      label={t('passwords.code')}
      hint={t('passwords.codeHint', { length: CODE_LENGTH })}
      validate={(code) =>
        CODE_PATTERN.test(code) || t('passwords.malformedCode', { length: CODE_LENGTH })
      }
      inputMode="numeric"
      autoComplete="one-time-code"
      enterKeyHint="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
