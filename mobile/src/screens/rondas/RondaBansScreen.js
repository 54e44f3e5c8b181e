import { useTranslation } from 'react-i18next';

import { useDeleteRondaBanMutation, useListRondaBansInfiniteQuery } from '../../api/rondaMembers';
import { Button, EmptyState, PagedList, Screen, ScreenHeader, useToast } from '../../components/ui';
import { UserRow } from '../../components/users/UserRow';

function AllowBackButton({ rondaId, user: { id: userId, displayName: name } }) {
  const { t } = useTranslation();
  const { showResult } = useToast();
  const [deleteBan, { isLoading }] = useDeleteRondaBanMutation();
  return (
    <Button
      isCompact
      variant="tonal"
      label={t('rondas.bans.allow')}
      aria-label={t('rondas.bans.allowNamed', { name })}
      disabled={isLoading}
      onPress={() => showResult(deleteBan({ rondaId, userId }), t('rondas.bans.allowed', { name }))}
    />
  );
}

export function RondaBansScreen({ navigation, route }) {
  const { rondaId } = route.params;
  const { t } = useTranslation();
  const bansQuery = useListRondaBansInfiniteQuery(rondaId);
  return (
    <Screen>
      <ScreenHeader title={t('rondas.bans.title')} />
      <PagedList
        isGrouped
        query={bansQuery}
        renderItem={(user) => (
          <UserRow user={user} action={<AllowBackButton rondaId={rondaId} user={user} />} />
        )}
        emptyState={
          <EmptyState
            artwork="circle"
            title={t('rondas.bans.emptyTitle')}
            message={t('rondas.bans.message')}
            actions={[{ label: t('common.done'), onPress: navigation.goBack }]}
          />
        }
      />
    </Screen>
  );
}
