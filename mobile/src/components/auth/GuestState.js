import { useTranslation } from 'react-i18next';

import { useAuthGuard } from '../../navigation/AuthGuard';
import { EmptyState } from '../ui';

/** What a guest sees instead of content that needs an account. Takes the props of `EmptyState`. */
export function GuestState(emptyStateProps) {
  const { t } = useTranslation();
  const requireAuth = useAuthGuard();
  const actions = [
    { label: t('auth.createAccount'), onPress: () => requireAuth(null, 'SignUp') },
    { label: t('auth.signIn'), onPress: () => requireAuth(null, 'SignIn') },
  ];
  return <EmptyState actions={actions} {...emptyStateProps} />;
}
