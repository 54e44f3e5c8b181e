import { buildBrandSummary, buildVariant } from './factories';

export function buildBrandVariant(brandName, overrides) {
  const key = brandName.toLowerCase();
  const brand = buildBrandSummary({ id: `brand-${key}`, name: brandName, country: 'AR' });
  return buildVariant({ id: `variant-${key}`, brand, ...overrides });
}

export function buildTasteMatch(overrides) {
  return {
    verdict: 'recommended',
    matchPercent: 94,
    traits: ['smooth', 'mild'],
    referenceVariant: buildBrandVariant('Playadito'),
    ...overrides,
  };
}

export function buildRecommendations(overrides) {
  const items = [buildBrandVariant('Kraus', buildTasteMatch())];
  return { items, nextCursor: null, hasLikedReviews: true, ...overrides };
}

export function buildStatistics(overrides) {
  return {
    checkinCount: 12,
    longestStreak: 7,
    currentStreak: 2,
    months: [
      { month: '2027-02-01', checkinCount: 0 },
      { month: '2027-03-01', checkinCount: 12 },
    ],
    hours: [
      { hour: 8, checkinCount: 3 },
      { hour: 17, checkinCount: 9 },
    ],
    topVariants: [{ variant: buildVariant(), checkinCount: 8 }],
    countries: [{ country: 'UY', checkinCount: 12 }],
    ...overrides,
  };
}
