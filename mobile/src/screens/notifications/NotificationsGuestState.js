import { useTranslation } from 'react-i18next';

import { GuestState } from '../../components/auth/GuestState';
import { ScrollContent } from '../../components/ui';

export function NotificationsGuestState() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <GuestState
        artwork="circle"
        title={t('notifications.guestTitle')}
        message={t('notifications.summary')}
      />
    </ScrollContent>
  );
}
