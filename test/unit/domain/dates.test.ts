import fc from 'fast-check';
import {
  formatDateRange,
  formatLocalDateTime,
  formatShortDate,
} from '../../../src/domain/dateFormatting';
import {
  getLocalDate,
  getPresetRange,
  getRelativeTime,
  getTimestampOnDate,
  getTimestampRange,
  listDates,
} from '../../../src/domain/dates';
import {parseLocalTime, TIME_ZONE} from '../../support/entityBuilders';
import {PROPERTY_OPTIONS} from '../../support/properties';

const NOW = parseLocalTime('2027-01-08 18:42');

test('00:10 IST on 1 April belongs to 1 April', () => {
  expect(getLocalDate(Date.parse('2027-03-31T18:40Z'), TIME_ZONE)).toBe(
    '2027-04-01',
  );
});

test('every timestamp lies within the range of its own day', () => {
  fc.assert(
    fc.property(
      fc.integer({min: Date.UTC(2024, 0), max: Date.UTC(2040, 0)}),
      fc.constantFrom(TIME_ZONE, 'America/Guatemala', 'Europe/London'),
      (at, timeZone) => {
        const date = getLocalDate(at, timeZone);
        const {startAt, endAt} = getTimestampRange(
          {startDate: date, endDate: date},
          timeZone,
        );
        return startAt <= at && at < endAt;
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['today', '2027-01-08'],
  ['last7Days', '2027-01-02'],
  ['last30Days', '2026-12-10'],
] as const)('the preset %s starts on %s', (preset, startDate) => {
  expect(getPresetRange(preset, '2027-01-08')).toEqual({
    startDate,
    endDate: '2027-01-08',
  });
});

test('a range lists both ends and a leap day', () => {
  expect(listDates({startDate: '2028-02-28', endDate: '2028-03-01'})).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('a backdated entry keeps the current time of day', () => {
  expect(getTimestampOnDate('2026-12-30', NOW, TIME_ZONE)).toBe(
    parseLocalTime('2026-12-30 18:42'),
  );
});

test.each([
  ['2027-01-08 18:50', {kind: 'justNow'}],
  ['2027-01-08 18:30', {kind: 'minutesAgo', count: 12}],
  ['2027-01-08 00:10', {kind: 'hoursAgo', count: 18}],
  ['2027-01-07 23:50', {kind: 'yesterday'}],
  ['2027-01-06 23:50', {kind: 'date', date: '2027-01-06'}],
])('%s is %j at 18:42 on 8 January', (localTime, expected) => {
  expect(getRelativeTime(parseLocalTime(localTime), NOW, TIME_ZONE)).toEqual(
    expected,
  );
});

test.each([
  ['en', '8 Jan 2027, 6:42 pm'],
  ['ml', '8 ജനു 2027, 6:42 pm'],
  ['ta', '8 ஜன 2027, 6:42 pm'],
] as const)('a date in %s has Latin digits', (language, expected) => {
  expect(formatLocalDateTime(NOW, TIME_ZONE, language)).toBe(expected);
});

test.each([
  ['2027-01-07', '7 Jan'],
  ['2026-11-28', '28 Nov 2026'],
])('in 2027, %s is shortened to %s', (date, expected) => {
  expect(formatShortDate(date, 'en', '2027-01-08')).toBe(expected);
});

test.each([
  ['2027-02-08', '8 Feb 2027'],
  ['2027-02-02', '2 – 8 Feb 2027'],
  ['2027-01-10', '10 Jan – 8 Feb 2027'],
  ['2026-02-02', '2 Feb 2026 – 8 Feb 2027'],
])('a range from %s reads %s', (startDate, expected) => {
  expect(formatDateRange({startDate, endDate: '2027-02-08'}, 'en')).toBe(
    expected,
  );
});
