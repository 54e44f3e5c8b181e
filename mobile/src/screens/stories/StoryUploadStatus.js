import { useTranslation } from 'react-i18next';

import { AppText, Column, ProgressBar, Row, TextButton } from '../../components/ui';

/** @param {{upload: ReturnType<import('../../hooks/useMediaUpload').useMediaUpload>}} props */
export function StoryUploadStatus({ upload: { progress, cancelUpload } }) {
  const { t } = useTranslation();
  if (progress === null) return null;
  const label = t('stories.uploading', { percent: Math.round(progress * 100) });
  return (
    <Row gap="lg">
      <Column accessible role="progressbar" aria-label={label} gap="xs" flex={1}>
        <AppText variant="label">{label}</AppText>
        <ProgressBar fraction={progress} />
      </Column>
      <TextButton
        label={t('common.cancel')}
        aria-label={t('media.cancelUpload')}
        onPress={cancelUpload}
      />
    </Row>
  );
}
