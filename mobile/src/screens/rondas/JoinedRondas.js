import { useTranslation } from 'react-i18next';

import { JoinedRondaCard } from './JoinedRondaCard';
import { useLiveRefetch } from './useLiveRefetch';
import { useListJoinedRondasQuery } from '../../api/rondas';
import { GuestState } from '../../components/auth/GuestState';
import { Card, EmptyState, QueryView, Skeleton } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { radii } from '../../theme';

function Introduction({ isGuest = false }) {
  const { t } = useTranslation();
  const State = isGuest ? GuestState : EmptyState;
  return (
    <Card>
      <State
        isCompact
        artwork="circle"
        title={t('rondas.introTitle')}
        message={t('rondas.introMessage')}
      />
    </Card>
  );
}

function JoinedRondaCards() {
  const rondasQuery = useListJoinedRondasQuery();
  // A tab stays mounted, so its counts of new check-ins and stories would go stale.
  useLiveRefetch(rondasQuery);

  return (
    <QueryView
      isCompact
      query={rondasQuery}
      skeleton={<Skeleton height={146} radius={radii.card} />}
    >
      {(rondas) =>
        rondas.length > 0 ? (
          rondas.map((ronda) => <JoinedRondaCard key={ronda.id} ronda={ronda} />)
        ) : (
          <Introduction />
        )
      }
    </QueryView>
  );
}

export function JoinedRondas() {
  return useCurrentUser() ? <JoinedRondaCards /> : <Introduction isGuest />;
}
