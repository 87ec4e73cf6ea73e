import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type {Timestamp} from '../types/entities';

/** Lists the IANA zones that a country uses, which leaves out obsolete aliases. */
export function listTimeZones(): string[] {
  const timeZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set(timeZones)].sort();
}

/** Returns "Africa / Dar es Salaam". */
export function formatTimeZoneName(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').replace(/\//g, ' / ');
}

/** Returns "GMT+05:30". */
export function formatUtcOffset(timeZone: string, at: Timestamp): string {
  return moment.tz(at, timeZone).format('[GMT]Z');
}
