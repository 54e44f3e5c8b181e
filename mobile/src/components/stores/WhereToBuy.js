import { useTranslation } from 'react-i18next';

import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { AppText, Column, SectionHeader } from '../ui';
import { useOpenMap } from './useOpenMap';
import { VariantStoreList } from './VariantStoreList';

const STORE_COUNT = 3;

export function WhereToBuy({ variantId }) {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const { origin } = useSearchOrigin();
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('whereToBuy.title')}
        action={{ label: t('whereToBuy.seeOnMap'), onPress: () => openMap({ variantId }) }}
      />
      {origin?.name && (
        <AppText variant="caption" color="onSurfaceSubtle">
          {t('whereToBuy.nearCity', { city: origin.name })}
        </AppText>
      )}
      <VariantStoreList variantId={variantId} storeCount={STORE_COUNT} />
    </Column>
  );
}
