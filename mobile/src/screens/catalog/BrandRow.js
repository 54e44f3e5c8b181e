import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { PackTile } from '../../components/catalog/Pack';
import { RatingValue } from '../../components/catalog/Rating';
import { AppText, Column, ListRow } from '../../components/ui';
import { getFlagEmoji } from '../../i18n/countries';

/** @param {{brand: import('../../api/schema').BrandResponse, showsCountry: boolean}} props */
export const BrandRow = memo(function BrandRow({ brand, showsCountry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flagPrefix = showsCountry ? `${getFlagEmoji(brand.country)} ` : '';
  const details = [t('brands.variantCount', { count: brand.variants.length })];
  if (brand.dominantAxis) details.push(t(`brands.dominantAxis.${brand.dominantAxis}`));

  return (
    <ListRow
      leading={<PackTile variant={{ brand }} />}
      title={brand.name}
      subtitle={flagPrefix + details.join(' · ')}
      trailing={
        <Column gap="none" align="flex-end">
          <RatingValue rating={brand.rating} />
          <AppText variant="caption" color="onSurfaceSubtle">
            {t('ratings.reviewCount', { count: brand.reviewCount })}
          </AppText>
        </Column>
      }
      onPress={() =>
        navigation.navigate('BrandDetail', { brandId: brand.id, variantId: brand.variants[0].id })
      }
    />
  );
});
