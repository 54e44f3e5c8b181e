import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { ReactionButtons } from '../reactions/ReactionButtons';
import { AppText, Icon, Row, Touchable } from '../ui';

/** @param {{post: import('../../api/posts').Post, onPressComments: () => void}} props */
export function PostFooter({ post, onPressComments }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  return (
    <Row wrap gap="none" style={styles.footer}>
      <ReactionButtons post={post} />
      <Touchable
        aria-label={t('comments.count', { count: post.commentCount })}
        onPress={onPressComments}
        style={styles.commentsButton}
      >
        <Icon name="chatbubble-outline" color="onSurfaceVariant" />
        {post.commentCount > 0 && (
          <AppText variant="label" color="onSurfaceVariant">
            {formatNumber(post.commentCount)}
          </AppText>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than what they draw.
  footer: { columnGap: 6, marginVertical: -spacing.xs },
  commentsButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
  },
});
