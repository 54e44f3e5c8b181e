import { useTranslation } from 'react-i18next';

import { FormTextField } from '../ui';

// Catches typing mistakes only. The server decides whether an address is valid.
const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      validate={(email) => EMAIL_PATTERN.test(email.trim()) || t('auth.invalidEmail')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
