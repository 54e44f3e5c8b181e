import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { StockFilterSheet } from './StockFilterSheet';
import { useGetVariantQuery } from '../../../api/catalog';
import { Carousel, Chip, useActionSheet, useSheet } from '../../../components/ui';
import { getFullName } from '../../../lib/catalog';
import { STORE_TYPE_ICONS, STORE_TYPES } from '../../../lib/stores';

const TYPE_OPTIONS = [null, ...STORE_TYPES.filter((type) => type !== 'online')];

export function FilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { showActions } = useActionSheet();
  const { type, stock, isOpenNow, isOnline } = filters;
  const { currentData: variant } = useGetVariantQuery(stock?.variantId ?? skipToken);
  const stockName = variant ? getFullName(variant) : stock?.brandName;

  const typeActions = TYPE_OPTIONS.map((option) => ({
    label: option ? t(`stores.types.${option}`) : t('finder.anyType'),
    icon: option ? STORE_TYPE_ICONS[option] : 'apps',
    isSelected: option === type,
    onPress: () => onChange({ type: option }),
  }));

  return (
    <Carousel>
      {!isOnline && (
        <>
          <Chip
            role="checkbox"
            label={t('finder.openNow')}
            isSelected={isOpenNow}
            onPress={() => onChange({ isOpenNow: !isOpenNow })}
          />
          <Chip
            role="button"
            trailingIcon="chevron-down"
            label={type ? t(`stores.types.${type}`) : t('stores.type')}
            isSelected={type !== null}
            onPress={() => showActions({ title: t('stores.type'), actions: typeActions })}
          />
        </>
      )}
      <Chip
        role="button"
        trailingIcon="chevron-down"
        label={stockName ?? t('finder.brand')}
        isSelected={stock !== null}
        onPress={() =>
          openSheet(<StockFilterSheet onSelect={(selection) => onChange({ stock: selection })} />)
        }
      />
      <Chip
        role="checkbox"
        trailingIcon={isOnline ? 'close' : undefined}
        label={t('finder.online')}
        isSelected={isOnline}
        onPress={() => onChange({ isOnline: !isOnline })}
      />
    </Carousel>
  );
}
