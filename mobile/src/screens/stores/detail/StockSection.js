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
  Touchable,
  useActionSheet,
  useSheet,
  useToast,
} from '../../../components/ui';
import { useLocale } from '../../../i18n/LocaleProvider';
import { getFullName } from '../../../lib/catalog';
import { useAuthGuard } from '../../../navigation/AuthGuard';
import { spacing } from '../../../theme';

const TILE_WIDTH = 92;

function StockTile({ variant, timeText, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={`${getFullName(variant)}, ${t('stores.confirmedAgo', { time: timeText })}`}
      onPress={onPress}
      style={styles.tile}
    >
      <PackTile variant={variant} width={TILE_WIDTH} height={80} />
      <Column gap="none">
        <AppText variant="label" numberOfLines={1}>
          {variant.brand.name}
        </AppText>
        <AppText variant="caption" color="onSurfaceSubtle" numberOfLines={1}>
          {variant.name}
        </AppText>
        <Row gap="xs">
          <Icon name="checkmark" size={13} color="primary" />
          <AppText variant="tag" color="primary">
            {timeText}
          </AppText>
        </Row>
      </Column>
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
        {
          label: t('stock.stillHere'),
          icon: 'checkmark',
          onPress: () => requireAuth(() => confirmVariant(variant)),
        },
        {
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
      ],
    });
  }

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('stock.title')}
        action={store.status !== 'closed' && { label: t('stock.suggest'), onPress: suggestBrand }}
      />
      {store.brands.length === 0 ? (
        <Card>
          <AppText color="onSurfaceVariant">{t('stock.empty')}</AppText>
        </Card>
      ) : (
        <Carousel>
          {store.brands.map((stockRow) => (
            <StockTile
              key={stockRow.variant.id}
              variant={stockRow.variant}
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
});
