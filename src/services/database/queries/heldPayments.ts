import type {HeldPayment} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {selectEntities} from '../entityTables';
import {createCondition, joinConditions} from './conditions';
import {CUSTOMER_NAME_COLUMN, MEMBER_NAME_COLUMN} from './nameColumns';

export interface HeldPaymentListItem extends HeldPayment {
  customerName: string;
  memberName: string | null;
}

/** Lists the held payments in `status`, oldest first: the facility's, or one customer's. */
export function listHeldPayments(
  reader: SqlReader,
  status: HeldPayment['status'],
  customerId?: string,
): Promise<HeldPaymentListItem[]> {
  const where = joinConditions('AND', [
    createCondition('status = ?', status),
    customerId ? createCondition('customerId = ?', customerId) : null,
  ]);
  return selectEntities<'heldPayments', HeldPaymentListItem>(
    reader,
    'heldPayments',
    `SELECT *, ${CUSTOMER_NAME_COLUMN}, ${MEMBER_NAME_COLUMN}
     FROM heldPayments WHERE ${where.sql} ORDER BY at, id`,
    where.parameters,
  );
}
