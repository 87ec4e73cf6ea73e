import {useMemo} from 'react';
import {useNow} from '../context/ClockContext';
import {useFacility} from '../context/FacilityContext';
import {getLocalDate} from '../domain/dates';
import type {LocalDate} from '../types/entities';

/** The current day in the facility's time zone. */
export function useToday(): LocalDate {
  const now = useNow();
  const {timeZone} = useFacility();
  return useMemo(() => getLocalDate(now, timeZone), [now, timeZone]);
}
