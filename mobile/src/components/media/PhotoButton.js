import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, FieldError } from '../ui';
import { useMediaPicker } from './useMediaPicker';

/**
 * Adds, replaces or removes a form's `photo`, an `Attachment` or null. Also takes the options of
 * `useMediaPicker`.
 *
 * @param {{upload: ReturnType<import('../../hooks/useMediaUpload').useMediaUpload>}} props
 */
export function PhotoButton({ control, upload, ...pickerOptions }) {
  const { t } = useTranslation();
  const { showMediaSources, isPreparing } = useMediaPicker({
    ...pickerOptions,
    onPicked: (photo) => field.onChange(photo),
  });
  const { field, fieldState, formState } = useController({
    control,
    name: 'photo',
    // Submitting while the photo is being resized would post without it.
    rules: { validate: () => !isPreparing || t('media.notReady') },
  });

  function showOptions() {
    const removeAction = {
      label: t('media.removePhoto'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => field.onChange(null),
    };
    showMediaSources(
      field.value
        ? { title: t('media.changePhoto'), extraActions: [removeAction] }
        : { title: t('media.addPhoto') },
    );
  }

  if (upload.progress !== null) {
    return (
      <Chip
        role="button"
        icon="close"
        label={t('media.cancelUpload')}
        onPress={upload.cancelUpload}
      />
    );
  }

  const idleLabels = field.value
    ? { label: t('media.change'), 'aria-label': t('media.changePhoto') }
    : { label: t('media.addPhoto') };
  return (
    <>
      <Chip
        role="button"
        icon="camera-outline"
        {...(isPreparing ? { label: t('media.preparing') } : idleLabels)}
        disabled={formState.isSubmitting || isPreparing}
        onPress={showOptions}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
