import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PublicRondaList } from './PublicRondaList';
import { TopicFilter } from './TopicFilter';
import { useListPublicRondasInfiniteQuery } from '../../api/rondas';
import { Column, Screen, ScreenHeader, SearchField } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export function RondaSearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [topic, setTopic] = useState(null);
  const query = useDebouncedValue(searchText.trim());
  const rondasQuery = useListPublicRondasInfiniteQuery({ query, topic });

  return (
    <Screen>
      <ScreenHeader title={t('rondas.discover')} />
      <PublicRondaList
        query={rondasQuery}
        emptyTitle={t('rondas.noMatchTitle')}
        header={
          <Column gap="sm">
            <SearchField
              autoFocus
              label={t('rondas.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <TopicFilter value={topic} onChange={setTopic} />
          </Column>
        }
      />
    </Screen>
  );
}
