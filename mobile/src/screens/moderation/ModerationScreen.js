import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireModerator } from './RequireModerator';
import { useListQueuesQuery } from '../../api/moderation';
import {
  ListGroup,
  ListRow,
  QueryView,
  RowsSkeleton,
  ScrollContent,
  SectionHeader,
  Tag,
} from '../../components/ui';

const MAX_SHOWN_COUNT = 99;
const SECTIONS = [
  {
    key: 'open',
    tone: 'warning',
    iconsByQueueName: {
      reports: 'flag-outline',
      pending_stores: 'storefront-outline',
      pending_brands: 'pricetag-outline',
      pending_variants: 'leaf-outline',
    },
  },
  {
    key: 'removed',
    tone: 'neutral',
    iconsByQueueName: {
      closed_stores: 'lock-closed-outline',
      hidden: 'eye-off-outline',
      suspended: 'person-remove-outline',
    },
  },
];

function QueueRow({ queue: { name, targetCount }, icon, tone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countLabel = targetCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(targetCount);
  return (
    <ListRow
      hasChevron
      icon={icon}
      title={t(`moderation.queues.${name}.title`)}
      trailing={targetCount > 0 && <Tag tone={tone} label={countLabel} />}
      onPress={() => navigation.navigate('ModerationQueue', { queueName: name })}
    />
  );
}

function QueueSections({ queues }) {
  const { t } = useTranslation();
  return SECTIONS.map(({ key, tone, iconsByQueueName }) => (
    <Fragment key={key}>
      <SectionHeader title={t(`moderation.sections.${key}`)} />
      <ListGroup>
        {queues
          .filter(({ name }) => name in iconsByQueueName)
          .map((queue) => (
            <QueueRow
              key={queue.name}
              queue={queue}
              icon={iconsByQueueName[queue.name]}
              tone={tone}
            />
          ))}
      </ListGroup>
    </Fragment>
  ));
}

function ModerationOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queuesQuery = useListQueuesQuery();
  return (
    <ScrollContent onRefresh={queuesQuery.refetch}>
      <QueryView query={queuesQuery} skeleton={<RowsSkeleton />}>
        {({ items }) => <QueueSections queues={items} />}
      </QueryView>
      <ListGroup>
        <ListRow
          hasChevron
          icon="time-outline"
          title={t('moderation.log.title')}
          onPress={() => navigation.navigate('ActionLog')}
        />
      </ListGroup>
    </ScrollContent>
  );
}

export function ModerationScreen() {
  const { t } = useTranslation();
  return (
    <RequireModerator title={t('moderation.title')}>
      <ModerationOverview />
    </RequireModerator>
  );
}
