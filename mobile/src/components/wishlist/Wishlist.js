import { useTranslation } from 'react-i18next';

import { useListWishlistInfiniteQuery } from '../../api/wishlist';
import { useBrowseBrandsAction } from '../catalog/useBrowseBrandsAction';
import { useOpenVariant } from '../catalog/useOpenVariant';
import { VariantRow } from '../catalog/VariantRow';
import { EmptyState, Notice, PagedList } from '../ui';
import { WishlistButton } from './WishlistButton';

/** The current user's wishlist, below `header`. */
export function Wishlist({ header }) {
  const { t } = useTranslation();
  const openVariant = useOpenVariant();
  const browseAction = useBrowseBrandsAction();
  const wishlistQuery = useListWishlistInfiniteQuery();
  return (
    <PagedList
      isGrouped
      query={wishlistQuery}
      header={
        <>
          {header}
          <Notice icon="lock-closed-outline" message={t('wishlist.hint')} />
        </>
      }
      renderItem={(variant) => (
        <VariantRow
          variant={variant}
          action={<WishlistButton isPlain variant={variant} />}
          onPress={() => openVariant(variant)}
        />
      )}
      emptyState={
        <EmptyState
          artwork="sprigs"
          title={t('wishlist.emptyTitle')}
          message={t('wishlist.emptyMessage')}
          actions={[browseAction]}
        />
      }
    />
  );
}
