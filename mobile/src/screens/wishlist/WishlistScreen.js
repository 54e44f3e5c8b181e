import { useTranslation } from 'react-i18next';

import { GuestState } from '../../components/auth/GuestState';
import { Screen, ScreenHeader, ScrollContent } from '../../components/ui';
import { Wishlist } from '../../components/wishlist/Wishlist';
import { useCurrentUser } from '../../hooks/useCurrentUser';

export function WishlistScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title={t('wishlist.title')} />
      {user ? (
        <Wishlist />
      ) : (
        <ScrollContent>
          <GuestState
            artwork="sprigs"
            title={t('wishlist.guestTitle')}
            message={t('wishlist.guestMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
