import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { StoryMedia } from './StoryMedia';
import { useStoryTimer } from './useStoryTimer';
import { useRecordStoryViewMutation } from '../../api/stories';
import { AppText, Button, Column } from '../../components/ui';
import { addOpacity, artColors, radii, spacing } from '../../theme';

const PHOTO_DURATION_SECONDS = 6;

/**
 * One story and its timer. An inactive slide is invisible, and only loads its media.
 *
 * @param {object} props
 * @param {import('../../api/stories').Story} props.story
 * @param {(progress: import('react-native').Animated.Value) => React.ReactNode} props.renderControls
 */
export function StorySlide({ story, isActive, isPaused, isMuted, renderControls, onEnd }) {
  const { t } = useTranslation();
  const [mediaStatus, setMediaStatus] = useState('loading');
  const [retryCount, setRetryCount] = useState(0);
  const [recordView] = useRecordStoryViewMutation();
  const isDisplayed = isActive && mediaStatus === 'ready';
  const progress = useStoryTimer({
    durationMs: (story.durationSec ?? PHOTO_DURATION_SECONDS) * 1000,
    isRunning: isDisplayed && !isPaused,
    // A video reports its own end.
    onEnd: story.mediaType === 'photo' ? onEnd : undefined,
  });

  useEffect(() => {
    if (isDisplayed && !story.isSeen) recordView(story.id);
  }, [isDisplayed, recordView, story.id, story.isSeen]);

  function reloadMedia() {
    setMediaStatus('loading');
    setRetryCount(retryCount + 1);
  }

  return (
    <View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}>
      <StoryMedia
        key={retryCount}
        story={story}
        isPaused={isPaused || !isActive}
        isMuted={isMuted}
        onStatusChange={setMediaStatus}
        onEnd={isActive ? onEnd : undefined}
      />
      {isActive && renderControls(progress)}
      <View style={[StyleSheet.absoluteFill, styles.status]}>
        {mediaStatus === 'loading' && (
          <ActivityIndicator
            size="large"
            aria-label={t('common.loading')}
            color={artColors.paper}
          />
        )}
        {mediaStatus === 'error' && (
          <Column style={styles.error}>
            <AppText role="alert" variant="rowTitle" align="center" style={styles.errorText}>
              {t('stories.loadFailed')}
            </AppText>
            <Button variant="inverse" label={t('common.retry')} onPress={reloadMedia} />
          </Column>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inactive: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
  status: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  error: {
    margin: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: addOpacity(artColors.ink, 0.85),
  },
  errorText: { color: artColors.paper },
});
