import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../i18n/LocaleProvider';
import { Button, Column, Notice, Row, TextButton } from '../ui';
import { useQueuedPostActions } from './useQueuedPostActions';

/** @param {{post: import('../../state/offlineQueue/queueSlice').QueuedPost}} props */
export function RefusalActions({ post }) {
  const { t } = useTranslation();
  const { formatError } = useLocale();
  const navigation = useNavigation();
  const { editPost, retryPost, confirmDiscard } = useQueuedPostActions(post);
  const conflictingPostId = post.refusal.postId;

  return (
    <Column gap="sm">
      <Notice tone="error" message={formatError(post.refusal)} />
      {conflictingPostId && (
        <TextButton
          label={t('offline.seePostedReview')}
          onPress={() => navigation.navigate('PostDetail', { postId: conflictingPostId })}
        />
      )}
      <Row wrap>
        <Button
          isCompact
          variant="secondary"
          label={t('common.edit')}
          onPress={editPost}
          style={styles.button}
        />
        <Button
          isCompact
          variant="tonal"
          label={conflictingPostId ? t('offline.replace') : t('common.retry')}
          onPress={retryPost}
          style={styles.button}
        />
        <Button
          isCompact
          variant="destructive"
          label={t('form.discard')}
          onPress={confirmDiscard}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
