// Projects the items that affect only their own row id.
import type {SyncTable} from '../../../types/api';
import type {
  EntitiesByTable,
  LedgerEntry,
  Photo,
} from '../../../types/entities';
import type {OutboxItem} from '../../../types/outbox';
import {groupBy, indexById} from '../../../utils/collections';
import type {SqlReader} from '../../database/Database';
import {findEntities} from '../../database/entityTables';
import {filterItems} from '../outboxTable';
import {
  applyCustomerItem,
  applyFacilityItem,
  createEntryFromItem,
  LEDGER_ENTRY_DEFAULTS,
} from './applyItem';
import type {LocalChange} from './localChange';

async function projectEdits<Table extends SyncTable, Item extends OutboxItem>(
  reader: SqlReader,
  table: Table,
  items: Item[],
  applyItem: (
    entity: EntitiesByTable[Table] | undefined,
    item: Item,
  ) => EntitiesByTable[Table] | undefined,
): Promise<LocalChange[]> {
  const itemsByRowId = groupBy(items, item => item.rowId);
  const serverEntities = indexById(
    await findEntities(reader, table, 'id', [...itemsByRowId.keys()]),
  );
  return [...itemsByRowId].flatMap(([rowId, rowItems]) => {
    const serverEntity = serverEntities.get(rowId);
    const entity = rowItems.reduce(applyItem, serverEntity);
    return entity ? {aggregateId: rowId, table, entity, serverEntity} : [];
  });
}

function applyPhotoItem(
  photo: Photo | undefined,
  item: OutboxItem<'photos' | 'photoUploads'>,
): Photo | undefined {
  if (item.table === 'photos') {
    return photo && {...photo, deleted: true};
  }
  const {lotId, takenAt} = item.payload;
  return (
    photo ?? {
      id: item.rowId,
      changeSequence: null,
      lotId,
      remoteId: null,
      deleted: false,
      takenAt: Date.parse(takenAt),
    }
  );
}

async function projectLedgerEntries(
  reader: SqlReader,
  items: OutboxItem<'ledgerEntries'>[],
  memberId: string,
): Promise<LocalChange[]> {
  const ids = items.map(item => item.rowId);
  const knownRows = indexById([
    ...(await findEntities(reader, 'ledgerEntries', 'id', ids)),
    ...(await findEntities(reader, 'heldPayments', 'id', ids)),
  ]);
  // Another owner's void of the same entry must not count twice.
  const serverReversals = await findEntities(
    reader,
    'ledgerEntries',
    'reversedEntryId',
    items.flatMap(item => item.payload.reversedEntryId ?? []),
  );
  const reversedIds = new Set(
    serverReversals.map(entry => entry.reversedEntryId),
  );
  return items.flatMap((item): LocalChange[] => {
    const entity = createEntryFromItem(item, memberId);
    if (knownRows.has(entity.id) || reversedIds.has(entity.reversedEntryId)) {
      return [];
    }
    return [{aggregateId: item.aggregateId, table: 'ledgerEntries', entity}];
  });
}

async function projectPaymentReviews(
  reader: SqlReader,
  items: OutboxItem<'heldPayments'>[],
): Promise<LocalChange[]> {
  const ids = items.map(item => item.rowId);
  const heldPayments = indexById(
    await findEntities(reader, 'heldPayments', 'id', ids),
  );
  const serverEntries = indexById(
    await findEntities(reader, 'ledgerEntries', 'id', ids),
  );
  return items.flatMap(({rowId: aggregateId, payload}): LocalChange[] => {
    const serverEntity = heldPayments.get(aggregateId);
    if (!serverEntity) {
      return [];
    }
    const {status: serverStatus, ...payment} = serverEntity;
    const status = serverStatus === 'pending' ? payload.status : serverStatus;
    const review: LocalChange = {
      aggregateId,
      table: 'heldPayments',
      entity: {...payment, status},
      serverEntity,
    };
    if (status === 'dismissed' || serverEntries.has(aggregateId)) {
      return [review];
    }
    const entry: LedgerEntry = {
      ...LEDGER_ENTRY_DEFAULTS,
      ...payment,
      changeSequence: null,
      kind: 'payment',
    };
    return [review, {aggregateId, table: 'ledgerEntries', entity: entry}];
  });
}

export async function projectRows(
  reader: SqlReader,
  items: OutboxItem[],
  memberId: string,
): Promise<LocalChange[]> {
  const photoItems = [
    ...filterItems(items, 'photoUploads'),
    ...filterItems(items, 'photos'),
  ];
  return [
    ...(await projectEdits(
      reader,
      'facilities',
      filterItems(items, 'facilities'),
      applyFacilityItem,
    )),
    ...(await projectEdits(
      reader,
      'customers',
      filterItems(items, 'customers'),
      applyCustomerItem,
    )),
    ...(await projectEdits(reader, 'photos', photoItems, applyPhotoItem)),
    ...(await projectLedgerEntries(
      reader,
      filterItems(items, 'ledgerEntries'),
      memberId,
    )),
    ...(await projectPaymentReviews(
      reader,
      filterItems(items, 'heldPayments'),
    )),
  ];
}
