import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui';
import { useShare } from '../../hooks/useShare';
import { useLocale } from '../../i18n/LocaleProvider';

/** @param {{brand: import('../../api/schema').BrandResponse}} props */
export function ShareBrandButton({ brand }) {
  const { t } = useTranslation();
  const { formatRating } = useLocale();
  const shareText = useShare();

  function shareBrand() {
    const { name, rating } = brand;
    const link = createURL(`brands/${brand.id}`);
    shareText(
      rating === null
        ? t('brands.shareUnrated', { name, link })
        : t('brands.shareRated', { name, link, rating: formatRating(rating) }),
    );
  }

  return <IconButton icon="share-outline" label={t('common.share')} onPress={shareBrand} />;
}
