import { useTranslation } from 'react-i18next';

import { RondaFeed } from './RondaFeed';
import { RondaOverview } from './RondaOverview';
import { RondaSkeleton } from './RondaSkeleton';
import { useJoinPublicRonda } from './useJoinPublicRonda';
import { useLiveRefetch } from './useLiveRefetch';
import { useRondaActions } from './useRondaActions';
import { useGetRondaQuery } from '../../api/rondas';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import {
  Button,
  Card,
  EmptyState,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

function HeaderActions({ ronda }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { menuActions, requestLeave } = useRondaActions(ronda);
  const owner = [user, ...ronda.memberPreview].find((member) => member?.id === ronda.ownerId);
  return (
    <>
      {ronda.role && (
        <Button
          isCompact
          variant="secondary"
          label={t('rondas.leave.action')}
          onPress={requestLeave}
        />
      )}
      <ContentMenuButton
        variant="filled"
        title={ronda.name}
        target={{ type: 'ronda', id: ronda.id }}
        author={owner}
        actions={menuActions}
      />
    </>
  );
}

function NonMemberView({ ronda }) {
  const { t } = useTranslation();
  const { joinRonda, isJoining } = useJoinPublicRonda(ronda);
  // A moderator can also open a reported or hidden Ronda.
  const isJoinable = ronda.visibility === 'public' && !ronda.hidden;
  return (
    <>
      <RondaOverview ronda={ronda} />
      {isJoinable && (
        <Button label={t('rondas.joinRonda')} isLoading={isJoining} onPress={joinRonda} />
      )}
      <Card>
        <EmptyState
          isCompact
          title={t('rondas.membersOnlyTitle')}
          message={t('rondas.membersOnlyMessage')}
        />
      </Card>
    </>
  );
}

export function RondaDetailScreen({ route }) {
  const user = useCurrentUser();
  const rondaQuery = useGetRondaQuery(route.params.rondaId);
  // Members join and leave while the screen stays mounted, for example below Invite.
  useLiveRefetch(rondaQuery);
  // The cached role outlives an expired session, a removal and the Ronda itself.
  const cachedRonda = rondaQuery.error?.status === 404 ? undefined : rondaQuery.currentData;
  const ronda = cachedRonda && !user ? { ...cachedRonda, role: null } : cachedRonda;

  return (
    <Screen>
      <ScreenHeader>{ronda && <HeaderActions ronda={ronda} />}</ScreenHeader>
      {ronda?.role ? (
        <RondaFeed ronda={ronda} />
      ) : (
        <ScrollContent onRefresh={rondaQuery.refetch}>
          <QueryView query={rondaQuery} skeleton={<RondaSkeleton />}>
            {(loadedRonda) => <NonMemberView ronda={loadedRonda} />}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
