import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPagedItems } from '../../api/pagedQuery';
import { useListReactionsInfiniteQuery } from '../../api/reactions';
import { AppText, Avatar, Icon, Row, Touchable } from '../../components/ui';
import { countReactions } from '../../lib/reactions';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

const AVATAR_COUNT = 3;

/** Leads to the list of who reacted. @param {{post: import('../../api/posts').Post}} props */
export function ReactionSummary({ post }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const reactionCount = countReactions(post);
  const { currentData } = useListReactionsInfiniteQuery(post.id, { skip: reactionCount === 0 });
  if (reactionCount === 0) return null;

  const users = getPagedItems(currentData).map(({ user }) => user);
  return (
    <Touchable
      onPress={() => navigation.navigate('PostReactions', { postId: post.id })}
      style={styles.summary}
    >
      <Row gap="none">
        {users.slice(0, AVATAR_COUNT).map((user) => (
          <View key={user.id} style={styles.avatar}>
            <Avatar user={user} size={24} />
          </View>
        ))}
      </Row>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {users.length > 0
          ? t('reactions.summary', { name: users[0].displayName, count: reactionCount - 1 })
          : t('reactions.seeAll')}
      </AppText>
      <Icon name="chevron-forward" size={18} color="onSurfaceSubtle" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  avatar: {
    marginRight: -7,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
