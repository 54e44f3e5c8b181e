import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useListSimilarVariantsQuery } from '../../api/recommendations';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useLocale } from '../../i18n/LocaleProvider';
import { SEARCH_RADIUS_KM } from '../../lib/stores';
import { Column, ListGroup, Notice, QueryView, RowsSkeleton, SectionHeader, Tag } from '../ui';
import { MatchRow } from './MatchRow';

/** @param {{variant: import('../../api/schema').SimilarVariant}} props */
function SimilarVariantRow({ variant }) {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  const { matchPercent, store } = variant;
  const distance = store.isApproximate ? t('stores.approximate') : formatDistance(store.distanceKm);
  return (
    <MatchRow
      variant={variant}
      detail={`${store.name} · ${distance}`}
      tag={
        matchPercent === null ? (
          <Tag tone="neutral" label={t('similarVariants.sameStyle')} />
        ) : (
          <Tag label={t('similarVariants.similarity', { percent: matchPercent })} />
        )
      }
    />
  );
}

/** The closest-tasting variants in nearby stores. It never prompts for location. */
export function SimilarVariants({ variantId }) {
  const { t } = useTranslation();
  const { origin, status } = useSearchOrigin();
  const variantsQuery = useListSimilarVariantsQuery(
    origin ? { variantId, origin, radius: SEARCH_RADIUS_KM } : skipToken,
  );

  return (
    <Column gap="sm">
      <SectionHeader title={t('similarVariants.title')} />
      {origin || status === 'locating' ? (
        <QueryView isCompact query={variantsQuery} skeleton={<RowsSkeleton rowCount={2} />}>
          {(variants) =>
            variants.length === 0 ? (
              <Notice icon="leaf-outline" message={t('similarVariants.empty')} />
            ) : (
              <ListGroup>
                {variants.map((variant) => (
                  <SimilarVariantRow key={variant.id} variant={variant} />
                ))}
              </ListGroup>
            )
          }
        </QueryView>
      ) : (
        <Notice icon="location-outline" message={t('similarVariants.noOrigin')} />
      )}
    </Column>
  );
}
