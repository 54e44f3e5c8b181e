import { useTranslation } from 'react-i18next';

import { DecisionButtons } from './DecisionButtons';
import { RequireModerator } from './RequireModerator';
import { TargetCard, TargetsSkeleton } from './TargetCard';
import { TargetLinks } from './TargetLinks';
import { TargetMedia } from './TargetMedia';
import { useGetTargetQuery, useListOpenReportsInfiniteQuery } from '../../api/moderation';
import { useOpenTarget } from '../../components/moderation/useOpenTarget';
import {
  Avatar,
  ListRow,
  PagedList,
  QueryView,
  RowsSkeleton,
  ScrollContent,
  SectionHeader,
} from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import { useLocale } from '../../i18n/LocaleProvider';

/** @param {{report: import('../../api/schema').OpenReportResponse}} props */
function ReportRow({ report: { reporter, reason, details, createdAt } }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useLocale();
  const openTarget = useOpenTarget();
  const byline = `${reporter.displayName} · ${formatRelativeTime(createdAt)}`;
  return (
    <ListRow
      leading={<Avatar user={reporter} />}
      title={t(`moderation.reasons.${reason}`)}
      subtitle={details ? `${details}\n${byline}` : byline}
      onPress={() => openTarget('user', reporter.id)}
    />
  );
}

function TargetDetail({ target }) {
  const { t } = useTranslation();
  const reportsQuery = useListOpenReportsInfiniteQuery({
    targetType: target.type,
    targetId: target.id,
  });
  const refreshScreen = useRefresh(['Moderation']);
  const hasReports = target.reportCount > 0;
  return (
    <>
      <PagedList
        isGrouped
        query={reportsQuery}
        onRefresh={refreshScreen}
        renderItem={(report) => <ReportRow report={report} />}
        skeleton={hasReports && <RowsSkeleton rowCount={1} />}
        header={
          <>
            <TargetCard target={target}>
              {target.mediaUrl && <TargetMedia target={target} />}
            </TargetCard>
            <TargetLinks target={target} />
            {hasReports && <SectionHeader title={t('moderation.queues.reports.title')} />}
          </>
        }
      />
      <DecisionButtons target={target} />
    </>
  );
}

function TargetLoader({ reference }) {
  const targetQuery = useGetTargetQuery(reference);
  const target = targetQuery.error?.status === 404 ? undefined : targetQuery.currentData;
  if (target) return <TargetDetail target={target} />;
  return (
    <ScrollContent>
      <QueryView query={targetQuery} skeleton={<TargetsSkeleton />} />
    </ScrollContent>
  );
}

export function TargetScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RequireModerator title={t(`moderation.types.${route.params.targetType}`)}>
      <TargetLoader reference={route.params} />
    </RequireModerator>
  );
}
