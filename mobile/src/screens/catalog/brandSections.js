import { searchBrands } from '../../lib/catalog';

const compareRatings = (first, second) => (second.rating ?? 0) - (first.rating ?? 0);
const compareReviewCounts = (first, second) => second.reviewCount - first.reviewCount;

const COMPARATORS = {
  rating: (first, second) => compareRatings(first, second) || compareReviewCounts(first, second),
  reviewCount: (first, second) =>
    compareReviewCounts(first, second) || compareRatings(first, second),
};

function filterVariants(brand, style) {
  return { ...brand, variants: brand.variants.filter((variant) => variant.style === style) };
}

/**
 * One section for each of `countries` when sorted by name, which is the order of `brands`.
 * Otherwise one ranking across them, whose section has no `country`.
 */
export function buildBrandSections(brands, { countries, searchText, style, sortKey }) {
  const styleBrands = style ? brands.map((brand) => filterVariants(brand, style)) : brands;
  const matches = searchBrands(styleBrands, searchText).filter((brand) =>
    countries.includes(brand.country),
  );
  const sections =
    sortKey === 'name'
      ? countries.map((country) => ({
          key: country,
          country,
          data: matches.filter((brand) => brand.country === country),
        }))
      : [{ key: sortKey, data: matches.sort(COMPARATORS[sortKey]) }];
  return sections.filter((section) => section.data.length > 0);
}
