import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '../../components/ui';
import { artColors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

/** @param {{story: import('../../api/stories').Story}} props */
export function StoryViewersButton({ story }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.button}
      onPress={() => navigation.navigate('StoryViews', { storyId: story.id })}
    >
      <Icon name="eye-outline" size={22} color={artColors.paper} />
      <AppText variant="rowTitle" style={styles.label}>
        {t('stories.viewCount', { count: story.viewCount })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // Creates a background drawable, without which Android passes taps on to StoryGestures.
    borderRadius: radii.control,
  },
  label: { color: artColors.paper },
});
