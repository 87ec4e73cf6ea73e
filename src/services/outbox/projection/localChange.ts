import type {SyncTable} from '../../../types/api';
import type {EntitiesByTable} from '../../../types/entities';

/** A row as unconfirmed items leave it, beside the server's version of it. */
export interface LocalChange {
  aggregateId: string;
  table: SyncTable;
  entity: EntitiesByTable[SyncTable];
  /** Absent if the server has not sent the row. */
  serverEntity?: EntitiesByTable[SyncTable];
}
