import type {HeldPayment} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {selectEntities} from '../entityTables';
import {createCondition, joinConditions} from './conditions';
import {CUSTOMER_NAME_COLUMN, MEMBER_NAME_COLUMN} from './nameColumns';

export interface PendingHeldPayment extends HeldPayment {
  customerName: string;
  memberName: string | null;
}

/** Lists the payments awaiting approval, oldest first: the facility's, or one customer's. */
export function listPendingHeldPayments(
  reader: SqlReader,
  customerId?: string,
): Promise<PendingHeldPayment[]> {
  const where = joinConditions('AND', [
    createCondition("status = 'pending'"),
    customerId ? createCondition('customerId = ?', customerId) : null,
  ]);
  return selectEntities<'heldPayments', PendingHeldPayment>(
    reader,
    'heldPayments',
    `SELECT *, ${CUSTOMER_NAME_COLUMN}, ${MEMBER_NAME_COLUMN}
     FROM heldPayments WHERE ${where.sql} ORDER BY at, id`,
    where.parameters,
  );
}
