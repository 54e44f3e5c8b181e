import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectQueuedPosts } from '../../state/offlineQueue/queueSlice';
import { Column, TextButton } from '../ui';
import { QueuedPostItem } from './QueuedPostItem';

const PREVIEW_COUNT = 3;

/** The user's unsent posts, or those of `variantId`: refused ones first, then the newest first. */
export function QueuedPosts({ variantId }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isExpanded, setIsExpanded] = useState(false);
  const posts = useSelector(selectQueuedPosts)
    .filter((post) => !variantId || post.variant.id === variantId)
    .reverse()
    .sort((first, second) => Boolean(second.refusal) - Boolean(first.refusal));
  if (!user || posts.length === 0) return null;

  const overflowCount = posts.length - PREVIEW_COUNT;
  return (
    <Column>
      {(isExpanded ? posts : posts.slice(0, PREVIEW_COUNT)).map((post) => (
        <QueuedPostItem key={post.key} post={post} author={user} />
      ))}
      {overflowCount > 0 && (
        <TextButton
          label={
            isExpanded ? t('offline.showFewer') : t('offline.showMore', { count: overflowCount })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
