import { useNavigation } from '@react-navigation/native';

import { useAuthGuard } from '../../navigation/AuthGuard';
import { useSheet } from '../ui';

// Route params must be serializable, so the form reads its opener's callback from here.
let variantCallback;

export function getVariantCallback() {
  return variantCallback;
}

function openForm(navigation, searchText, onAdded) {
  variantCallback = onAdded;
  navigation.navigate('AddYerba', { searchText });
}

/**
 * Returns `addYerba(searchText)`, which opens "Add a yerba", after sign-in for a guest.
 * @param {(variant: object) => void} [onAdded] Without it, the form leads on to Brand Detail.
 */
export function useAddYerba(onAdded) {
  const navigation = useNavigation();
  const requireAuth = useAuthGuard();
  const { closeSheet } = useSheet();
  return (searchText) => {
    closeSheet();
    requireAuth(() => openForm(navigation, searchText, onAdded));
  };
}
