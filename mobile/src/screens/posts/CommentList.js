import { useTranslation } from 'react-i18next';

import { CommentRow } from './CommentRow';
import { useScrollToLastItem } from './useScrollToLastItem';
import { useListCommentsInfiniteQuery } from '../../api/comments';
import { getPagedItems } from '../../api/pagedQuery';
import {
  Button,
  EmptyState,
  PagedList,
  RowsSkeleton,
  SectionHeader,
  useToast,
} from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';

/**
 * Shows the newest page of comments in reading order, below `header`. Earlier pages load above it.
 *
 * @param {object} props
 * @param {import('../../api/posts').Post} props.post
 * @param {string | null} props.postedCommentId The list scrolls to this comment once it has loaded.
 */
export function CommentList({ post, header, postedCommentId }) {
  const { t } = useTranslation();
  const { showResult } = useToast();
  const commentsQuery = useListCommentsInfiniteQuery(post.id);
  const refreshPost = useRefresh(
    ['Post', 'Comments', 'Reactions'].map((type) => ({ type, id: post.id })),
  );
  const comments = getPagedItems(commentsQuery.currentData).reverse();
  const scrollProps = useScrollToLastItem(comments, postedCommentId);

  return (
    <PagedList
      {...scrollProps}
      isGrouped
      query={commentsQuery}
      data={comments}
      renderItem={(comment) => <CommentRow comment={comment} postAuthorId={post.author.id} />}
      onRefresh={refreshPost}
      onEndReached={null}
      ListFooterComponent={null}
      header={
        <>
          {header}
          <SectionHeader title={t('comments.title')} />
          {commentsQuery.hasNextPage && (
            <Button
              isCompact
              variant="secondary"
              label={t('comments.showEarlier')}
              isLoading={commentsQuery.isFetchingNextPage}
              onPress={() => showResult(commentsQuery.fetchNextPage())}
            />
          )}
        </>
      }
      skeleton={<RowsSkeleton rowCount={2} />}
      emptyState={
        <EmptyState
          isCompact
          artwork="circle"
          title={t('comments.emptyTitle')}
          message={t('comments.emptyMessage')}
        />
      }
    />
  );
}
