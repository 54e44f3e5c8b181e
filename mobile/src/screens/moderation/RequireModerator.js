import { useTranslation } from 'react-i18next';

import { GuestState } from '../../components/auth/GuestState';
import { EmptyState, Screen, ScreenHeader, ScrollContent } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** A screen that mounts `children`, and with them their queries, for a moderator only. */
export function RequireModerator({ title, children }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const DeniedState = user ? EmptyState : GuestState;
  return (
    <Screen>
      <ScreenHeader title={title} />
      {user?.isModerator ? (
        children
      ) : (
        <ScrollContent>
          <DeniedState
            artwork="gourd"
            title={t('moderation.deniedTitle')}
            message={t('errors.moderator_required')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
