import { useTranslation } from 'react-i18next';

import { GuestState } from '../../components/auth/GuestState';
import { ScrollContent } from '../../components/ui';

export function CommunityGuestState() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <GuestState
        artwork="circle"
        title={t('follows.guestTitle')}
        message={t('follows.guestMessage')}
      />
    </ScrollContent>
  );
}
