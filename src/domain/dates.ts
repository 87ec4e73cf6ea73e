// Calendar arithmetic. Days are the facility's, never the device's.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type {DateRange, LocalDate, Timestamp} from '../types/entities';

export const MAX_TIMESTAMP: Timestamp = Number.MAX_SAFE_INTEGER;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** `startAt` is included and `endAt` is excluded. */
export interface TimestampRange {
  startAt: Timestamp;
  endAt: Timestamp;
}

const PRESET_DAY_COUNTS = {today: 1, last7Days: 7, last30Days: 30};
export type DateRangePreset = keyof typeof PRESET_DAY_COUNTS;

export type RelativeTime =
  | {kind: 'justNow' | 'yesterday'}
  | {kind: 'minutesAgo' | 'hoursAgo'; count: number}
  | {kind: 'date'; date: LocalDate};

// Exports and reports call the next functions for each row or day, so they create no moment.
function formatUtcDate(at: Timestamp): LocalDate {
  return new Date(at).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getLocalDate(at: Timestamp, timeZone: string): LocalDate {
  const minutesBehindUtc = moment.tz.zone(timeZone)?.utcOffset(at) ?? 0;
  return formatUtcDate(at - minutesBehindUtc * MINUTE_MS);
}

export function getStartOfDay(date: LocalDate, timeZone: string): Timestamp {
  const utcMidnight = Date.parse(date);
  const minutesBehindUtc = moment.tz.zone(timeZone)?.parse(utcMidnight) ?? 0;
  return utcMidnight + minutesBehindUtc * MINUTE_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDays({startDate, endDate}: DateRange): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days') + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({length: countDays(range)}, (_, dayIndex) =>
    addDays(range.startDate, dayIndex),
  );
}

export function getTimestampRange(
  {startDate, endDate}: DateRange,
  timeZone: string,
): TimestampRange {
  return {
    startAt: getStartOfDay(startDate, timeZone),
    endAt: getStartOfDay(addDays(endDate, 1), timeZone),
  };
}

/** Returns the `preset`'s range, which ends on `today`. */
export function getPresetRange(
  preset: DateRangePreset,
  today: LocalDate,
): DateRange {
  return {
    startDate: addDays(today, 1 - PRESET_DAY_COUNTS[preset]),
    endDate: today,
  };
}

/** Returns the time of day of `now` on `date`, for an entry whose form has only a date. */
export function getTimestampOnDate(
  date: LocalDate,
  now: Timestamp,
  timeZone: string,
): Timestamp {
  const dayOffset =
    countDays({startDate: getLocalDate(now, timeZone), endDate: date}) - 1;
  return moment.tz(now, timeZone).add(dayOffset, 'days').valueOf();
}

export function getRelativeDay(
  date: LocalDate,
  today: LocalDate,
): 'today' | 'yesterday' | null {
  if (date === today) {
    return 'today';
  }
  return date === addDays(today, -1) ? 'yesterday' : null;
}

/** Returns the parts of "just now", "12 min ago", "3 h ago", "Yesterday" or a date. */
export function getRelativeTime(
  at: Timestamp,
  now: Timestamp,
  timeZone: string,
): RelativeTime {
  const minuteCount = Math.floor((now - at) / MINUTE_MS);
  // Negative when the clock of the device that wrote `at` runs ahead.
  if (minuteCount < 1) {
    return {kind: 'justNow'};
  }
  if (minuteCount < 60) {
    return {kind: 'minutesAgo', count: minuteCount};
  }
  const date = getLocalDate(at, timeZone);
  switch (getRelativeDay(date, getLocalDate(now, timeZone))) {
    case 'today':
      return {kind: 'hoursAgo', count: Math.floor(minuteCount / 60)};
    case 'yesterday':
      return {kind: 'yesterday'};
    case null:
      return {kind: 'date', date};
  }
}
