import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { CompareSlot } from './CompareSlot';
import { Comparison, SERIES_STYLES } from './Comparison';
import { useGetVariantQuery } from '../../api/catalog';
import { combineQueries } from '../../api/combineQueries';
import { VariantPickerSheet } from '../../components/catalog/VariantPickerSheet';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import {
  EmptyState,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  useSheet,
} from '../../components/ui';

export function CompareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { firstId, secondId } = route.params ?? {};
  const firstQuery = useGetVariantQuery(firstId ?? skipToken);
  const secondQuery = useGetVariantQuery(secondId ?? skipToken);
  const first = firstQuery.currentData;
  const second = secondQuery.currentData;

  function chooseVariant(parameterName, otherVariant) {
    openSheet(
      <VariantPickerSheet
        preferredBrandId={otherVariant?.brand.id}
        excludedIds={[otherVariant?.id]}
        onSelect={(variant) => navigation.setParams({ [parameterName]: variant.id })}
      />,
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('compare.title')} />
      <ScrollContent>
        <OfflineBanner />
        <Row align="stretch">
          <CompareSlot
            variant={first}
            {...SERIES_STYLES[0]}
            onPress={() => chooseVariant('firstId', second)}
          />
          <CompareSlot
            variant={second}
            {...SERIES_STYLES[1]}
            onPress={() => chooseVariant('secondId', first)}
          />
        </Row>
        {firstId && secondId ? (
          <QueryView
            isCompact
            query={combineQueries(firstQuery, secondQuery)}
            skeleton={<Skeleton height={360} />}
          >
            {(variants) => <Comparison variants={variants} />}
          </QueryView>
        ) : (
          <EmptyState
            artwork="circle"
            title={t('compare.emptyTitle')}
            message={t('compare.emptyMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
