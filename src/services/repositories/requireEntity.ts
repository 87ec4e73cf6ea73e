import type {SyncTable} from '../../types/api';
import type {EntitiesByTable} from '../../types/entities';
import {AppError} from '../AppError';
import type {SqlReader} from '../database/Database';
import {findEntity} from '../database/entityTables';

/** Returns the row even if it is deleted: work on a deleted row restores it. */
export async function requireEntity<Table extends SyncTable>(
  reader: SqlReader,
  table: Table,
  id: string,
): Promise<EntitiesByTable[Table]> {
  const entity = await findEntity(reader, table, id);
  if (!entity) {
    throw new AppError('not_found', `Table ${table} has no row with id ${id}`);
  }
  return entity;
}
