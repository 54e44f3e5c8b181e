import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirmStockMutation, useReportStockAbsenceMutation } from '../../../api/stores';
import { PackTile } from '../../../components/catalog/Pack';
import { VariantPickerSheet } from '../../../components/catalog/VariantPickerSheet';
import {
  AppText,
  Card,
  Carousel,
  Column,
  Icon,
  Row,
  SectionHeader,
  Tag,
  Touchable,
  useActionSheet,
  useSheet,
  useToast,
} from '../../../components/ui';
import { useIsInWishlist } from '../../../components/wishlist/useIsInWishlist';
import { useLocale } from '../../../i18n/LocaleProvider';
import { getFullName } from '../../../lib/catalog';
import { useAuthGuard } from '../../../navigation/AuthGuard';
import { spacing } from '../../../theme';

const TILE_WIDTH = 108;

function StockTile({ variant, timeText, isSaved, onPress }) {
  const { t } = useTranslation();
  const labels = [getFullName(variant), t('stores.confirmedAgo', { time: timeText })];
  if (isSaved) labels.push(t('wishlist.title'));
  return (
    <Touchable aria-label={labels.join(', ')} onPress={onPress} style={styles.tile}>
      <PackTile variant={variant} width={TILE_WIDTH} height={80} />
      <Column gap="none">
        <AppText variant="label" numberOfLines={2}>
          {variant.brand.name}
        </AppText>
        <AppText variant="caption" color="onSurfaceSubtle" numberOfLines={2}>
          {variant.name}
        </AppText>
        <Row gap="xs">
          <Icon name="checkmark" size={13} color="primary" />
          <AppText variant="tag" color="primary">
            {timeText}
          </AppText>
        </Row>
      </Column>
      {isSaved && (
        <Tag tone="warning" icon="bookmark" label={t('wishlist.title')} style={styles.savedTag} />
      )}
    </Touchable>
  );
}

/** @param {{store: import('../../../api/schema').StoreResponse}} props */
export function StockSection({ store }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useLocale();
  const navigation = useNavigation();
  const requireAuth = useAuthGuard();
  const { openSheet } = useSheet();
  const { showActions } = useActionSheet();
  const { showResult } = useToast();
  const [confirmStock] = useConfirmStockMutation();
  const [reportStockAbsence] = useReportStockAbsenceMutation();
  const isEditable = store.status !== 'closed';
  const isInWishlist = useIsInWishlist();
  const isSaved = (stockRow) => isInWishlist(stockRow.variant.id);
  const stockRows = [...store.brands].sort((first, second) => isSaved(second) - isSaved(first));

  const confirmVariant = (variant) =>
    showResult(confirmStock({ storeId: store.id, variantId: variant.id }), t('stock.confirmed'));
  const reportAbsence = (variant) =>
    showResult(
      reportStockAbsence({ storeId: store.id, variantId: variant.id }),
      t('stock.absenceReported'),
    );
  const suggestBrand = () =>
    requireAuth(() => openSheet(<VariantPickerSheet onSelect={confirmVariant} />));

  function showStockActions({ variant, confirmedAt }) {
    showActions({
      title: getFullName(variant),
      message: t('stock.lastSeen', { time: formatRelativeTime(confirmedAt, 'long') }),
      actions: [
        isEditable && {
          label: t('stock.stillHere'),
          icon: 'checkmark',
          onPress: () => requireAuth(() => confirmVariant(variant)),
        },
        isEditable && {
          label: t('stock.notHere'),
          icon: 'close',
          onPress: () => requireAuth(() => reportAbsence(variant)),
        },
        {
          label: t('stock.seeYerba'),
          icon: 'leaf-outline',
          onPress: () =>
            navigation.navigate('BrandDetail', {
              brandId: variant.brand.id,
              variantId: variant.id,
            }),
        },
      ].filter(Boolean),
    });
  }

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('stock.title')}
        action={isEditable && { label: t('stock.suggest'), onPress: suggestBrand }}
      />
      {store.brands.length === 0 ? (
        <Card>
          <AppText color="onSurfaceVariant">{t('stock.empty')}</AppText>
        </Card>
      ) : (
        <Carousel>
          {stockRows.map((stockRow) => (
            <StockTile
              key={stockRow.variant.id}
              variant={stockRow.variant}
              isSaved={isSaved(stockRow)}
              timeText={formatRelativeTime(stockRow.confirmedAt, 'long')}
              onPress={() => showStockActions(stockRow)}
            />
          ))}
        </Carousel>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH, gap: spacing.xs },
  savedTag: {
    position: 'absolute',
    maxWidth: TILE_WIDTH,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
