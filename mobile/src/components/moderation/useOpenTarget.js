import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns `openTarget(targetType, targetId)`. It pushes, because one target leads to another. */
export function useOpenTarget() {
  const navigation = useNavigation();
  return (targetType, targetId) =>
    navigation.dispatch(StackActions.push('ModerationTarget', { targetType, targetId }));
}
