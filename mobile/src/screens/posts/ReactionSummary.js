import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '../../api/pagedQuery';
import { useListReactionsInfiniteQuery } from '../../api/reactions';
import { AppText, Icon, Touchable } from '../../components/ui';
import { AvatarStack } from '../../components/users/AvatarStack';
import { countReactions } from '../../lib/reactions';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';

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
      {users.length > 0 && <AvatarStack users={users} />}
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
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  text: { flex: 1 },
}));
