import { useTranslation } from 'react-i18next';

import { useBlockUserMutation } from '../../api/blocks';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAuthGuard } from '../../navigation/AuthGuard';
import { useActionSheet, useToast } from '../ui';

/**
 * @param {import('../../api/schema').UserSummary | null | undefined} user
 * @param {{onBlocked?: () => void}} [options]
 * @returns {import('../ui/ActionSheet').Action | null} Null without a user, and for the current one.
 */
export function useBlockAction(user, { onBlocked } = {}) {
  const { t } = useTranslation();
  const requireAuth = useAuthGuard();
  const { confirmAction } = useActionSheet();
  const { showResult } = useToast();
  const [blockUser] = useBlockUserMutation();
  const currentUser = useCurrentUser();
  if (!user || user.id === currentUser?.id) return null;

  const name = user.displayName;

  function confirmBlock() {
    confirmAction({
      title: t('blocks.blockTitle', { name }),
      message: t('blocks.blockMessage'),
      confirmLabel: t('blocks.block'),
      onConfirm: async () => {
        if (await showResult(blockUser(user.id), t('blocks.blocked', { name }))) onBlocked?.();
      },
    });
  }

  return {
    label: t('blocks.blockUser', { name }),
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () => requireAuth(confirmBlock),
  };
}
