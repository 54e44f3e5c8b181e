import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns `openProfile(userId)`. It pushes, so that Back returns to any profile opened earlier. */
export function useOpenProfile() {
  const navigation = useNavigation();
  return (userId) => navigation.dispatch(StackActions.push('UserProfile', { userId }));
}
