import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireModerator } from './RequireModerator';
import { TargetCard, TargetsSkeleton } from './TargetCard';
import { useListMergeCandidatesInfiniteQuery } from '../../api/moderation';
import { DebouncedSearchField, EmptyState, PagedList } from '../../components/ui';

function CandidateList({ reference }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const candidatesQuery = useListMergeCandidatesInfiniteQuery({ ...reference, query });
  return (
    <PagedList
      query={candidatesQuery}
      header={<DebouncedSearchField label={t('merges.search')} onChangeQuery={setQuery} />}
      renderItem={(candidate) => (
        <TargetCard
          target={candidate}
          onPress={() =>
            navigation.navigate('MergePreview', { ...reference, survivorId: candidate.id })
          }
        />
      )}
      skeleton={<TargetsSkeleton />}
      emptyState={
        <EmptyState
          artwork="sprigs"
          title={t('merges.emptyTitle')}
          message={t('merges.emptyMessage')}
        />
      }
    />
  );
}

export function MergeCandidatesScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RequireModerator title={t('merges.candidatesTitle')}>
      <CandidateList reference={route.params} />
    </RequireModerator>
  );
}
