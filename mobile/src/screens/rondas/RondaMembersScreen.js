import { useTranslation } from 'react-i18next';

import { MemberList } from './MemberList';
import { useMemberManagement } from './useMemberManagement';
import { useGetRondaQuery } from '../../api/rondas';
import { IconButton, Screen, ScreenHeader, useActionSheet } from '../../components/ui';

export function RondaMembersScreen({ route }) {
  const { rondaId } = route.params;
  const { t } = useTranslation();
  const { showActions } = useActionSheet();
  const { confirmTransfer, confirmRemoval } = useMemberManagement(rondaId);
  const isOwner = useGetRondaQuery(rondaId).data?.role === 'owner';

  function renderMenuButton(member) {
    const actions = [
      {
        label: t('rondas.transfer.action'),
        icon: 'key-outline',
        onPress: () => confirmTransfer(member),
      },
      {
        label: t('rondas.removeMember.action'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: () => confirmRemoval(member),
      },
    ];
    return (
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        color="onSurfaceVariant"
        label={t('rondas.members.manage', { name: member.displayName })}
        onPress={() => showActions({ title: member.displayName, actions })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('rondas.members.title')} />
      <MemberList
        rondaId={rondaId}
        getRowProps={(member) => ({ action: isOwner && renderMenuButton(member) })}
      />
    </Screen>
  );
}
