import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDraft } from './useDraft';
import { useLocale } from '../i18n/LocaleProvider';

/**
 * The state of a form that sends a request. Pass the result to `FormScreen`.
 *
 * @param {object} options
 * @param {object} options.defaultValues
 * @param {(values: object) => Promise<unknown>} options.onSubmit Rejects with an `ApiError`.
 * @param {string[]} [options.inlineErrorFields] Fields that show the server's errors themselves.
 * @param {string} [options.draftKey] Keeps the values across a restart. Never for passwords.
 * @param {object} [options.draftOverrides] Values that a restored draft must not replace.
 */
export function useApiForm({
  defaultValues,
  onSubmit,
  inlineErrorFields = [],
  draftKey,
  draftOverrides,
}) {
  const { formatError } = useLocale();
  const form = useForm({ defaultValues });
  const [submitError, setSubmitError] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  // State would update too late for the second tap of a double tap.
  const isLockedRef = useRef(false);
  useDraft(form, draftKey, { overrides: draftOverrides, isSaved });

  async function sendValues(values) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setSubmitError(null);
    try {
      await onSubmit(values);
      setIsSaved(true);
    } catch (error) {
      isLockedRef.current = false;
      if (!error.fields) console.error('Form submission failed', error);
      const field = error.fields?.find((name) => inlineErrorFields.includes(name));
      if (field) form.setError(field, { message: formatError(error) }, { shouldFocus: true });
      else setSubmitError(error);
    }
  }

  return {
    control: form.control,
    getValues: form.getValues,
    setValue: form.setValue,
    resetField: form.resetField,
    setFocus: form.setFocus,
    isDirty: form.formState.isDirty,
    isSubmitting: form.formState.isSubmitting,
    hasFieldErrors: Object.keys(form.formState.errors).length > 0,
    isSaved,
    submitError,
    submitForm: () => form.handleSubmit(sendValues)(),
  };
}
