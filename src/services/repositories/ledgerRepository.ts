import {encodeAmount} from '../../domain/decimal';
import type {PushPayload} from '../../types/api';
import type {MinorUnits, PaymentMethod, Timestamp} from '../../types/entities';
import type {Mutation} from '../../types/outbox';
import {AppError} from '../AppError';
import type {SqlReader} from '../database/Database';
import {findEntities, findEntity} from '../database/entityTables';
import type {Workspace} from '../session/workspace';
import {requireEntity} from './requireEntity';
import {getWriteTime} from './writeTime';

/** The form creates `entryId` when it opens, so that a double tap saves one entry. */
interface EntryInput {
  entryId: string;
  customerId: string;
  note: string | null;
  at: Timestamp;
}

export interface PaymentInput extends EntryInput {
  /** Positive, as the user types it. */
  amountMinor: MinorUnits;
  method: PaymentMethod;
}

export interface AdjustmentInput extends EntryInput {
  /** Negative reduces the customer's debt. */
  amountMinor: MinorUnits;
  reason: string;
}

export function buildEntryMutation(
  entryId: string,
  payload: PushPayload<'ledgerEntries'>,
): Mutation {
  return {
    table: 'ledgerEntries',
    rowId: entryId,
    op: 'upsert',
    payload,
    lotId: null,
    customerId: payload.customerId,
  };
}

async function planEntry(
  reader: SqlReader,
  {entryId, customerId, note, at}: EntryInput,
  fields: Pick<
    PushPayload<'ledgerEntries'>,
    'kind' | 'amount' | 'method' | 'reason'
  >,
): Promise<Mutation[]> {
  if (await findEntity(reader, 'ledgerEntries', entryId)) {
    return [];
  }
  return [
    buildEntryMutation(entryId, {
      ...fields,
      customerId,
      note,
      at: new Date(at).toISOString(),
    }),
  ];
}

export function planPayment(
  reader: SqlReader,
  input: PaymentInput,
): Promise<Mutation[]> {
  return planEntry(reader, input, {
    kind: 'payment',
    amount: encodeAmount(-input.amountMinor),
    method: input.method,
  });
}

export function recordPayment(
  {outbox}: Workspace,
  input: PaymentInput,
): Promise<void> {
  return outbox.saveMutations(transaction => planPayment(transaction, input));
}

export function addAdjustment(
  {outbox}: Workspace,
  input: AdjustmentInput,
): Promise<void> {
  return outbox.saveMutations(transaction =>
    planEntry(transaction, input, {
      kind: 'adjustment',
      amount: encodeAmount(input.amountMinor),
      reason: input.reason,
    }),
  );
}

/** Appends the entry `reversalId`, which negates the payment or adjustment `entryId`. */
export function voidEntry(
  {outbox}: Workspace,
  {
    reversalId,
    entryId,
    reason,
  }: {reversalId: string; entryId: string; reason: string},
): Promise<void> {
  return outbox.saveMutations(async transaction => {
    const entry = await requireEntity(transaction, 'ledgerEntries', entryId);
    const [reversal] = await findEntities(
      transaction,
      'ledgerEntries',
      'reversedEntryId',
      [entryId],
    );
    if (reversal?.id === reversalId) {
      return [];
    }
    if (reversal) {
      throw new AppError(
        'entry_already_reversed',
        `Entry ${entryId} is already reversed`,
      );
    }
    return [
      buildEntryMutation(reversalId, {
        customerId: entry.customerId,
        kind: entry.kind,
        amount: encodeAmount(-entry.amountMinor),
        method: entry.method,
        reason,
        reversedEntryId: entryId,
        isOpeningBalance: entry.isOpeningBalance,
        at: getWriteTime(entry.at),
      }),
    ];
  });
}

export function reviewHeldPayment(
  {outbox}: Workspace,
  paymentId: string,
  status: 'accepted' | 'dismissed',
): Promise<void> {
  return outbox.saveMutations(async transaction => {
    const payment = await requireEntity(transaction, 'heldPayments', paymentId);
    if (payment.status === status) {
      return [];
    }
    if (payment.status !== 'pending') {
      throw new AppError(
        'payment_already_reviewed',
        `Held payment ${paymentId} is ${payment.status}`,
      );
    }
    return [
      {
        table: 'heldPayments',
        rowId: paymentId,
        op: 'upsert',
        payload: {status},
        lotId: null,
        customerId: payment.customerId,
      },
    ];
  });
}
