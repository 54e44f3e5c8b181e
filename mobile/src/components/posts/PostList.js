import { PagedList } from '../ui';
import { PostItem } from './PostItem';
import { PostsSkeleton } from './PostsSkeleton';

/** Takes the props of `PagedList`. */
export function PostList({ showsVariant, ...listProps }) {
  return (
    <PagedList
      renderItem={(post) => <PostItem post={post} showsVariant={showsVariant} />}
      skeleton={<PostsSkeleton />}
      {...listProps}
    />
  );
}
