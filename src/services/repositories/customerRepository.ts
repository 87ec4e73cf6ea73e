import {encodeAmount} from '../../domain/decimal';
import type {PushPayload} from '../../types/api';
import type {Customer} from '../../types/entities';
import type {Mutation} from '../../types/outbox';
import {mapOptional} from '../../utils/objects';
import {AppError} from '../AppError';
import {findEntity} from '../database/entityTables';
import type {Workspace} from '../session/workspace';
import {requireEntity} from './requireEntity';
import {getWriteTime} from './writeTime';

/** Only an owner may give `rateMinor`. */
export type CustomerFields = Pick<
  Customer,
  'name' | 'phone' | 'preferredChannel' | 'language' | 'notes' | 'rateMinor'
>;

function encodeFields({
  rateMinor,
  ...fields
}: Partial<CustomerFields>): PushPayload<'customers'> {
  return {...fields, ratePerKg: mapOptional(rateMinor, encodeAmount)};
}

export function buildCustomerMutation(
  customerId: string,
  payload: PushPayload<'customers'>,
  op: Mutation['op'] = 'upsert',
): Mutation {
  return {
    table: 'customers',
    rowId: customerId,
    op,
    payload,
    lotId: null,
    customerId,
  };
}

/** Does nothing if `customerId` exists, so that a double tap saves one customer. */
export function createCustomer(
  {outbox}: Workspace,
  customerId: string,
  fields: CustomerFields,
): Promise<void> {
  return outbox.saveMutations(async transaction => {
    if (await findEntity(transaction, 'customers', customerId)) {
      return [];
    }
    const payload = encodeFields({
      ...fields,
      rateMinor: fields.rateMinor ?? undefined,
    });
    return [
      buildCustomerMutation(customerId, {
        ...payload,
        updatedAt: getWriteTime(),
      }),
    ];
  });
}

/** `changes` must hold only the fields that the user changed. */
export function updateCustomer(
  {outbox}: Workspace,
  customerId: string,
  changes: Partial<CustomerFields>,
): Promise<void> {
  return outbox.saveMutations(async transaction => {
    const customer = await requireEntity(transaction, 'customers', customerId);
    if (customer.anonymised) {
      throw new AppError(
        'customer_anonymised',
        `Customer ${customerId} is anonymised`,
      );
    }
    if (Object.keys(changes).length === 0) {
      return [];
    }
    return [
      buildCustomerMutation(customerId, {
        ...encodeFields(changes),
        updatedAt: getWriteTime(customer.updatedAt),
      }),
    ];
  });
}

export function deleteCustomer(
  {outbox}: Workspace,
  customerId: string,
): Promise<void> {
  return outbox.saveMutations(async transaction => {
    const customer = await requireEntity(transaction, 'customers', customerId);
    const historyRows = await transaction.selectRows(
      `SELECT id FROM lots WHERE customerId = ? AND deleted = 0
       UNION ALL SELECT id FROM ledgerEntries WHERE customerId = ? LIMIT 1`,
      [customerId, customerId],
    );
    if (historyRows.length > 0) {
      throw new AppError(
        'customer_has_history',
        `Customer ${customerId} has lots or ledger entries`,
      );
    }
    return [
      buildCustomerMutation(
        customerId,
        {updatedAt: getWriteTime(customer.updatedAt)},
        'delete',
      ),
    ];
  });
}

export function anonymiseCustomer(
  {outbox}: Workspace,
  customerId: string,
): Promise<void> {
  return outbox.saveMutations(async transaction => {
    const customer = await requireEntity(transaction, 'customers', customerId);
    const payload = {
      anonymised: true,
      updatedAt: getWriteTime(customer.updatedAt),
    };
    return customer.anonymised
      ? []
      : [buildCustomerMutation(customerId, payload)];
  });
}
