import { useTranslation } from 'react-i18next';

import { useRemoveRondaMemberMutation, useTransferRondaMutation } from '../../api/rondaMembers';
import { useActionSheet, useToast } from '../../components/ui';

/** What the owner can do to a member, each after a confirmation. */
export function useMemberManagement(rondaId, { onTransferred } = {}) {
  const { t } = useTranslation();
  const { confirmAction } = useActionSheet();
  const { showResult } = useToast();
  const [removeMember] = useRemoveRondaMemberMutation();
  const [transferRonda] = useTransferRondaMutation();

  function confirmTransfer({ id: userId, displayName: name }) {
    confirmAction({
      title: t('rondas.transfer.title', { name }),
      message: t('rondas.transfer.message'),
      confirmLabel: t('rondas.transfer.action'),
      isDestructive: false,
      onConfirm: async () => {
        const successMessage = t('rondas.transfer.done', { name });
        if (await showResult(transferRonda({ rondaId, userId }), successMessage)) onTransferred?.();
      },
    });
  }

  function confirmRemoval({ id: userId, displayName: name }) {
    confirmAction({
      title: t('rondas.removeMember.title', { name }),
      message: t('rondas.removeMember.message'),
      confirmLabel: t('rondas.removeMember.action'),
      onConfirm: () =>
        showResult(removeMember({ rondaId, userId }), t('rondas.removeMember.done', { name })),
    });
  }

  return { confirmTransfer, confirmRemoval };
}
