import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { Row } from '../../components/ui';
import { addOpacity, artColors, radii } from '../../theme';

/** One bar per story. `progress` is the animated fraction of the bar at `currentIndex`. */
export function StoryProgress({ storyCount, currentIndex, progress }) {
  const { t } = useTranslation();
  const label = t('stories.position', { position: currentIndex + 1, total: storyCount });
  return (
    <Row accessible role="progressbar" aria-label={label} gap="xs">
      {Array.from({ length: storyCount }, (_, index) => (
        <View key={index} style={styles.track}>
          {index < currentIndex && <View style={styles.fill} />}
          {index === currentIndex && (
            <Animated.View style={[styles.fill, { transform: [{ scaleX: progress }] }]} />
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 3,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: addOpacity(artColors.paper, 0.35),
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: artColors.paper },
});
