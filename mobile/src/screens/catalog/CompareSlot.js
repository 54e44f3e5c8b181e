import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pack } from '../../components/catalog/Pack';
import { RatingValue } from '../../components/catalog/Rating';
import { AppText, Card, Icon, Row } from '../../components/ui';
import { getFullName } from '../../lib/catalog';
import { spacing, useTheme } from '../../theme';

/** One side of a comparison. Its border is the legend for its series in the chart. */
export function CompareSlot({ variant, color, isDashed, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const style = [
    styles.slot,
    { borderColor: colors[color], borderStyle: isDashed ? 'dashed' : 'solid' },
  ];

  if (!variant) {
    return (
      <Card onPress={onPress} style={[style, styles.empty]}>
        <Icon name="add-circle-outline" size={40} color={color} />
        <AppText variant="label" align="center">
          {t('brands.pickerTitle')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card
      aria-label={t('compare.change', { name: getFullName(variant) })}
      onPress={onPress}
      style={style}
    >
      <Pack variant={variant} height={92} />
      <AppText variant="rowTitle" align="center">
        {variant.brand.name}
      </AppText>
      <Row gap="xs" style={styles.variantName}>
        <AppText variant="caption" color="onSurfaceSubtle" align="center">
          {variant.name}
        </AppText>
        <Icon name="chevron-down" size={14} color="onSurfaceSubtle" />
      </Row>
      <RatingValue rating={variant.rating} />
    </Card>
  );
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    minHeight: 190,
    gap: 2,
    alignItems: 'center',
    padding: spacing.md,
    borderWidth: 2,
  },
  empty: { justifyContent: 'center' },
  variantName: { maxWidth: '100%' },
});
