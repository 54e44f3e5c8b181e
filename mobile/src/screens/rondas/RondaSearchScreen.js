import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PublicRondaList } from './PublicRondaList';
import { TopicFilter } from './TopicFilter';
import { useListPublicRondasInfiniteQuery } from '../../api/rondas';
import { Column, DebouncedSearchField, Screen, ScreenHeader } from '../../components/ui';

export function RondaSearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState(null);
  const rondasQuery = useListPublicRondasInfiniteQuery({ query, topic });

  return (
    <Screen>
      <ScreenHeader title={t('rondas.discover')} />
      <PublicRondaList
        query={rondasQuery}
        emptyTitle={t('rondas.noMatchTitle')}
        header={
          <Column gap="sm">
            <DebouncedSearchField autoFocus label={t('rondas.search')} onChangeQuery={setQuery} />
            <TopicFilter value={topic} onChange={setTopic} />
          </Column>
        }
      />
    </Screen>
  );
}
