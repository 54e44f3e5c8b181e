import { StyleSheet } from 'react-native';

import { getFullName } from '../../lib/catalog';
import { spacing } from '../../theme';
import { PackTile } from '../catalog/Pack';
import { RatingValue } from '../catalog/Rating';
import { useOpenVariant } from '../catalog/useOpenVariant';
import { AppText, Column, Row, Touchable } from '../ui';

/**
 * A variant with a `tag` that says how well it matches, and a `detail` line.
 * @param {{variant: import('../../api/schema').VariantSummary, detail: string, tag: React.ReactNode}} props
 */
export function MatchRow({ variant, detail, tag }) {
  const openVariant = useOpenVariant();
  return (
    <Touchable onPress={() => openVariant(variant)} style={styles.row}>
      <PackTile variant={variant} width={60} height={72} />
      <Column gap="xs" flex={1}>
        <Column gap="none">
          <AppText variant="rowTitle">{getFullName(variant)}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {detail}
          </AppText>
        </Column>
        <Row wrap justify="space-between">
          {tag}
          <RatingValue rating={variant.rating} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
