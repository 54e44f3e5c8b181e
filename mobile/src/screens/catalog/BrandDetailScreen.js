import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandActions } from './BrandActions';
import { BrandMenuButton } from './BrandMenuButton';
import { BrandOverview } from './BrandOverview';
import { EntryStatusNotice } from './EntryStatusNotice';
import { ShareBrandButton } from './ShareBrandButton';
import { VariantChips } from './VariantChips';
import { useGetBrandQuery } from '../../api/catalog';
import { FlavorProfileCard } from '../../components/catalog/FlavorProfileCard';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { QueuedPosts } from '../../components/offline/QueuedPosts';
import { SimilarVariants } from '../../components/recommendations/SimilarVariants';
import { TasteMatchCard } from '../../components/recommendations/TasteMatchCard';
import { LatestReviews } from '../../components/reviews/LatestReviews';
import { WhereToBuy } from '../../components/stores/WhereToBuy';
import {
  Column,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
} from '../../components/ui';
import { WishlistButton } from '../../components/wishlist/WishlistButton';
import { useRefresh } from '../../hooks/useRefresh';
import { addOpacity } from '../../theme';

function BrandGradient({ color }) {
  return (
    <LinearGradient
      colors={[addOpacity(color, 0.3), addOpacity(color, 0)]}
      style={styles.gradient}
    />
  );
}

function BrandSkeleton() {
  return (
    <Column>
      <Skeleton height={136} />
      <Skeleton height={40} />
      <Skeleton height={280} />
    </Column>
  );
}

export function BrandDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const brandQuery = useGetBrandQuery(route.params.brandId);
  const refreshScreen = useRefresh(['Catalog', 'PostList', 'StoreList']);
  const brand = brandQuery.currentData;
  const variant =
    brand?.variants.find(({ id }) => id === route.params.variantId) ?? brand?.variants[0];

  return (
    <Screen backdrop={brand && <BrandGradient color={brand.colors[0]} />}>
      <ScreenHeader>
        {variant && <WishlistButton variant={variant} />}
        {brand && <ShareBrandButton brand={brand} />}
        {brand && <BrandMenuButton brand={brand} variant={variant} />}
      </ScreenHeader>
      <ScrollContent onRefresh={refreshScreen}>
        <QueryView query={brandQuery} skeleton={<BrandSkeleton />}>
          {() => (
            <>
              <OfflineBanner />
              <BrandOverview brand={brand} variant={variant} />
              <EntryStatusNotice brand={brand} variant={variant} />
              {variant && (
                <>
                  <VariantChips
                    variants={brand.variants}
                    selectedId={variant.id}
                    onSelect={(variantId) => navigation.setParams({ variantId })}
                  />
                  <QueuedPosts variantId={variant.id} />
                  <FlavorProfileCard title={t('brands.flavorProfile')} profile={variant} />
                  <TasteMatchCard variant={variant} />
                  <WhereToBuy variantId={variant.id} />
                  <SimilarVariants variantId={variant.id} />
                  <LatestReviews variantId={variant.id} />
                </>
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
      {variant && <BrandActions variantId={variant.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 280 },
});
