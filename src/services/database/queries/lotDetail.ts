import {compareEvents} from '../../../domain/lotRules';
import type {
  Customer,
  NotificationLog,
  StageEvent,
} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {findEntity, selectEntities} from '../entityTables';
import {listLotsByIds, type LotListItem} from './lots';
import {MEMBER_NAME_COLUMN} from './nameColumns';

export interface AttributedStageEvent extends StageEvent {
  /** Null if the member has not been synced. */
  memberName: string | null;
}

export interface LotDetail {
  lot: LotListItem;
  /** Null while a first sync has stored the lot but not its customer. */
  customer: Customer | null;
  /** Oldest first, undone events and rollbacks included. */
  events: AttributedStageEvent[];
  /** Newest first. */
  notificationLogs: NotificationLog[];
  hasLedgerEntries: boolean;
}

/** Null if the lot does not exist or is deleted. */
export async function findLotDetail(
  reader: SqlReader,
  lotId: string,
): Promise<LotDetail | null> {
  const [lot] = await listLotsByIds(reader, [lotId]);
  if (!lot) {
    return null;
  }
  const events = await selectEntities<'stageEvents', AttributedStageEvent>(
    reader,
    'stageEvents',
    `SELECT *, ${MEMBER_NAME_COLUMN}
     FROM stageEvents WHERE lotId = ? ORDER BY rowid`,
    [lotId],
  );
  const notificationLogs = await selectEntities(
    reader,
    'notificationLogs',
    `SELECT * FROM notificationLogs WHERE lotId = ?
     ORDER BY messageSequence DESC, deliveryIndex DESC`,
    [lotId],
  );
  const entryRows = await reader.selectRows(
    'SELECT 1 FROM ledgerEntries WHERE lotId = ? LIMIT 1',
    [lotId],
  );
  return {
    lot,
    customer: await findEntity(reader, 'customers', lot.customerId),
    events: events.sort(compareEvents),
    notificationLogs,
    hasLedgerEntries: entryRows.length > 0,
  };
}
