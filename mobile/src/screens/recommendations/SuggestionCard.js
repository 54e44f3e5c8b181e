import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PackTile } from '../../components/catalog/Pack';
import { RatingValue } from '../../components/catalog/Rating';
import { useOpenVariant } from '../../components/catalog/useOpenVariant';
import { describeTraits } from '../../components/recommendations/describeMatch';
import { VariantStoreList } from '../../components/stores/VariantStoreList';
import { AppText, Column, Row, Touchable } from '../../components/ui';
import { WishlistButton } from '../../components/wishlist/WishlistButton';
import { getFlagEmoji } from '../../i18n/countries';
import { useLocale } from '../../i18n/LocaleProvider';
import { getFullName } from '../../lib/catalog';
import { spacing } from '../../theme';

/** @param {{suggestion: import('../../api/schema').QuizSuggestion}} props */
export function SuggestionCard({ suggestion }) {
  const { t } = useTranslation();
  const { formatCountry } = useLocale();
  const openVariant = useOpenVariant();
  const { brand, style, traits } = suggestion;
  const reason = traits
    ? t('quiz.ratingReason', { traits: describeTraits(t, traits) })
    : `${t(`quiz.countryReasons.${brand.country}`)} ${t(`quiz.styleReasons.${style}`)}`;

  return (
    <Column gap="sm" style={styles.suggestion}>
      <Row align="flex-start">
        <Touchable onPress={() => openVariant(suggestion)} style={styles.summary}>
          <PackTile variant={suggestion} width={80} height={96} />
          <Column gap="xs" flex={1} align="flex-start">
            <AppText variant="overline" color="onSurfaceVariant">
              {getFlagEmoji(brand.country)} {formatCountry(brand.country)}
            </AppText>
            <AppText variant="heading">{getFullName(suggestion)}</AppText>
            <RatingValue rating={suggestion.rating} />
          </Column>
        </Touchable>
        <WishlistButton variant={suggestion} />
      </Row>
      <AppText color="onSurfaceVariant">{reason}</AppText>
      <VariantStoreList variantId={suggestion.id} storeCount={1} />
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestion: { paddingBottom: spacing.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
