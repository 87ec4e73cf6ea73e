import {createContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {useAppearance} from '../../context/AppearanceContext';
import {useRequiredContext} from '../../context/useRequiredContext';
import {DATE_LOCALES} from '../../domain/dateLocales';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import {makeStyles, RADII} from '../../theme';
import type {DateRange, LocalDate} from '../../types/entities';
import {IconButton} from '../controls/IconButton';
import {TouchTarget} from '../controls/TouchTarget';
import {Text} from '../display/Text';

interface MonthCalendarProps {
  selectedRange: DateRange;
  onSelectDate(date: LocalDate): void;
}

const SelectionContext = createContext<MonthCalendarProps | null>(null);

interface MonthHeaderProps {
  month: Pick<Date, 'getMonth' | 'getFullYear'>;
  addMonth(monthCount: number): void;
}

function MonthHeader({month, addMonth}: MonthHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {months, weekdaysShort} = DATE_LOCALES[useAppearance().language];
  return (
    <View>
      <View style={styles.headerRow}>
        <IconButton
          icon="chevron-left"
          label={t('dates.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text
          role="heading"
          variant="rowTitle"
          align="center"
          style={styles.column}>
          {months[month.getMonth()]} {month.getFullYear()}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('dates.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.headerRow}>
        {weekdaysShort.map(weekday => (
          <Text
            key={weekday}
            variant="small"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.column}>
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

function DayCell({date}: {date?: DateData}) {
  const styles = useStyles();
  const today = useToday();
  const {formatLocalDate} = useFormatters();
  const {selectedRange, onSelectDate} = useRequiredContext(
    SelectionContext,
    'MonthCalendar',
  );
  if (!date) {
    return null;
  }

  const {dateString, day} = date;
  const {startDate, endDate} = selectedRange;
  const isEndpoint = dateString === startDate || dateString === endDate;
  const isInRange = dateString >= startDate && dateString <= endDate;
  return (
    <TouchTarget
      aria-label={formatLocalDate(dateString)}
      aria-selected={isInRange}
      disabled={dateString > today}
      onPress={() => onSelectDate(dateString)}
      style={styles.dayTarget}>
      <View
        style={[
          styles.day,
          dateString === today && styles.today,
          isInRange && styles.dayInRange,
          isEndpoint && styles.endpoint,
        ]}>
        <Text
          weight="medium"
          color={isEndpoint ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}>
          {day}
        </Text>
      </View>
    </TouchTarget>
  );
}

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

/** A month grid in the app's language. Days after the facility's today are disabled. */
export function MonthCalendar(selection: MonthCalendarProps) {
  const styles = useStyles();
  return (
    <SelectionContext value={selection}>
      <Calendar
        current={selection.selectedRange.endDate}
        customHeader={MonthHeader}
        dayComponent={DayCell}
        hideExtraDays
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </SelectionContext>
  );
}

const useStyles = makeStyles(({colors}) => ({
  calendar: {
    // The header and six weeks, so that the arrows do not move between months.
    minHeight: 356,
    paddingLeft: 0,
    paddingRight: 0,
  },
  headerRow: {flexDirection: 'row', alignItems: 'center'},
  column: {flex: 1},
  dayTarget: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
  },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  today: {borderWidth: 1, borderColor: colors.primary},
  dayInRange: {backgroundColor: colors.accentTint},
  endpoint: {backgroundColor: colors.primary},
}));
