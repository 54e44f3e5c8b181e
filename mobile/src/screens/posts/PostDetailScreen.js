import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { PostDetailCard } from './PostDetailCard';
import { useGetPostQuery } from '../../api/posts';
import { PostsSkeleton } from '../../components/posts/PostsSkeleton';
import { QueryView, Screen, ScreenHeader, ScrollContent } from '../../components/ui';
import { useAuthGuard } from '../../navigation/AuthGuard';

function PostThread({ post }) {
  const requireAuth = useAuthGuard();
  const inputRef = useRef(null);
  const [postedCommentId, setPostedCommentId] = useState(null);
  const focusComposer = () => requireAuth(() => inputRef.current?.focus());
  return (
    <>
      <CommentList
        post={post}
        header={<PostDetailCard post={post} onPressComments={focusComposer} />}
        postedCommentId={postedCommentId}
      />
      <CommentComposer postId={post.id} inputRef={inputRef} onPosted={setPostedCommentId} />
    </>
  );
}

/** Review Detail and Check-in Detail. */
export function PostDetailScreen({ route }) {
  const { t } = useTranslation();
  const postQuery = useGetPostQuery(route.params.postId);
  const post = postQuery.error?.status === 404 ? undefined : postQuery.currentData;
  return (
    <Screen>
      <ScreenHeader title={post && t(`posts.${post.type}.title`)} />
      {post ? (
        <PostThread key={post.id} post={post} />
      ) : (
        <ScrollContent>
          <QueryView query={postQuery} skeleton={<PostsSkeleton postCount={1} />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
