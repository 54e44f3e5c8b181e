import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMediaPicker } from '../../components/media/useMediaPicker';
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

const PREVIEW_HEIGHT_FRACTION = 0.48;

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

/** Offers the camera and the library, then previews the form's `attachment`. */
export function StoryMediaField({ control, isLocked }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const {
    field: { value: attachment, onChange },
    fieldState,
  } = useController({
    control,
    name: 'attachment',
    rules: { required: t('stories.mediaRequired') },
  });
  const { pickMedia, showMediaSources, isPreparing } = useMediaPicker({
    mediaTypes: ['photo', 'video'],
    onPicked: onChange,
  });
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
  if (!attachment) {
    return (
      <>
        <MediaSources onSelect={pickMedia} />
        <FieldError message={fieldState.error?.message} />
      </>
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
        disabled={isLocked}
        onPress={() => showMediaSources({ title: t('stories.changeMedia') })}
      />
    </View>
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
