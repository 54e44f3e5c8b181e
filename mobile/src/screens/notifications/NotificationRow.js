import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NOTIFICATION_ICONS } from './notificationIcons';
import { PackTile } from '../../components/catalog/Pack';
import { AppText, Avatar, Column, Icon, RelativeTime, Row, Touchable } from '../../components/ui';
import { useOpenProfile } from '../../components/users/useOpenProfile';
import { REACTION_EMOJIS } from '../../lib/reactions';
import { createThemedStyles, fontFamilies, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

function ActorAvatar({ notification: { actor, type, reactionKind } }) {
  const styles = useStyles();
  const openProfile = useOpenProfile();
  return (
    <Touchable aria-label={actor.displayName} onPress={() => openProfile(actor.id)}>
      <Avatar user={actor} size={MIN_TOUCH_SIZE} />
      <View aria-hidden style={styles.typeBadge}>
        {reactionKind ? (
          <AppText variant="tag" allowFontScaling={false}>
            {REACTION_EMOJIS[reactionKind]}
          </AppText>
        ) : (
          <Icon name={NOTIFICATION_ICONS[type]} size={12} color="primary" />
        )}
      </View>
    </Touchable>
  );
}

/** @param {{notification: import('../../api/notifications').Notification, isNew: boolean}} props */
export function NotificationRow({ notification, isNew }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openProfile = useOpenProfile();
  const { type, actor, post, commentText, rondaName, createdAt } = notification;

  function openSubject() {
    if (post) navigation.navigate('PostDetail', { postId: post.id });
    else openProfile(actor.id);
  }

  return (
    <Row gap="md">
      <ActorAvatar notification={notification} />
      <Touchable onPress={openSubject} style={styles.subject}>
        <Column gap="none" flex={1}>
          <AppText>
            <AppText style={styles.actorName}>{actor.displayName}</AppText>{' '}
            {t(`notifications.actions.${type}`, { context: post?.type, rondaName })}
          </AppText>
          {commentText && (
            <AppText color="onSurfaceVariant" numberOfLines={2}>
              {commentText}
            </AppText>
          )}
          <Row gap="xs">
            {isNew && <View style={styles.unreadDot} />}
            <AppText variant="caption" color={isNew ? 'primary' : 'onSurfaceSubtle'}>
              {isNew && `${t('notifications.unread')} · `}
              <RelativeTime time={createdAt} />
            </AppText>
          </Row>
        </Column>
        {post && <PackTile variant={post.variant} height={MIN_TOUCH_SIZE} />}
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  subject: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 68,
    paddingVertical: spacing.md,
  },
  actorName: { fontFamily: fontFamilies.strong },
  typeBadge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.surface,
    backgroundColor: colors.primaryContainer,
  },
  unreadDot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.primary },
}));
