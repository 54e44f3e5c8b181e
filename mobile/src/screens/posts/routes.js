import { PostDetailScreen } from './PostDetailScreen';

export const postRoutes = [
  { name: 'PostDetail', component: PostDetailScreen, path: 'posts/:postId' },
];
