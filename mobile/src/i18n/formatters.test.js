import { createFormatters } from './formatters';

it.each([
  [true, /16:35$/],
  [false, /4:35\sPM$/],
])('formats a dateTime with uses24hourClock=%s', (uses24hourClock, expectedPattern) => {
  const { formatDate } = createFormatters({ localeTag: 'en-US', uses24hourClock });

  expect(formatDate('2027-01-06T16:35:00-03:00', 'dateTime')).toMatch(expectedPattern);
});
