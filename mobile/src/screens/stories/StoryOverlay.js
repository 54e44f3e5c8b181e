import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeleteStoryButton } from './DeleteStoryButton';
import { StoryHeader } from './StoryHeader';
import { StoryProgress } from './StoryProgress';
import { StoryViewersButton } from './StoryViewersButton';
import { AppText, Column, Row, Tag } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { addOpacity, artColors, spacing } from '../../theme';

// Keeps the text readable over a white photo.
const SCRIM_OPACITIES = [0.76, 0.67, 0.5, 0.27, 0.08, 0];
const TOP_SCRIM = SCRIM_OPACITIES.map((opacity) => addOpacity(artColors.ink, opacity));
const BOTTOM_SCRIM = [...TOP_SCRIM].reverse();
const SCRIM_FADE_HEIGHT = 110;

/** Everything that is drawn over a story. `children` are the playback buttons. */
export function StoryOverlay({ story, groupStories, progress, isHidden, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isAuthor = useCurrentUser()?.id === story.author.id;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, isHidden && styles.hidden]}>
      <View style={[styles.panel, styles.top, { paddingTop: insets.top + spacing.md }]}>
        <LinearGradient colors={TOP_SCRIM} style={[StyleSheet.absoluteFill, styles.inert]} />
        <StoryProgress
          storyCount={groupStories.length}
          currentIndex={groupStories.indexOf(story)}
          progress={progress}
        />
        <StoryHeader story={story} isAuthor={isAuthor} />
      </View>
      <View style={[styles.panel, styles.bottom, { paddingBottom: insets.bottom + spacing.md }]}>
        <LinearGradient colors={BOTTOM_SCRIM} style={[StyleSheet.absoluteFill, styles.inert]} />
        <Column gap="sm" align="flex-start" style={styles.inert}>
          {story.hidden && (
            <Tag tone="warning" icon="eye-off-outline" label={t('common.hiddenByModerator')} />
          )}
          {story.caption !== '' && (
            <AppText variant="heading" numberOfLines={10} style={styles.caption}>
              {story.caption}
            </AppText>
          )}
        </Column>
        <Row gap="none" justify="flex-end" style={styles.buttons}>
          {isAuthor && <StoryViewersButton story={story} />}
          {children}
          {isAuthor && <DeleteStoryButton storyId={story.id} />}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
  inert: { pointerEvents: 'none' },
  panel: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  top: { paddingBottom: SCRIM_FADE_HEIGHT },
  bottom: { paddingTop: SCRIM_FADE_HEIGHT },
  caption: { maxWidth: '100%', color: artColors.paper },
  buttons: { marginRight: -spacing.sm },
});
