import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText, Icon, MediaImage, Touchable } from '../ui';

/**
 * @param {object} props
 * @param {import('../../api/posts').Post} props.post
 * @param {boolean} props.isPreview True in a list, where the whole post is one control.
 */
export function PostPhoto({ post: { photoUrl, author }, isPreview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);

  const photo = (
    <View style={[styles.frame, isPreview && styles.previewFrame]}>
      <Icon name="image-outline" size={32} color="onSurfaceSubtle" />
      {hasFailed && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('media.loadFailed')}
        </AppText>
      )}
      <MediaImage
        url={photoUrl}
        isThumbnail={isPreview}
        label={t('media.photoBy', { name: author.displayName })}
        onLoad={() => setHasFailed(false)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
  if (isPreview) return photo;

  return (
    <Touchable
      aria-label={t('media.viewPhoto')}
      onPress={() => navigation.navigate('Photo', { url: photoUrl })}
    >
      {photo}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  previewFrame: { aspectRatio: 4 / 3 },
}));
