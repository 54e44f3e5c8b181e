import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListBrandsQuery } from '../../api/catalog';
import { useAddYerba } from '../../components/catalog/useAddYerba';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import { useOpenTarget } from '../../components/moderation/useOpenTarget';
import { useCurrentUser } from '../../hooks/useCurrentUser';

function isEditableByAuthor(entry) {
  return entry?.status === 'pending' && !entry.hidden;
}

/** @param {{brand: import('../../api/schema').BrandResponse, variant?: import('../../api/schema').VariantResponse}} props */
export function BrandMenuButton({ brand, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const openTarget = useOpenTarget();
  const addYerba = useAddYerba((added) =>
    navigation.setParams({ brandId: added.brand.id, variantId: added.id }),
  );

  // The catalog lists a pending entry for its author alone.
  const hasPendingEntry = [brand.status, variant?.status].includes('pending');
  const { currentData: listedBrands } = useListBrandsQuery(undefined, { skip: !hasPendingEntry });
  const listedBrand = listedBrands?.find(({ id }) => id === brand.id);
  const listedVariant = listedBrand?.variants.find(({ id }) => id === variant?.id);

  const actions = [
    isEditableByAuthor(listedBrand) && {
      label: t('catalogForm.editBrand'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditBrand', { brandId: brand.id }),
    },
    isEditableByAuthor(listedVariant) && {
      label: t('catalogForm.editVariant'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditVariant', { variantId: variant.id }),
    },
    { label: t('catalogForm.addVariant'), icon: 'add', onPress: () => addYerba(brand.name) },
    user?.isModerator &&
      variant && {
        label: t('moderation.moderateVariant', { name: variant.name }),
        icon: 'shield-outline',
        onPress: () => openTarget('variant', variant.id),
      },
  ];
  return (
    <ContentMenuButton
      variant="filled"
      title={brand.name}
      target={{ type: 'brand', id: brand.id }}
      actions={actions.filter(Boolean)}
    />
  );
}
