import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StoryMenuButton } from './StoryMenuButton';
import { AppText, Avatar, Column, IconButton, Row, Touchable } from '../../components/ui';
import { useOpenProfile } from '../../components/users/useOpenProfile';
import { useLocale } from '../../i18n/LocaleProvider';
import { artColors, MIN_TOUCH_SIZE, spacing } from '../../theme';

function describeAudience(t, { audience, ronda }) {
  if (audience === 'followers') return t('audiences.followers.name');
  // A story that was removed from its Ronda is visible to its author alone.
  return ronda?.name ?? t('audiences.private.name');
}

/** @param {{story: import('../../api/stories').Story, isAuthor: boolean}} props */
export function StoryHeader({ story, isAuthor }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useLocale();
  const navigation = useNavigation();
  const openProfile = useOpenProfile();
  return (
    <Row gap="none" style={styles.header}>
      <Touchable style={styles.author} onPress={() => openProfile(story.author.id)}>
        <Avatar user={story.author} size={36} />
        <Column gap="none" flex={1}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.text}>
            {isAuthor ? t('stories.own') : story.author.displayName}
          </AppText>
          <AppText variant="caption" numberOfLines={2} style={styles.text}>
            {describeAudience(t, story)} · {formatRelativeTime(story.createdAt)}
          </AppText>
        </Column>
      </Touchable>
      {!isAuthor && <StoryMenuButton story={story} />}
      <IconButton
        variant="plain"
        icon="close"
        color={artColors.paper}
        label={t('common.close')}
        onPress={navigation.goBack}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -spacing.sm },
  author: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { color: artColors.paper },
});
