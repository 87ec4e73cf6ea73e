import type {Lot, MinorUnits, Stage} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {selectEntities} from '../entityTables';
import {CUSTOMER_NAME_COLUMN} from './nameColumns';

export interface BatchLot extends Lot {
  customerName: string;
  /** Null means the facility's rate. */
  customerRateMinor: MinorUnits | null;
  /** Null unless the lot is in Drying. */
  chamber: string | null;
}

/** Lists every lot in the active `stage`, in order of intake. */
export function listBatchLots(
  reader: SqlReader,
  stage: Stage,
): Promise<BatchLot[]> {
  return selectEntities<'lots', BatchLot>(
    reader,
    'lots',
    `SELECT lots.*, ${CUSTOMER_NAME_COLUMN},
       (SELECT rateMinor FROM customers WHERE id = lots.customerId) AS customerRateMinor,
       (SELECT chamber FROM stageEvents
        WHERE lotId = lots.id AND kind = 'transition' AND stage = lots.stage
        ORDER BY at DESC LIMIT 1) AS chamber
     FROM lots WHERE stage = ? AND deleted = 0 ORDER BY createdAt, code`,
    [stage],
  );
}
