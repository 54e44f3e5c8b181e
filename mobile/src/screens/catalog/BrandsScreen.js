import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { BrandListOptions } from './BrandListOptions';
import { BrandRow } from './BrandRow';
import { buildBrandSections } from './brandSections';
import { useListBrandsQuery } from '../../api/catalog';
import { NoMatchingYerba } from '../../components/catalog/NoMatchingYerba';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { RecommendationSection } from '../../components/recommendations/RecommendationSection';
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
import { useRefresh } from '../../hooks/useRefresh';
import { getFlagEmoji } from '../../i18n/countries';
import { useLocale } from '../../i18n/LocaleProvider';
import { listCountries } from '../../lib/catalog';
import { spacing } from '../../theme';

function renderBrand({ item, index, section }) {
  return (
    <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
      <BrandRow brand={item} showsCountry={!section.country} />
    </ListGroupItem>
  );
}

export function BrandsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatCountry } = useLocale();
  const brandsQuery = useListBrandsQuery();
  const refreshScreen = useRefresh(['Catalog']);
  const scrollProps = useScrollProps({ onRefresh: refreshScreen });
  const [searchText, setSearchText] = useState('');
  const [selectedCountry, setSelectedCountry] = useState(null);
  const [variantStyle, setVariantStyle] = useState(null);
  const [sortKey, setSortKey] = useState('name');

  const brands = brandsQuery.data ?? [];
  const countries = listCountries(brands, formatCountry);
  const sections = buildBrandSections(brands, {
    countries: selectedCountry ? [selectedCountry] : countries,
    searchText,
    style: variantStyle,
    sortKey,
  });

  return (
    <Screen>
      <TabHeader title={t('tabs.brands')}>
        <IconButton
          icon="bookmark-outline"
          label={t('wishlist.title')}
          onPress={() => navigation.navigate('Wishlist')}
        />
        <IconButton
          icon="git-compare-outline"
          label={t('compare.title')}
          onPress={() => navigation.navigate('Compare')}
        />
      </TabHeader>
      <Column gap="sm" style={styles.filters}>
        <OfflineBanner />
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
            title={
              section.country
                ? formatCountry(section.country)
                : t(`brandOptions.sortKeys.${sortKey}`)
            }
            caption={t('brands.brandCount', { count: section.data.length })}
            style={styles.sectionHeader}
          />
        )}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        ListHeaderComponent={
          brandsQuery.data && (
            <Column gap="sm" style={styles.listHeader}>
              {!searchText && !selectedCountry && <RecommendationSection />}
              <BrandListOptions
                sortKey={sortKey}
                variantStyle={variantStyle}
                onChangeSortKey={setSortKey}
                onChangeVariantStyle={setVariantStyle}
              />
            </Column>
          )
        }
        ListEmptyComponent={
          <View style={styles.sectionHeader}>
            <QueryView query={brandsQuery} skeleton={<RowsSkeleton />}>
              {() => (
                <NoMatchingYerba
                  searchText={searchText}
                  onClear={() => {
                    setSearchText('');
                    setVariantStyle(null);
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
  listHeader: { paddingTop: spacing.sm },
  sectionHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
