import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VideoPreview } from '../../components/media/VideoPreview';
import { MediaImage, Touchable } from '../../components/ui';
import { artColors, radii, spacing } from '../../theme';

/** Shows a photo or video uncropped, because the reported detail can be at its edge. */
export function TargetMedia({ target: { mediaUrl, mediaType } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (mediaType === 'video') {
    return (
      <View style={styles.frame}>
        <VideoPreview uri={mediaUrl} startsPaused />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('media.viewPhoto')}
      onPress={() => navigation.navigate('Photo', { url: mediaUrl })}
      style={styles.frame}
    >
      <MediaImage url={mediaUrl} contentFit="contain" style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'flex-end',
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: artColors.ink,
  },
});
