import type {DailyLotCount} from '../../services/database/queries/lotReport';
import type {DateRange} from '../../types/entities';
import {groupBy, splitIntoChunks} from '../../utils/collections';

export const DAYS_PER_WEEK = 7;
const MAX_DAILY_BAR_COUNT = 31;
const MAX_WEEKLY_BAR_COUNT = 18;

export type ChartInterval = 'day' | 'week' | 'month';

export interface ChartBucket {
  range: DateRange;
  lotCount: number;
}

export function selectChartInterval(dayCount: number): ChartInterval {
  if (dayCount <= MAX_DAILY_BAR_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_BAR_COUNT * DAYS_PER_WEEK ? 'week' : 'month';
}

function splitDays(
  days: DailyLotCount[],
  interval: ChartInterval,
): DailyLotCount[][] {
  if (interval === 'month') {
    return [
      ...groupBy(days, day => day.date.slice(0, 'YYYY-MM'.length)).values(),
    ];
  }
  return splitIntoChunks(days, interval === 'week' ? DAYS_PER_WEEK : 1);
}

/** Sums consecutive `days` for each bar. Weeks are counted from the first day. */
export function createChartBuckets(
  days: DailyLotCount[],
  interval: ChartInterval,
): ChartBucket[] {
  return splitDays(days, interval).map(bucketDays =>
    bucketDays
      .map(({date, lotCount}) => ({
        range: {startDate: date, endDate: date},
        lotCount,
      }))
      .reduce((bucket, day) => ({
        range: {...bucket.range, endDate: day.range.endDate},
        lotCount: bucket.lotCount + day.lotCount,
      })),
  );
}
