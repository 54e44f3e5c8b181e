import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { StoryGestures } from './StoryGestures';
import { StoryOverlay } from './StoryOverlay';
import { StorySlide } from './StorySlide';
import { useStorySequence } from './useStorySequence';
import { IconButton, useIsSheetOpen } from '../../components/ui';
import { useIsInForeground } from '../../hooks/useForeground';
import { artColors } from '../../theme';

/** @param {{groups: import('../../lib/stories').StoryGroup[], initialStoryId: string}} props */
export function StoryPlayer({ groups, initialStoryId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isSheetOpen = useIsSheetOpen();
  const [isHeld, setIsHeld] = useState(false);
  const [isPausedByButton, setIsPausedByButton] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const [dragOffset] = useState(() => new Animated.Value(0));
  const sequence = useStorySequence(groups, initialStoryId);
  const { story, nextStory, groupStories, rewindCount } = sequence;
  const isPaused = isHeld || isPausedByButton || isSheetOpen || !isFocused || !isInForeground;

  const hasEnded = story === undefined;
  useEffect(() => {
    if (hasEnded && isFocused) navigation.goBack();
  }, [hasEnded, isFocused, navigation]);

  function renderControls(progress) {
    return (
      <>
        <StoryGestures
          sequence={sequence}
          dragOffset={dragOffset}
          onHoldChange={setIsHeld}
          onDismiss={navigation.goBack}
        />
        <StoryOverlay
          story={story}
          groupStories={groupStories}
          progress={progress}
          isHidden={isHeld}
        >
          {story.mediaType === 'video' && (
            <IconButton
              variant="plain"
              color={artColors.paper}
              icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
              label={isMuted ? t('stories.unmute') : t('stories.mute')}
              onPress={() => setIsMuted(!isMuted)}
            />
          )}
          <IconButton
            variant="plain"
            color={artColors.paper}
            icon={isPausedByButton ? 'play' : 'pause'}
            label={isPausedByButton ? t('stories.play') : t('stories.pause')}
            onPress={() => setIsPausedByButton(!isPausedByButton)}
          />
        </StoryOverlay>
      </>
    );
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateY: dragOffset }] }]}>
        {/* Mounting the next story preloads it. A new rewindCount restarts both. */}
        {[story, nextStory].filter(Boolean).map((slideStory) => (
          <StorySlide
            key={`${slideStory.id}-${rewindCount}`}
            story={slideStory}
            isActive={slideStory === story}
            isPaused={isPaused}
            isMuted={isMuted}
            renderControls={renderControls}
            onEnd={sequence.showNextStory}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: artColors.ink },
});
