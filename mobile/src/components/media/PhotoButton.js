import { useTranslation } from 'react-i18next';

import { Chip, FieldError } from '../ui';
import { useMediaField } from './useMediaField';

/**
 * Adds, replaces or removes a form's `photo`, an `Attachment` or null. Also takes the options of
 * `useMediaPicker`.
 *
 * @param {{upload: ReturnType<import('../../hooks/useMediaUpload').useMediaUpload>}} props
 */
export function PhotoButton({ control, upload, ...pickerOptions }) {
  const { t } = useTranslation();
  const field = useMediaField({ control, name: 'photo', ...pickerOptions });

  function showOptions() {
    const removeAction = {
      label: t('media.removePhoto'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: field.removeAttachment,
    };
    field.showMediaSources(
      field.attachment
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

  const idleLabels = field.attachment
    ? { label: t('media.change'), 'aria-label': t('media.changePhoto') }
    : { label: t('media.addPhoto') };
  return (
    <>
      <Chip
        role="button"
        icon="camera-outline"
        {...(field.isPreparing ? { label: t('media.preparing') } : idleLabels)}
        disabled={field.isSubmitting || field.isPreparing}
        onPress={showOptions}
      />
      <FieldError message={field.errorMessage} />
    </>
  );
}
