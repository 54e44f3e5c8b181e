import { useTranslation } from 'react-i18next';

import { PostDetailCard } from './PostDetailCard';
import { useGetPostQuery } from '../../api/posts';
import { PostsSkeleton } from '../../components/posts/PostsSkeleton';
import { QueryView, Screen, ScreenHeader, ScrollContent } from '../../components/ui';

/** Review Detail and Check-in Detail. */
export function PostDetailScreen({ route }) {
  const { t } = useTranslation();
  const postQuery = useGetPostQuery(route.params.postId);
  const postType = postQuery.currentData?.type;
  return (
    <Screen>
      <ScreenHeader title={postType && t(`posts.${postType}.title`)} />
      <ScrollContent onRefresh={postQuery.refetch}>
        <QueryView query={postQuery} skeleton={<PostsSkeleton postCount={1} />}>
          {(post) => <PostDetailCard post={post} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
