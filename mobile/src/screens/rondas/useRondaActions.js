import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLeaveRondaMutation } from '../../api/rondaMembers';
import { useDeleteRondaMutation } from '../../api/rondas';
import { useActionSheet, useToast } from '../../components/ui';

/**
 * The entries of a Ronda's menu and the handler of its Leave button, for the viewer's role.
 * @param {import('../../api/schema').RondaResponse} ronda
 */
export function useRondaActions({ id: rondaId, name, role, visibility, memberCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showActions } = useActionSheet();
  const { showResult } = useToast();
  const [leaveRonda] = useLeaveRondaMutation();
  const [deleteRonda] = useDeleteRondaMutation();

  async function closeOnSuccess(mutationPromise, successMessage) {
    const hasSucceeded = await showResult(mutationPromise, successMessage);
    if (hasSucceeded && navigation.isFocused()) navigation.goBack();
  }

  const editAction = {
    label: t('rondas.form.editTitle'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('EditRonda', { rondaId }),
  };
  const bansAction = {
    label: t('rondas.bans.title'),
    icon: 'person-remove-outline',
    onPress: () => navigation.navigate('RondaBans', { rondaId }),
  };
  const transferAction = {
    label: t('rondas.transfer.action'),
    icon: 'key-outline',
    onPress: () => navigation.navigate('TransferRonda', { rondaId }),
  };
  const deleteAction = {
    label: t('rondas.delete.action'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () =>
      confirmAction({
        title: t('rondas.delete.title', { name }),
        message: t('rondas.delete.message'),
        confirmLabel: t('rondas.delete.action'),
        onConfirm: () => closeOnSuccess(deleteRonda(rondaId), t('rondas.delete.done')),
      }),
  };
  const hasOtherMembers = memberCount > 1;
  const ownershipActions = hasOtherMembers ? [transferAction, deleteAction] : [deleteAction];

  function showOwnershipActions() {
    showActions({
      title: t('rondas.leave.ownerTitle'),
      message: t(hasOtherMembers ? 'rondas.leave.ownerMessage' : 'rondas.leave.soleOwnerMessage'),
      actions: ownershipActions,
    });
  }

  function confirmLeaving() {
    confirmAction({
      title: t('rondas.leave.title', { name }),
      message: t(`rondas.leave.message.${visibility}`),
      confirmLabel: t('rondas.leave.confirm'),
      onConfirm: () => closeOnSuccess(leaveRonda(rondaId), t('rondas.leave.done', { name })),
    });
  }

  const isOwner = role === 'owner';
  return {
    menuActions: isOwner ? [editAction, bansAction, ...ownershipActions] : [],
    requestLeave: isOwner ? showOwnershipActions : confirmLeaving,
  };
}
