import { getOpenStatus, listWeekdays, WEEKDAYS } from './openingHours';
// Model-written patterns. The expected values come from OpenStreetMap's opening_hours 3.15.0.
import referenceCases from '../../test/openingHoursCases.json';

function parseHours(textByWeekday) {
  const parseIntervals = (text) =>
    [...text.matchAll(/(\S+)-(\S+)/g)].map(([, open, close]) => ({ open, close }));
  return (
    textByWeekday &&
    Object.fromEntries(
      Object.entries(textByWeekday).map(([weekday, text]) => [weekday, parseIntervals(text)]),
    )
  );
}

/** `localTime` is a weekday and a time in Tokyo, which is not the time zone of the test run. */
function getStatusAt(textByWeekday, localTime) {
  const [weekday, time] = localTime.split(' ');
  const now = new Date(`2027-03-${15 + WEEKDAYS.indexOf(weekday)}T${time}:00+09:00`);
  return getOpenStatus(parseHours(textByWeekday), 'Asia/Tokyo', now);
}

describe.each(referenceCases)('$name', ({ hours, expected }) => {
  it.each(Object.entries(expected))('%s is %s', (localTime, status) => {
    expect(getStatusAt(hours, localTime).status).toBe(status);
  });
});

describe('nextChange', () => {
  it('is the start of the next shift during a break', () => {
    const { nextChange } = getStatusAt({ mon: '09:00-13:00 17:00-20:00' }, 'mon 14:00');

    expect(nextChange).toEqual({ weekday: 'mon', time: '17:00', isWithinDay: true });
  });

  it('is in the next week after the last shift', () => {
    const { nextChange } = getStatusAt({ tue: '09:00-13:00' }, 'sat 14:00');

    expect(nextChange).toEqual({ weekday: 'tue', time: '09:00', isWithinDay: false });
  });

  it('skips midnight between adjacent intervals', () => {
    const { nextChange } = getStatusAt({ sun: '20:00-24:00', mon: '00:00-03:00' }, 'sun 22:00');

    expect(nextChange).toEqual({ weekday: 'mon', time: '03:00', isWithinDay: true });
  });

  it('is null for a store that never closes', () => {
    const hours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, '00:00-24:00']));

    expect(getStatusAt(hours, 'wed 12:00')).toEqual({ status: 'open', nextChange: null });
  });
});

it("reads the device's clock when it does not know timeZone", () => {
  const hours = parseHours({ wed: '12:00-12:01' });

  expect(getOpenStatus(hours, 'Europe/Unknown', new Date(2027, 2, 10, 12)).status).toBe('open');
});

it.each([
  [0, 'sun'],
  [1, 'mon'],
])('listWeekdays(%i) starts on %s', (weekStartsOn, expected) => {
  expect(listWeekdays(weekStartsOn)[0]).toBe(expected);
});
