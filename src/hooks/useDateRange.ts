import {useMemo, useState} from 'react';
import {getPresetRange, type DateRangePreset} from '../domain/dates';
import type {DateRange} from '../types/entities';
import {useToday} from './useToday';

export interface DateRangeState {
  range: DateRange;
  preset: DateRangePreset | 'custom';
  selectRange(selection: DateRangePreset | DateRange): void;
}

/** The state of a `DateRangePicker`. A preset's range moves on at midnight. */
export function useDateRange(
  initialSelection: DateRangePreset | DateRange,
): DateRangeState {
  const today = useToday();
  const [selection, selectRange] = useState(initialSelection);
  return useMemo(
    () =>
      typeof selection === 'string'
        ? {
            range: getPresetRange(selection, today),
            preset: selection,
            selectRange,
          }
        : {range: selection, preset: 'custom', selectRange},
    [selection, today],
  );
}
