import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateRangeState} from '../../hooks/useDateRange';
import {useFormatters} from '../../hooks/useFormatters';
import type {DateRange, LocalDate} from '../../types/entities';
import {Button} from '../controls/Button';
import {PillFilters} from '../controls/PillFilters';
import {BottomSheet} from '../overlays/BottomSheet';
import {useSheet} from '../overlays/useSheet';
import {MonthCalendar} from './MonthCalendar';

interface Draft {
  range: DateRange;
  /** False between the tap on the first day and the tap on the last. */
  isComplete: boolean;
}

function addDateToDraft({range, isComplete}: Draft, date: LocalDate): Draft {
  if (isComplete) {
    return {range: {startDate: date, endDate: date}, isComplete: false};
  }
  return {
    range:
      date < range.startDate
        ? {...range, startDate: date}
        : {...range, endDate: date},
    isComplete: true,
  };
}

/** Pills for today, 7 days, 30 days and custom: `<DateRangePicker {...useDateRange('today')} />`. */
export function DateRangePicker({range, preset, selectRange}: DateRangeState) {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatters();
  const sheet = useSheet();
  const [draft, setDraft] = useState<Draft>({range, isComplete: true});

  function selectPreset(nextPreset: DateRangeState['preset']) {
    if (nextPreset === 'custom') {
      setDraft({range, isComplete: true});
      sheet.open();
    } else {
      selectRange(nextPreset);
    }
  }

  function applyDraft() {
    selectRange(draft.range);
    sheet.close();
  }

  return (
    <>
      <PillFilters
        label={t('dates.period')}
        value={preset}
        onChange={selectPreset}
        choices={[
          {value: 'today', label: t('dates.today')},
          {value: 'last7Days', label: t('dates.last7Days')},
          {value: 'last30Days', label: t('dates.last30Days')},
          {value: 'custom', label: t('dates.custom'), icon: 'calendar'},
        ]}
      />
      <BottomSheet
        {...sheet.props}
        layout="flush"
        title={formatDateRange(draft.range)}
        subtitle={t('dates.rangeHint')}
        actions={<Button label={t('dates.useDates')} onPress={applyDraft} />}>
        <MonthCalendar
          selectedRange={draft.range}
          onSelectDate={date => setDraft(addDateToDraft(draft, date))}
        />
      </BottomSheet>
    </>
  );
}
