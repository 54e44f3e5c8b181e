import { memo } from 'react';

import { getFlagEmoji } from '../../i18n/countries';
import { getFullName } from '../../lib/catalog';
import { ListRow } from '../ui';
import { PackTile } from './Pack';
import { RatingValue } from './Rating';

/**
 * Also takes the props of `ListRow`.
 * @param {{variant: import('../../api/schema').VariantSummary}} props
 */
export function VariantRow({ variant, ...rowProps }) {
  return (
    <ListRow
      aria-label={getFullName(variant)}
      leading={<PackTile variant={variant} height={48} />}
      title={variant.brand.name}
      subtitle={`${variant.name} ${getFlagEmoji(variant.brand.country)}`}
      trailing={<RatingValue rating={variant.rating} />}
      {...rowProps}
    />
  );
}

/** With a stable `onSelect`, it does not re-render while the user types. */
export const VariantOption = memo(function VariantOption({ variant, onSelect }) {
  return <VariantRow variant={variant} onPress={() => onSelect(variant)} />;
});
