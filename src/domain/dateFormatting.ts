import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type {
  DateRange,
  Language,
  LocalDate,
  Timestamp,
} from '../types/entities';
import {DATE_LOCALES} from './dateLocales';
import {getLocalDate} from './dates';

moment.defineLocale('ml', {...DATE_LOCALES.ml});
moment.defineLocale('ta', {...DATE_LOCALES.ta});
// `defineLocale` also selects the locale globally.
moment.locale('en');

const DATE_PATTERNS = {
  full: 'D MMM YYYY',
  dayMonth: 'D MMM',
  day: 'D',
  weekday: 'ddd',
  month: 'MMM',
  monthYear: 'MMM YYYY',
};
export type DateStyle = keyof typeof DATE_PATTERNS;

/** Returns "7 Jan 2027" in the default `style`. Digits are Latin in every language. */
export function formatLocalDate(
  date: LocalDate,
  language: Language,
  style: DateStyle = 'full',
): string {
  return moment.utc(date).locale(language).format(DATE_PATTERNS[style]);
}

function isSamePeriod(
  left: LocalDate,
  right: LocalDate,
  period: 'month' | 'year',
): boolean {
  return moment.utc(left).isSame(moment.utc(right), period);
}

/** Returns "7 Jan" within the year of `today`, and "28 Nov 2026" otherwise. */
export function formatShortDate(
  date: LocalDate,
  language: Language,
  today: LocalDate,
): string {
  const style = isSamePeriod(date, today, 'year') ? 'dayMonth' : 'full';
  return formatLocalDate(date, language, style);
}

/** Returns "2 – 8 Jan 2027": the start leaves out what it shares with the end. */
export function formatDateRange(
  {startDate, endDate}: DateRange,
  language: Language,
): string {
  const endText = formatLocalDate(endDate, language);
  if (startDate === endDate) {
    return endText;
  }
  const startText = isSamePeriod(startDate, endDate, 'month')
    ? formatLocalDate(startDate, language, 'day')
    : formatShortDate(startDate, language, endDate);
  return `${startText} – ${endText}`;
}

/** Returns "5:10 pm". */
export function formatLocalTime(at: Timestamp, timeZone: string): string {
  return moment.tz(at, timeZone).format('h:mm a');
}

/** Returns "7 Jan 2027, 5:10 pm". */
export function formatLocalDateTime(
  at: Timestamp,
  timeZone: string,
  language: Language,
): string {
  const dateText = formatLocalDate(getLocalDate(at, timeZone), language);
  return `${dateText}, ${formatLocalTime(at, timeZone)}`;
}
