import { BlockedUsersScreen } from './BlockedUsersScreen';
import { FollowListScreen } from './FollowListScreen';
import { UserProfileScreen } from './UserProfileScreen';
import { UserSearchScreen } from './UserSearchScreen';

export const userRoutes = [
  { name: 'UserProfile', component: UserProfileScreen, path: 'users/:userId' },
  { name: 'UserSearch', component: UserSearchScreen },
  { name: 'FollowList', component: FollowListScreen },
  { name: 'BlockedUsers', component: BlockedUsersScreen },
];
