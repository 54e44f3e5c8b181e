import { createFormatters } from './formatters';

it.each([
  ['es-AR', 'metric', 0.64, '650 m'],
  ['es-AR', 'metric', 0.99, '1 km'],
  ['es-AR', 'metric', 2.34, '2,3 km'],
  ['pt-BR', 'metric', 1204.4, '1.204 km'],
  ['en-US', 'us', 0.01, '0.1 mi'],
  ['en-US', 'us', 25, '16 mi'],
])('%s with %s units formats %d km as %s', (localeTag, measurementSystem, distanceKm, expected) => {
  const { formatDistance } = createFormatters({ localeTag, measurementSystem });

  expect(formatDistance(distanceKm)).toBe(expected.replace(' ', '\u00a0'));
});
