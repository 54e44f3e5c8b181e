import { PostDetailScreen } from './PostDetailScreen';
import { PostReactionsScreen } from './PostReactionsScreen';

export const postRoutes = [
  { name: 'PostDetail', component: PostDetailScreen, path: 'posts/:postId' },
  { name: 'PostReactions', component: PostReactionsScreen },
];
