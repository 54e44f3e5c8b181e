import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText, Avatar, Column, RelativeTime, Row, Touchable } from '../ui';
import { useOpenProfile } from '../users/useOpenProfile';

function describePost(t, post) {
  if (post.type === 'review') return t('posts.reviewed');
  if (post.rondas.length > 0) return post.rondas.map((ronda) => ronda.name).join(', ');
  return post.audience === 'private' ? t('audiences.private.name') : t('posts.checkedIn');
}

/** `children` is the post's menu. @param {{post: import('../../api/posts').Post}} props */
export function PostHeader({ post, children }) {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  return (
    <Row>
      <Touchable onPress={() => openProfile(post.author.id)} style={styles.author}>
        <Avatar user={post.author} />
        <Column gap="none" flex={1}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {post.author.displayName}
          </AppText>
          <AppText variant="caption" color="onSurfaceSubtle">
            {describePost(t, post)} · <RelativeTime time={post.consumedAt ?? post.createdAt} />
          </AppText>
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  author: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
