import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { BrandRow } from './BrandRow';
import { useListBrandsQuery } from '../../api/catalog';
import { NoMatchingYerba } from '../../components/catalog/NoMatchingYerba';
import {
  Carousel,
  Chip,
  Column,
  IconButton,
  ListGroupItem,
  QueryView,
  RowsSkeleton,
  Screen,
  SearchField,
  SectionHeader,
  TabHeader,
  useScrollProps,
} from '../../components/ui';
import { getFlagEmoji } from '../../i18n/countries';
import { useLocale } from '../../i18n/LocaleProvider';
import { listCountries, searchBrands } from '../../lib/catalog';
import { spacing } from '../../theme';

function renderBrand({ item, index, section }) {
  return (
    <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
      <BrandRow brand={item} />
    </ListGroupItem>
  );
}

export function BrandsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatCountry } = useLocale();
  const brandsQuery = useListBrandsQuery();
  const scrollProps = useScrollProps({ onRefresh: brandsQuery.refetch });
  const [searchText, setSearchText] = useState('');
  const [selectedCountry, setSelectedCountry] = useState(null);

  const brands = brandsQuery.data ?? [];
  const countries = listCountries(brands, formatCountry);
  const matchingBrands = searchBrands(brands, searchText);
  const sections = (selectedCountry ? [selectedCountry] : countries)
    .map((country) => ({
      key: country,
      data: matchingBrands.filter((brand) => brand.country === country),
    }))
    .filter((section) => section.data.length > 0);

  return (
    <Screen>
      <TabHeader title={t('tabs.brands')}>
        <IconButton
          icon="git-compare-outline"
          label={t('compare.title')}
          onPress={() => navigation.navigate('Compare')}
        />
      </TabHeader>
      <Column gap="sm" style={styles.filters}>
        <SearchField label={t('brands.search')} value={searchText} onChangeText={setSearchText} />
        <Carousel role="radiogroup" aria-label={t('brands.country')}>
          <Chip
            label={t('common.all')}
            isSelected={selectedCountry === null}
            onPress={() => setSelectedCountry(null)}
          />
          {countries.map((country) => (
            <Chip
              key={country}
              label={`${getFlagEmoji(country)} ${formatCountry(country)}`}
              aria-label={formatCountry(country)}
              isSelected={country === selectedCountry}
              onPress={() => setSelectedCountry(country)}
            />
          ))}
        </Carousel>
      </Column>
      <SectionList
        {...scrollProps}
        sections={sections}
        renderItem={renderBrand}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={formatCountry(section.key)}
            caption={t('brands.brandCount', { count: section.data.length })}
            style={styles.sectionHeader}
          />
        )}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        ListEmptyComponent={
          <View style={styles.sectionHeader}>
            <QueryView query={brandsQuery} skeleton={<RowsSkeleton />}>
              {() => (
                <NoMatchingYerba
                  onClear={() => {
                    setSearchText('');
                    setSelectedCountry(null);
                  }}
                />
              )}
            </QueryView>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg },
  sectionHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
