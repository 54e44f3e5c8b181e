import { View } from 'react-native';

import { getFlagEmoji } from '../../i18n/countries';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ListRow } from '../ui';
import { Pack } from './Pack';

/**
 * Names the variant that a post or a form is about. Also takes the props of `ListRow`.
 * @param {{variant: import('../../api/schema').VariantSummary, detail?: string}} props
 */
export function VariantBanner({ variant, detail, ...rowProps }) {
  const styles = useStyles();
  const name = `${variant.name} ${getFlagEmoji(variant.brand.country)}`;
  return (
    <View style={styles.banner}>
      <ListRow
        leading={<Pack variant={variant} height={46} />}
        title={variant.brand.name}
        subtitle={detail ? `${name} · ${detail}` : name}
        {...rowProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
