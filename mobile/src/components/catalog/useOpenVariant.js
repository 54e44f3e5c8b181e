import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns `openVariant(variant)`. It pushes, so that Back also returns to another Brand Detail. */
export function useOpenVariant() {
  const navigation = useNavigation();
  return ({ id, brand }) =>
    navigation.dispatch(StackActions.push('BrandDetail', { brandId: brand.id, variantId: id }));
}
