import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../api/inputLimits.json';
import { FormTextField, IconButton } from '../ui';

export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const limits = isNew ? inputLimits.SignupRequest.password : inputLimits.LoginRequest.password;
  return (
    <FormTextField
      name="password"
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', { count: limits.minLength }) : undefined}
      limits={limits}
      isTrimmed={false}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="onSurfaceVariant"
          label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
