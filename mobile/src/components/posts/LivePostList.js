import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useResumeEffect } from '../../hooks/useForeground';
import { feedChanged } from '../../state/feedRevisionSlice';
import { useTheme } from '../../theme';
import { Column, useToast } from '../ui';
import { NewPostsPill } from './NewPostsPill';
import { PostList } from './PostList';
import { useNewPosts } from './useNewPosts';

const FIRST_PAGE_ONLY = { refetchCachedPages: false };

/**
 * A `PostList` that offers new posts with a pill, so that they never move what the user is reading.
 * @param {{url: string, query: object}} props `url` is the API path that `query` pages.
 */
export function LivePostList({ url, query, ...listProps }) {
  const dispatch = useDispatch();
  const { isMotionReduced } = useTheme();
  const { showResult } = useToast();
  const listRef = useRef(null);
  const isScrolledRef = useRef(false);
  useScrollToTop(listRef);

  const { currentData, isFetching, isFetchingNextPage, refetch } = query;
  const topPost = currentData?.pages[0]?.items[0];
  const newPosts = useNewPosts(url, topPost);
  const hasNewPosts = newPosts.length > 0;
  const isEmpty = !topPost;
  const isRefetching = isFetching && !isFetchingNextPage;

  // An empty list has no position to keep.
  useEffect(() => {
    if (isEmpty && hasNewPosts) refetch();
  }, [hasNewPosts, isEmpty, refetch]);

  useResumeEffect(() => {
    if (!isScrolledRef.current) refetch(FIRST_PAGE_ONLY);
  });

  function trackScroll({ nativeEvent }) {
    isScrolledRef.current = nativeEvent.contentOffset.y > 0;
  }

  function showNewPosts() {
    listRef.current.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    showResult(refetch(FIRST_PAGE_ONLY));
    // Removes the pill even if its posts have been deleted since.
    dispatch(feedChanged());
  }

  return (
    <Column flex={1} gap="none">
      <PostList {...listProps} ref={listRef} query={query} onScroll={trackScroll} />
      {hasNewPosts && !isEmpty && !isRefetching && (
        <NewPostsPill posts={newPosts} onPress={showNewPosts} />
      )}
    </Column>
  );
}
