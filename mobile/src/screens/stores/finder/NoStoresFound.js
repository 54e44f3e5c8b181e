import { useTranslation } from 'react-i18next';

import { buildSearchParams } from './filters';
import { useFindNearestStoreQuery } from '../../../api/stores';
import { EmptyStateArt } from '../../../components/art/EmptyStateArt';
import { StoreRow } from '../../../components/stores/StoreRow';
import { AppText, Button, Card, Column, Row } from '../../../components/ui';
import { useLocale } from '../../../i18n/LocaleProvider';
import { SEARCH_RADIUS_KM } from '../../../lib/stores';

function MessageCard({ title, message, action, children }) {
  return (
    <Card>
      <Column gap="none">
        <Row gap="md">
          <EmptyStateArt composition="sprigs" width={38} />
          <Column gap="none" flex={1}>
            <AppText role="heading" variant="rowTitle">
              {title}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {message}
            </AppText>
          </Column>
        </Row>
        {children}
      </Column>
      {action && <Button isCompact variant="tonal" {...action} />}
    </Card>
  );
}

function NoStoresNearby({ origin, filters, onShowOnline }) {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  const { currentData: nearestStore } = useFindNearestStoreQuery({
    origin,
    ...buildSearchParams(filters),
  });
  const radius = formatDistance(SEARCH_RADIUS_KM);
  return (
    <MessageCard
      title={t(filters.type || filters.stock ? 'finder.noMatchNearby' : 'finder.noneNearby', {
        radius,
      })}
      message={nearestStore ? t('finder.nearestMatch') : t('finder.addInvitation')}
      action={{ label: t('finder.seeOnline'), icon: 'globe-outline', onPress: onShowOnline }}
    >
      {nearestStore && <StoreRow hasChevron store={nearestStore} trailing={null} />}
    </MessageCard>
  );
}

/** `hasClosedMatches` means that only "Open now" emptied the results. */
export function NoStoresFound({ origin, filters, hasClosedMatches, onChangeFilters }) {
  const { t } = useTranslation();
  if (filters.isOnline) {
    const clearAction = {
      label: t('finder.anyBrand'),
      onPress: () => onChangeFilters({ stock: null }),
    };
    return (
      <MessageCard
        title={t('finder.noneOnline')}
        message={t('finder.addInvitation')}
        action={filters.stock && clearAction}
      />
    );
  }
  if (hasClosedMatches) {
    return (
      <MessageCard
        title={t('finder.noneOpen')}
        message={t('finder.noneOpenMessage')}
        action={{
          label: t('finder.showClosed'),
          onPress: () => onChangeFilters({ isOpenNow: false }),
        }}
      />
    );
  }
  return (
    <NoStoresNearby
      origin={origin}
      filters={filters}
      onShowOnline={() => onChangeFilters({ isOnline: true })}
    />
  );
}
