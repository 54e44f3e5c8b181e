import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMediaPicker } from './useMediaPicker';

/**
 * Binds `useMediaPicker`, whose options it also takes, to a form field that holds an `Attachment`.
 *
 * @param {{name: string, requiredMessage?: string}} options
 */
export function useMediaField({ control, name, requiredMessage, ...pickerOptions }) {
  const { t } = useTranslation();
  const picker = useMediaPicker({ ...pickerOptions, onPicked: (picked) => onChange(picked) });
  const { isPreparing } = picker;
  const {
    field: { value, onChange },
    fieldState: { error },
    formState: { isSubmitting },
  } = useController({
    control,
    name,
    rules: {
      validate: {
        // Submitting while a file is being converted would post the previous value.
        isReady: () => !isPreparing || t('media.notReady'),
        isPresent: (attachment) => Boolean(attachment) || requiredMessage,
      },
    },
  });

  const revalidateField = useEffectEvent(() => onChange(value));
  const hasStaleError = error?.type === 'isReady' && !isPreparing;
  useEffect(() => {
    if (hasStaleError) revalidateField();
  }, [hasStaleError]);

  return {
    ...picker,
    attachment: value,
    removeAttachment: () => onChange(null),
    errorMessage: error?.message,
    isSubmitting,
  };
}
