import { useTranslation } from 'react-i18next';

import { useSetWishlistItemMutation } from '../../api/wishlist';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { getFullName } from '../../lib/catalog';
import { useAuthGuard } from '../../navigation/AuthGuard';
import { IconButton, useToast } from '../ui';
import { useIsInWishlist } from './useIsInWishlist';

/** @param {{variant: import('../../api/schema').VariantResponse, isPlain?: boolean}} props */
export function WishlistButton({ variant, isPlain = false }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const requireAuth = useAuthGuard();
  const isInWishlist = useIsInWishlist();
  const [setWishlistItem] = useSetWishlistItemMutation();
  const name = getFullName(variant);

  async function sendValue(value) {
    const result = await setWishlistItem({ variant, isSaved: value });
    if (!result.error) showToast(t(value ? 'wishlist.added' : 'wishlist.removed', { name }));
    return result;
  }

  const [isSaved, setIsSaved] = useOptimisticValue(
    `wishlist/${variant.id}`,
    isInWishlist(variant.id),
    sendValue,
  );
  return (
    <IconButton
      variant={isPlain ? 'plain' : 'filled'}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'primary' : 'onSurface'}
      label={t(isSaved ? 'wishlist.remove' : 'wishlist.add', { name })}
      onPress={() => requireAuth(() => setIsSaved(!isSaved))}
    />
  );
}
