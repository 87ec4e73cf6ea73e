// Rows that only the server writes, predicted so that balances and logs are right offline.
import {planChargeEntries, type LotState} from '../../../domain/lotRules';
import {NOTIFYING_STAGES} from '../../../domain/stages';
import type {
  Channel,
  LedgerEntry,
  Lot,
  NotificationLog,
  StageEvent,
} from '../../../types/entities';
import type {OutboxItem} from '../../../types/outbox';
import {LEDGER_ENTRY_DEFAULTS} from './applyItem';

/** Above any change sequence, so that a predicted message sorts after the server's. */
const FIRST_PROVISIONAL_MESSAGE_SEQUENCE = 2 ** 50;

const QUEUED_LOG_FIELDS = {
  changeSequence: null,
  status: 'queued',
  error: null,
  attemptCount: 0,
} as const;

export function predictChargeEntries(
  lot: Lot,
  state: LotState,
  serverEntries: LedgerEntry[],
  memberId: string,
): LedgerEntry[] {
  const plan = planChargeEntries(lot, state, serverEntries);
  const commonFields = {
    changeSequence: null,
    at: lot.updatedAt,
    byMemberId: memberId,
  };
  // The digit in each id sorts a reversal before its replacement.
  const entries: LedgerEntry[] = plan.reversals.map(({entry, cause}) => ({
    ...entry,
    ...commonFields,
    id: `provisional-0-${entry.id}`,
    amountMinor: -entry.amountMinor,
    reversedEntryId: entry.id,
    reversalCause: cause,
  }));
  if (plan.needsNewCharge) {
    entries.push({
      ...LEDGER_ENTRY_DEFAULTS,
      ...commonFields,
      id: `provisional-1-${lot.id}`,
      customerId: lot.customerId,
      kind: 'charge',
      amountMinor: state.chargeMinor,
      lotId: lot.id,
      lotCode: lot.code,
      rawGrams: lot.rawGrams,
      rateMinor: state.rateMinor,
    });
  }
  return entries;
}

export function predictStageLogs(
  lot: Lot,
  localEvents: StageEvent[],
  serverLogs: NotificationLog[],
  channel: Channel,
): NotificationLog[] {
  return localEvents
    .filter(
      event =>
        event.kind === 'transition' && NOTIFYING_STAGES.includes(event.stage),
    )
    .filter(event => !serverLogs.some(log => log.stageEventId === event.id))
    .map((event, index) => ({
      ...QUEUED_LOG_FIELDS,
      id: `provisional-${event.id}`,
      lotId: lot.id,
      customerId: lot.customerId,
      stageEventId: event.id,
      stage: event.stage,
      messageSequence: FIRST_PROVISIONAL_MESSAGE_SEQUENCE + index,
      deliveryIndex: 0,
      channel,
      text: null,
      at: event.at,
    }));
}

export function predictResendLogs(
  items: OutboxItem<'notificationLogs'>[],
  serverLogs: NotificationLog[],
): NotificationLog[] {
  return items.flatMap(item => {
    const newestLog = serverLogs
      .filter(log => log.stageEventId === item.payload.stageEventId)
      .sort((left, right) => left.deliveryIndex - right.deliveryIndex)
      .at(-1);
    if (
      newestLog?.status !== 'failed' ||
      serverLogs.some(log => log.id === item.rowId)
    ) {
      return [];
    }
    return {
      ...newestLog,
      ...QUEUED_LOG_FIELDS,
      id: item.rowId,
      deliveryIndex: newestLog.deliveryIndex + 1,
      at: item.createdAt,
    };
  });
}
