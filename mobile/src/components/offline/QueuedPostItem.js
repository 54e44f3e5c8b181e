import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getAttachmentUrl } from '../../api/media';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getQueuedPhoto } from '../../lib/queuedPosts';
import { useServices } from '../../services/ServicesContext';
import { selectSendingRevision } from '../../state/offlineQueue/queueSlice';
import { createThemedStyles } from '../../theme';
import { PostBody } from '../posts/PostBody';
import { AppText, Avatar, Card, Column, IconButton, Row, Tag, useActionSheet } from '../ui';
import { RefusalActions } from './RefusalActions';
import { useQueuedPostActions } from './useQueuedPostActions';

const PREVIEW_LINE_COUNT = 3;

function PendingMenuButton({ post }) {
  const { t } = useTranslation();
  const { showActions } = useActionSheet();
  const { editPost, confirmDiscard } = useQueuedPostActions(post);
  const editAction = { label: t('common.edit'), icon: 'create-outline', onPress: editPost };
  const discardAction = {
    label: t('form.discard'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: confirmDiscard,
  };
  // A pending check-in may already be on the server, which would ignore an edit with the same ID.
  const actions = post.type === 'review' ? [editAction, discardAction] : [discardAction];
  return (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      color="onSurfaceVariant"
      label={t('common.moreOptions')}
      onPress={() => showActions({ title: t(`posts.${post.type}.title`), actions })}
    />
  );
}

function useStatusText(post) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSending = useSelector((state) => selectSendingRevision(state) === post.revision);
  if (post.refusal) return t(`posts.${post.type}.title`);
  if (!isOnline) return t('offline.status.offline');
  return isSending ? t('offline.status.sending') : t('offline.status.waiting');
}

/** @param {{post: import('../../state/offlineQueue/queueSlice').QueuedPost, author: object}} props */
export function QueuedPostItem({ post, author }) {
  const { t } = useTranslation();
  const { documentFiles } = useServices();
  const styles = useStyles();
  const statusText = useStatusText(post);
  const { type, variant, store, request, refusal } = post;
  const photoUrl = getAttachmentUrl(getQueuedPhoto(post, documentFiles));

  return (
    <Card role="article" style={[styles.card, refusal && styles.refused]}>
      <Row gap="none">
        <Row gap="md" flex={1}>
          <Avatar user={author} />
          <Column gap="none" flex={1}>
            <Row justify="space-between">
              <AppText variant="rowTitle" numberOfLines={1}>
                {author.displayName}
              </AppText>
              {refusal ? (
                <Tag tone="error" icon="alert-circle-outline" label={t('offline.refused')} />
              ) : (
                <Tag tone="warning" icon="time-outline" label={t('offline.pending')} />
              )}
            </Row>
            <AppText variant="caption" color="onSurfaceSubtle">
              {statusText}
            </AppText>
          </Column>
        </Row>
        {!refusal && (
          <Column style={styles.menu}>
            <PendingMenuButton post={post} />
          </Column>
        )}
      </Row>
      <PostBody
        post={{ ...request, type, variant, store, author, photoUrl }}
        maxLineCount={PREVIEW_LINE_COUNT}
      />
      {refusal && <RefusalActions post={post} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderStyle: 'dashed', borderColor: colors.secondary },
  // Centers the 44 pt button on the tag.
  menu: { alignSelf: 'flex-start', marginTop: -10 },
  refused: { borderColor: colors.error },
}));
