import { useTranslation } from 'react-i18next';

import { GuestState } from '../../components/auth/GuestState';
import { Screen, ScreenHeader, ScrollContent } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Renders `children`, a whole screen, or else a guest's version of it. */
export function RequireAccount({ title, children }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (user) return children;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        <GuestState artwork="gourd" title={t('accounts.guestTitle')} />
      </ScrollContent>
    </Screen>
  );
}
