import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns `openProfile(userId)`. It pushes, so that Back returns to any profile opened earlier. */
export function useOpenProfile() {
  const navigation = useNavigation();
  return (userId) => {
    const topRoute = navigation.getState()?.routes.at(-1);
    const isOpen = topRoute?.name === 'UserProfile' && topRoute.params.userId === userId;
    if (!isOpen) navigation.dispatch(StackActions.push('UserProfile', { userId }));
  };
}
