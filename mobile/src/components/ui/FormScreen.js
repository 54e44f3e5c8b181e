import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionSheet } from './ActionSheet';
import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Screen, ScreenFooter } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { useLocale } from '../../i18n/LocaleProvider';

export function useDiscardConfirmation(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useActionSheet();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    confirmAction({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}

/**
 * @param {object} props
 * @param {ReturnType<import('../../hooks/useApiForm').useApiForm>} props.form
 * @param {boolean} [props.closesOnSave] False for a form that leads on to another screen.
 * @param {React.ReactNode} [props.footer] Stays in view above the submit button.
 */
export function FormScreen({
  title,
  form,
  submitLabel,
  submitVariant,
  confirmsDiscard = true,
  closesOnSave = true,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const { formatError } = useLocale();
  const navigation = useNavigation();
  const { hasFieldErrors, isDirty, isSaved, isSubmitting, submitError, submitForm } = form;
  useDiscardConfirmation(confirmsDiscard && isDirty && !isSaved);

  useEffect(() => {
    if (isSaved && closesOnSave) navigation.goBack();
  }, [isSaved, closesOnSave, navigation]);

  const canRetry = submitError && (submitError.status === null || submitError.status >= 500);
  return (
    <Screen>
      <ScreenHeader title={title} hasCloseButton />
      <ScrollContent>{children}</ScrollContent>
      <ScreenFooter>
        {footer}
        {submitError && <Notice tone="error" message={formatError(submitError)} />}
        {/* The field at fault can be scrolled out of view. */}
        {hasFieldErrors && (
          <AppText variant="caption" color="error" align="center">
            {t('form.hasErrors')}
          </AppText>
        )}
        <Button
          label={canRetry ? t('common.retry') : submitLabel}
          variant={submitVariant}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
