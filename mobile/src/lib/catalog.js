import { matchesSearch } from './text';

const PRODUCER_COUNTRIES = ['AR', 'BR', 'PY', 'UY'];

/** @param {import('../api/schema').VariantSummary} variant */
export function getFullName(variant) {
  return `${variant.brand.name} ${variant.name}`;
}

/** The producing countries first, then the others alphabetically. */
export function listCountries(brands, formatCountry) {
  const countries = [...new Set(brands.map((brand) => brand.country))];
  const producers = PRODUCER_COUNTRIES.filter((country) => countries.includes(country));
  const others = countries
    .filter((country) => !PRODUCER_COUNTRIES.includes(country))
    .sort((first, second) => formatCountry(first).localeCompare(formatCountry(second)));
  return [...producers, ...others];
}

export function searchBrands(brands, query) {
  return brands.filter((brand) =>
    brand.variants.some((variant) => matchesSearch(getFullName(variant), query)),
  );
}

/** The variants that match `query`, with those of `preferredBrandId` first. */
export function searchVariants(brands, query, preferredBrandId) {
  const variants = brands
    .flatMap((brand) => brand.variants)
    .filter((variant) => matchesSearch(getFullName(variant), query));
  const isPreferred = (variant) => variant.brand.id === preferredBrandId;
  return [...variants.filter(isPreferred), ...variants.filter((variant) => !isPreferred(variant))];
}
