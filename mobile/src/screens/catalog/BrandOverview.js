import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Pack } from '../../components/catalog/Pack';
import { RatingStars } from '../../components/catalog/Rating';
import { AppText, Column, Row } from '../../components/ui';
import { getFlagEmoji } from '../../i18n/countries';
import { useLocale } from '../../i18n/LocaleProvider';
import { getBrandDescription } from '../../lib/catalogEntries';

// In a narrower window, a title such as "Aguantadora" would wrap inside the word.
const MIN_TITLE_WINDOW_WIDTH = 360;

/** @param {{brand: import('../../api/schema').BrandResponse, variant?: import('../../api/schema').VariantResponse}} props */
export function BrandOverview({ brand, variant = { brand } }) {
  const { t } = useTranslation();
  const { formatCountry, formatRating, language } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_TITLE_WINDOW_WIDTH;

  return (
    <Row gap="md">
      <Pack variant={variant} height={isNarrow ? 112 : 136} />
      <Column gap="xs" flex={1}>
        <AppText variant="overline" color="onSurfaceVariant">
          {getFlagEmoji(brand.country)} {formatCountry(brand.country)}
        </AppText>
        <AppText role="heading" variant={isNarrow ? 'subtitle' : 'title'}>
          {brand.name}
        </AppText>
        <Row wrap gap="xs">
          {brand.rating !== null && (
            <>
              <AppText aria-hidden variant="rowTitle">
                {formatRating(brand.rating)}
              </AppText>
              <RatingStars rating={brand.rating} />
            </>
          )}
          <AppText variant="caption" color="onSurfaceVariant">
            {t('ratings.reviewCount', { count: brand.reviewCount })}
          </AppText>
        </Row>
        <AppText variant="caption" color="onSurfaceVariant">
          {getBrandDescription(brand, language)}
        </AppText>
      </Column>
    </Row>
  );
}
