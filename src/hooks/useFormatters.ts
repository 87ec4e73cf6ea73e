import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppearance} from '../context/AppearanceContext';
import {useNow} from '../context/ClockContext';
import {useFacility} from '../context/FacilityContext';
import {
  formatDateRange,
  formatLocalDate,
  formatLocalTime,
  formatShortDate,
  type DateStyle,
} from '../domain/dateFormatting';
import {getLocalDate, getRelativeDay, getRelativeTime} from '../domain/dates';
import {
  formatAmount,
  formatSignedAmount,
  formatWeight,
  getCurrencySymbol,
  MISSING_VALUE,
} from '../domain/numberFormatting';
import type {
  DateRange,
  Grams,
  LocalDate,
  MinorUnits,
  Timestamp,
} from '../types/entities';
import {useToday} from './useToday';

// A longer label is a name, such as "Chamber 2" or "Old dryer".
const MAX_CHAMBER_NUMBER_LENGTH = 3;

/** Returns formatters bound to the facility's currency and time zone, and to the language. */
export function useFormatters() {
  const {t} = useTranslation(['common', 'lots']);
  const {language} = useAppearance();
  const {currency, timeZone} = useFacility();
  const now = useNow();
  const today = useToday();

  return useMemo(() => {
    /** Returns "Today", "Yesterday", "7 Jan" or "28 Nov 2026". */
    function formatDay(day: LocalDate | Timestamp): string {
      const date = typeof day === 'number' ? getLocalDate(day, timeZone) : day;
      const relativeDay = getRelativeDay(date, today);
      return relativeDay
        ? t(`dates.${relativeDay}`)
        : formatShortDate(date, language, today);
    }

    /** Returns "just now", "12 min ago", "3 h ago", "Yesterday" or a date. */
    function formatRelativeTime(at: Timestamp): string {
      const time = getRelativeTime(at, now, timeZone);
      switch (time.kind) {
        case 'minutesAgo':
          return t('dates.minutesAgo', {minuteCount: time.count});
        case 'hoursAgo':
          return t('dates.hoursAgo', {hourCount: time.count});
        case 'date':
          return formatDay(time.date);
        default:
          return t(`dates.${time.kind}`);
      }
    }

    return {
      currencySymbol: getCurrencySymbol(currency),
      formatAmount: (amountMinor: MinorUnits) =>
        formatAmount(amountMinor, currency),
      formatSignedAmount: (amountMinor: MinorUnits) =>
        formatSignedAmount(amountMinor, currency),
      /** Returns "52.5 kg" with a no-break space, or a dash for null. */
      formatKilograms: (weightGrams: Grams | null): string =>
        weightGrams === null
          ? MISSING_VALUE
          : `${formatWeight(weightGrams)}\u00a0${t('units.kg')}`,
      formatDay,
      formatRelativeTime,
      formatTime: (at: Timestamp) => formatLocalTime(at, timeZone),
      /** Returns "Today, 6:30 pm" or "7 Jan, 5:10 pm". */
      formatDayAndTime: (at: Timestamp) =>
        `${formatDay(at)}, ${formatLocalTime(at, timeZone)}`,
      formatLocalDate: (date: LocalDate, style?: DateStyle) =>
        formatLocalDate(date, language, style),
      formatDateRange: (range: DateRange) => formatDateRange(range, language),
      formatChamber: (chamber: string): string =>
        chamber.length > MAX_CHAMBER_NUMBER_LENGTH
          ? chamber
          : t('lots:figures.chamber', {chamber}),
      /** An anonymised or purged customer has an empty `name`. */
      formatCustomerName: (name: string | null | undefined): string =>
        name || t('removedCustomer'),
    };
  }, [t, language, currency, timeZone, now, today]);
}

export type Formatters = ReturnType<typeof useFormatters>;
