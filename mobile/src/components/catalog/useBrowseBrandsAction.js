import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** An action of `EmptyState` that opens the Brands tab. */
export function useBrowseBrandsAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('brands.browse'),
    onPress: () => navigation.navigate('Home', { screen: 'Brands' }, { pop: true }),
  };
}
