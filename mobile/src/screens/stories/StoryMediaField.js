import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMediaField } from '../../components/media/useMediaField';
import { VideoPreview } from '../../components/media/VideoPreview';
import {
  AppText,
  Card,
  EmptyState,
  FieldError,
  Icon,
  IconButton,
  MediaImage,
  Row,
  Touchable,
} from '../../components/ui';
import { MAX_VIDEO_SECONDS } from '../../lib/mediaLimits';
import { artColors, createThemedStyles, radii, spacing } from '../../theme';

// Leaves the first Ronda choice in view below the preview.
const PREVIEW_HEIGHT_FRACTION = 0.42;

function SourceButton({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.source} onPress={onPress}>
      <Icon name={icon} size={26} color="primary" />
      <AppText variant="label" color="primary" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

function MediaSources({ onSelect }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        isCompact
        title={t('stories.prompt')}
        message={t('stories.mediaHint', { seconds: MAX_VIDEO_SECONDS })}
      />
      <Row align="stretch">
        <SourceButton
          icon="camera-outline"
          label={t('media.capture.photo')}
          onPress={() => onSelect('camera', ['photo'])}
        />
        <SourceButton
          icon="videocam-outline"
          label={t('media.capture.video')}
          onPress={() => onSelect('camera', ['video'])}
        />
        <SourceButton
          icon="images-outline"
          label={t('media.chooseFromLibrary')}
          onPress={() => onSelect('library')}
        />
      </Row>
    </Card>
  );
}

function PhotoPreview({ uri }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <MediaImage url={uri} blurRadius={30} style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <MediaImage
        url={uri}
        label={t('stories.preview')}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

/** @param {{field: ReturnType<typeof useMediaField>}} props */
function PreviewFrame({ field: { attachment, isPreparing, isSubmitting, showMediaSources } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const frameStyle = [styles.frame, { height: windowHeight * PREVIEW_HEIGHT_FRACTION }];

  if (isPreparing) {
    return (
      <View style={frameStyle}>
        <ActivityIndicator
          aria-label={t('media.preparing')}
          color={artColors.paper}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  const Preview = attachment.type === 'video' ? VideoPreview : PhotoPreview;
  return (
    <View style={frameStyle}>
      <Preview uri={attachment.uri} />
      <IconButton
        variant="floating"
        icon="swap-horizontal"
        label={t('stories.changeMedia')}
        disabled={isSubmitting}
        onPress={() => showMediaSources({ title: t('stories.changeMedia') })}
      />
    </View>
  );
}

/** Offers the camera and the library, then previews the form's `attachment`. */
export function StoryMediaField({ control }) {
  const { t } = useTranslation();
  const field = useMediaField({
    control,
    name: 'attachment',
    requiredMessage: t('stories.mediaRequired'),
    mediaTypes: ['photo', 'video'],
  });
  return (
    <>
      {field.attachment || field.isPreparing ? (
        <PreviewFrame field={field} />
      ) : (
        <MediaSources onSelect={field.pickMedia} />
      )}
      <FieldError message={field.errorMessage} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  source: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  frame: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: artColors.ink,
  },
  backdrop: { opacity: 0.5 },
}));
