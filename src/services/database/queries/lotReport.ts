import {
  addDays,
  getStartOfDay,
  getTimestampRange,
  listDates,
  type TimestampRange,
} from '../../../domain/dates';
import {
  calculateAverageRatio,
  calculateYieldPercent,
} from '../../../domain/weights';
import type {
  DateRange,
  Grams,
  LocalDate,
  Timestamp,
} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {selectAggregateRow} from './aggregates';
import {
  createCondition,
  createRangeCondition,
  type SqlCondition,
} from './conditions';
import {CUSTOMER_NAME_COLUMN} from './nameColumns';

const TOP_CUSTOMER_COUNT = 5;

export interface DailyLotCount {
  date: LocalDate;
  lotCount: number;
}

export interface TopCustomer {
  customerId: string;
  customerName: string;
  lotCount: number;
  rawGrams: Grams;
}

/** A cancelled lot counts as received, but adds to no other figure. */
export interface LotReport {
  receivedLotCount: number;
  pickedUpLotCount: number;
  /** Of the lots received in the range. */
  rawGrams: Grams;
  /** Of the lots that entered Dried in the range, as are the ratio and the yield. */
  dryGrams: Grams;
  averageRatioHundredths: number | null;
  yieldPercent: number | null;
  /** Lots received on each day of the range, days without any included. */
  lotsPerDay: DailyLotCount[];
  /** By the raw weight received in the range. */
  topCustomers: TopCustomer[];
  /** The lots in Dried or Ready now, whatever the range. */
  inStoreDryGrams: Grams;
}

function getLotTotals(
  reader: SqlReader,
  where: SqlCondition,
): Promise<{lotCount: number; rawGrams: Grams; dryGrams: Grams}> {
  return selectAggregateRow(
    reader,
    `SELECT COUNT(*) AS lotCount, TOTAL(rawGrams) AS rawGrams, TOTAL(dryGrams) AS dryGrams
     FROM lots WHERE deleted = 0 AND stage <> 'cancelled' AND ${where.sql}`,
    where.parameters,
  );
}

/** Matches lots whose first transition to `stage` that no rollback has undone is in the range. */
function createEnteredStageCondition(
  stage: 'dried' | 'picked_up',
  {startAt, endAt}: TimestampRange,
): SqlCondition {
  // `stage` is a literal because SQLite cannot match a partial index to a parameter.
  const isSurvivingTransition = `
    stage = '${stage}' AND kind = 'transition' AND NOT EXISTS (
      SELECT 1 FROM stageEvents
      WHERE lotId = event.lotId AND kind = 'rollback' AND instr(undoneEventIds, event.id))`;
  // Only a lot received before the range can have an earlier transition.
  return createCondition(
    `lots.id IN (
       SELECT lotId FROM stageEvents event WHERE ${isSurvivingTransition} AND at >= ? AND at < ?)
     AND (createdAt >= ? OR NOT EXISTS (
       SELECT 1 FROM stageEvents event INDEXED BY stageEventsByLot
       WHERE lotId = lots.id AND ${isSurvivingTransition} AND at < ?))`,
    startAt,
    endAt,
    startAt,
    startAt,
  );
}

async function countLotsPerDay(
  reader: SqlReader,
  range: DateRange,
  timeZone: string,
): Promise<DailyLotCount[]> {
  const where = createRangeCondition(
    'createdAt',
    getTimestampRange(range, timeZone),
  );
  const lots = await reader.selectRows<{createdAt: Timestamp}>(
    `SELECT createdAt FROM lots WHERE deleted = 0 AND ${where.sql} ORDER BY createdAt`,
    where.parameters,
  );
  // Converting each day's end, and not each lot's time, keeps time zone lookups few.
  let lotIndex = 0;
  return listDates(range).map(date => {
    const endAt = getStartOfDay(addDays(date, 1), timeZone);
    const firstLotIndex = lotIndex;
    while ((lots[lotIndex]?.createdAt ?? Infinity) < endAt) {
      lotIndex += 1;
    }
    return {date, lotCount: lotIndex - firstLotIndex};
  });
}

function listTopCustomers(
  reader: SqlReader,
  where: SqlCondition,
): Promise<TopCustomer[]> {
  return reader.selectRows(
    `SELECT customerId, ${CUSTOMER_NAME_COLUMN}, COUNT(*) AS lotCount, SUM(rawGrams) AS rawGrams
     FROM lots INDEXED BY lotsByCreation
     WHERE deleted = 0 AND stage <> 'cancelled' AND ${where.sql}
     GROUP BY customerId ORDER BY SUM(rawGrams) DESC, customerName LIMIT ${TOP_CUSTOMER_COUNT}`,
    where.parameters,
  );
}

export async function getLotReport(
  reader: SqlReader,
  range: DateRange,
  timeZone: string,
): Promise<LotReport> {
  const timestampRange = getTimestampRange(range, timeZone);
  const receivedCondition = createRangeCondition('createdAt', timestampRange);
  const received = await getLotTotals(reader, receivedCondition);
  const dried = await getLotTotals(
    reader,
    createEnteredStageCondition('dried', timestampRange),
  );
  const pickedUp = await getLotTotals(
    reader,
    createEnteredStageCondition('picked_up', timestampRange),
  );
  const inStore = await getLotTotals(
    reader,
    createCondition("stage IN ('dried', 'ready')"),
  );
  const lotsPerDay = await countLotsPerDay(reader, range, timeZone);
  return {
    receivedLotCount: lotsPerDay.reduce(
      (total, day) => total + day.lotCount,
      0,
    ),
    pickedUpLotCount: pickedUp.lotCount,
    rawGrams: received.rawGrams,
    dryGrams: dried.dryGrams,
    averageRatioHundredths: calculateAverageRatio(
      dried.rawGrams,
      dried.dryGrams,
    ),
    yieldPercent: calculateYieldPercent(dried.rawGrams, dried.dryGrams),
    lotsPerDay,
    topCustomers: await listTopCustomers(reader, receivedCondition),
    inStoreDryGrams: inStore.dryGrams,
  };
}
