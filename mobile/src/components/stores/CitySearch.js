import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useSearchCitiesQuery } from '../../api/stores';
import { getFlagEmoji } from '../../i18n/countries';
import { useLocale } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme';
import {
  AppText,
  DebouncedSearchField,
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  RowsSkeleton,
  SectionHeader,
  Sheet,
  Tag,
  useBottomInset,
  useSheet,
} from '../ui';

function CityRow({ city, onPress }) {
  const { t } = useTranslation();
  const { formatCountry } = useLocale();
  return (
    <ListRow
      leading={
        <AppText aria-hidden variant="subtitle">
          {getFlagEmoji(city.country)}
        </AppText>
      }
      title={city.name}
      subtitle={[!city.storeCount && city.region, formatCountry(city.country)]
        .filter(Boolean)
        .join(', ')}
      trailing={
        city.storeCount && <Tag label={t('stores.storeCount', { count: city.storeCount })} />
      }
      onPress={onPress}
    />
  );
}

/** Suggests the cities with the most stores, below `header`, until the user types. */
export function CitySearch({ header, onSelect }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const citiesQuery = useSearchCitiesQuery({ query });

  function renderCities(cities) {
    if (cities.length === 0) {
      return query === '' ? null : (
        <EmptyState
          isCompact
          artwork="sprigs"
          title={t('cities.noMatchTitle')}
          message={t('cities.noMatchMessage')}
        />
      );
    }
    return (
      <>
        {query === '' && <SectionHeader title={t('cities.suggestions')} />}
        <ListGroup>
          {cities.map((city) => (
            <CityRow key={city.id} city={city} onPress={() => onSelect(city)} />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <>
      <DebouncedSearchField label={t('cities.search')} onChangeQuery={setQuery} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: spacing.md, paddingBottom: bottomInset + spacing.lg }}
      >
        {query === '' && header}
        <QueryView isCompact query={citiesQuery} skeleton={<RowsSkeleton rowCount={3} />}>
          {renderCities}
        </QueryView>
      </ScrollView>
    </>
  );
}

export function CitySearchSheet({ title, header, onSelect }) {
  const { closeSheet } = useSheet();

  function selectCity(city) {
    closeSheet();
    onSelect(city);
  }

  return (
    <Sheet isTall title={title}>
      <CitySearch header={header} onSelect={selectCity} />
    </Sheet>
  );
}
