import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getAttachmentUrl } from '../../api/media';
import { addOpacity, createThemedStyles, radii, spacing } from '../../theme';
import { AppText, Column, MediaImage, ProgressBar, Touchable } from '../ui';

export const AVATAR_PREVIEW_SIZE = 104;

function UploadProgress({ fraction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('media.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="xs"
      style={[StyleSheet.absoluteFill, styles.progress]}
    >
      <AppText variant="label" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {t('media.uploadProgress', { percent })}
      </AppText>
      <ProgressBar fraction={fraction} />
    </Column>
  );
}

/**
 * Shows the photo that `PhotoButton` set, or `placeholder` without one.
 *
 * @param {object} props
 * @param {ReturnType<import('../../hooks/useMediaUpload').useMediaUpload>} props.upload
 * @param {'inline' | 'avatar'} [props.variant] "inline" is for the `trailing` of a text field.
 */
export function PhotoPreview({ control, upload, variant = 'inline', placeholder = null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const url = getAttachmentUrl(useWatch({ control, name: 'photo' }));
  if (!url) return placeholder;

  function openPhoto() {
    Keyboard.dismiss();
    navigation.navigate('Photo', { url });
  }

  return (
    <View style={[styles.frame, styles[variant]]}>
      <Touchable aria-label={t('media.viewPhoto')} onPress={openPhoto} style={styles.fill}>
        <MediaImage isThumbnail url={url} style={styles.fill} />
      </Touchable>
      {upload.progress !== null && <UploadProgress fraction={upload.progress} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  inline: {
    width: 72,
    height: 72,
    alignSelf: 'flex-start',
    margin: 14,
    marginLeft: 0,
    marginBottom: spacing.xs,
    borderRadius: radii.control,
  },
  avatar: { width: AVATAR_PREVIEW_SIZE, height: AVATAR_PREVIEW_SIZE, borderRadius: radii.full },
  fill: { flex: 1 },
  progress: {
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: addOpacity(colors.surface, 0.8),
  },
}));
