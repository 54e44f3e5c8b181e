import { useTranslation } from 'react-i18next';

import { FilterChips } from './FilterChips';
import { CitySearchSheet } from '../../../components/stores/CitySearch';
import {
  AppText,
  Button,
  Column,
  Icon,
  IconButton,
  Row,
  Touchable,
  useSheet,
} from '../../../components/ui';
import { useLocale } from '../../../i18n/LocaleProvider';
import { SEARCH_RADIUS_KM } from '../../../lib/stores';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../../theme';

function OriginButton({ location, storeCount, isTruncated }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useLocale();
  const { openSheet, closeSheet } = useSheet();
  const radius = formatDistance(SEARCH_RADIUS_KM);

  function selectPosition() {
    closeSheet();
    location.selectPosition();
  }

  const citySheet = (
    <CitySearchSheet
      title={t('finder.changeOrigin')}
      header={
        <Button
          variant="tonal"
          icon="locate"
          label={t('location.useMine')}
          onPress={selectPosition}
        />
      }
      onSelect={location.selectCity}
    />
  );
  return (
    <Touchable onPress={() => openSheet(citySheet)} style={styles.originButton}>
      <Icon name="search-outline" />
      <Row wrap flex={1} gap="none" justify="space-between" style={styles.originText}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {location.origin.name ?? t('finder.nearYou')}
        </AppText>
        {storeCount !== undefined && (
          <AppText variant="caption" color="onSurfaceSubtle">
            {isTruncated
              ? t('finder.truncatedResultCount', { storeCount, radius })
              : t('finder.resultCount', { count: storeCount, radius })}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

export function FinderToolbar({
  location,
  storeCount,
  isTruncated,
  filters,
  isList,
  onChangeFilters,
  onToggleList,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.toolbar}>
      <Row style={styles.topRow}>
        {filters.isOnline ? (
          <AppText role="heading" variant="title">
            {t('finder.onlineStores')}
          </AppText>
        ) : (
          <>
            <OriginButton location={location} storeCount={storeCount} isTruncated={isTruncated} />
            <IconButton
              variant="floating"
              icon={isList ? 'map-outline' : 'list'}
              label={isList ? t('finder.showMap') : t('finder.showList')}
              onPress={onToggleList}
            />
          </>
        )}
      </Row>
      <FilterChips filters={filters} onChange={onChangeFilters} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  topRow: { minHeight: MIN_TOUCH_SIZE },
  originButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  originText: { columnGap: spacing.xl },
}));
