import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CommentMenuButton } from './CommentMenuButton';
import { AppText, Avatar, Column, RelativeTime, Row, Tag, Touchable } from '../../components/ui';
import { useOpenProfile } from '../../components/users/useOpenProfile';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

const AVATAR_SIZE = 30;

/** @param {{comment: import('../../api/schema').CommentResponse, postAuthorId: string}} props */
export function CommentRow({ comment, postAuthorId }) {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  return (
    <Column gap="none" style={styles.comment}>
      <Row gap="none">
        <Touchable onPress={() => openProfile(comment.author.id)} style={styles.author}>
          <Avatar user={comment.author} size={AVATAR_SIZE} />
          <AppText variant="label">
            {comment.author.displayName}
            <AppText variant="caption" color="onSurfaceSubtle">
              {' · '}
              <RelativeTime time={comment.createdAt} />
            </AppText>
          </AppText>
        </Touchable>
        <CommentMenuButton comment={comment} postAuthorId={postAuthorId} />
      </Row>
      <Column gap="xs" style={styles.body}>
        <AppText selectable>{comment.text}</AppText>
        {comment.hidden && (
          <Row>
            <Tag tone="warning" icon="eye-off-outline" label={t('common.hiddenByModerator')} />
          </Row>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  comment: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  author: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  body: { marginTop: -spacing.sm, marginLeft: AVATAR_SIZE + spacing.sm },
});
