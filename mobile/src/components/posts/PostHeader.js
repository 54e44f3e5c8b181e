import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/LocaleProvider';
import { AppText, Avatar, Column, Row } from '../ui';

function describePost(t, post) {
  if (post.type === 'review') return t('posts.reviewed');
  return post.audience === 'private' ? t('audiences.private.name') : t('posts.checkedIn');
}

/** `children` is the post's menu. @param {{post: import('../../api/posts').Post}} props */
export function PostHeader({ post, children }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useLocale();
  return (
    <Row>
      <Row gap="md" flex={1}>
        <Avatar user={post.author} />
        <Column gap="none" flex={1}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {post.author.displayName}
          </AppText>
          <AppText variant="caption" color="onSurfaceSubtle">
            {describePost(t, post)} · {formatRelativeTime(post.consumedAt ?? post.createdAt)}
          </AppText>
        </Column>
      </Row>
      {children}
    </Row>
  );
}
