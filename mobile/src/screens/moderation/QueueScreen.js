import { useTranslation } from 'react-i18next';

import { RequireModerator } from './RequireModerator';
import { TargetCard, TargetsSkeleton } from './TargetCard';
import { useListQueueTargetsInfiniteQuery } from '../../api/moderation';
import { useOpenTarget } from '../../components/moderation/useOpenTarget';
import { EmptyState, PagedList } from '../../components/ui';

function TargetList({ queueName }) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const targetsQuery = useListQueueTargetsInfiniteQuery(queueName);
  return (
    <PagedList
      query={targetsQuery}
      renderItem={(target) => (
        <TargetCard target={target} onPress={() => openTarget(target.type, target.id)} />
      )}
      skeleton={<TargetsSkeleton />}
      emptyState={
        <EmptyState
          title={t('moderation.emptyTitle')}
          message={t(`moderation.queues.${queueName}.empty`)}
        />
      }
    />
  );
}

export function QueueScreen({ route }) {
  const { t } = useTranslation();
  const { queueName } = route.params;
  return (
    <RequireModerator title={t(`moderation.queues.${queueName}.title`)}>
      <TargetList queueName={queueName} />
    </RequireModerator>
  );
}
