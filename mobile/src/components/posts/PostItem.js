import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Card, Touchable } from '../ui';
import { PostBody } from './PostBody';
import { PostFooter } from './PostFooter';
import { PostHeader } from './PostHeader';
import { PostMenuButton } from './PostMenuButton';

const PREVIEW_LINE_COUNT = 5;

/** @param {{post: import('../../api/posts').Post, showsVariant?: boolean, extraActions?: object[]}} props */
export const PostItem = memo(function PostItem({ post, showsVariant, extraActions }) {
  const navigation = useNavigation();
  const openDetail = () => navigation.navigate('PostDetail', { postId: post.id });
  return (
    <Card role="article">
      <PostHeader post={post}>
        <PostMenuButton post={post} extraActions={extraActions} />
      </PostHeader>
      <Touchable onPress={openDetail}>
        <PostBody post={post} showsVariant={showsVariant} maxLineCount={PREVIEW_LINE_COUNT} />
      </Touchable>
      <PostFooter post={post} onPressComments={openDetail} />
    </Card>
  );
});
