import type {Channel, Timestamp} from '../../types/entities';
import type {SqlReader} from './Database';

export interface SyncMetadata {
  cursor: string | null;
  /** When a pull last reached its end. Null until the first sync is complete. */
  lastSyncedAt: Timestamp | null;
  /** The highest lot number that this device has used or heard of. */
  lastLotNumber: number;
  /** The channels for which the server has a gateway. */
  availableChannels: Channel[];
}

type SyncMetadataRow = Omit<SyncMetadata, 'availableChannels'> & {
  availableChannels: string;
};

export async function getSyncMetadata(
  reader: SqlReader,
): Promise<SyncMetadata> {
  const [row] = await reader.selectRows<SyncMetadataRow>(
    'SELECT * FROM syncMetadata',
  );
  if (!row) {
    throw new Error('Table syncMetadata has no row');
  }
  return {...row, availableChannels: JSON.parse(row.availableChannels)};
}
