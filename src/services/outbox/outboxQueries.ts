import type {Customer, Lot} from '../../types/entities';
import type {OutboxItem} from '../../types/outbox';
import {indexById} from '../../utils/collections';
import type {SqlReader} from '../database/Database';
import {findEntities} from '../database/entityTables';
import {selectItems} from './outboxTable';

export interface UnsyncedItem {
  item: OutboxItem;
  lot: Lot | undefined;
  customer: Customer | undefined;
}

/** Returns the oldest `limit` items with `status`, each with the rows that name it for the user. */
export async function listUnsyncedItems(
  reader: SqlReader,
  status: 'pending' | 'failed',
  limit: number,
): Promise<UnsyncedItem[]> {
  const items = await selectItems(reader, 'status = ?', [status], limit);
  const lots = indexById(
    await findEntities(
      reader,
      'lots',
      'id',
      items.flatMap(item => item.lotId ?? []),
    ),
  );
  const customers = indexById(
    await findEntities(
      reader,
      'customers',
      'id',
      items.flatMap(item => item.customerId ?? []),
    ),
  );
  return items.map(item => ({
    item,
    lot: lots.get(item.lotId ?? ''),
    customer: customers.get(item.customerId ?? ''),
  }));
}
