import type {ErrorCode} from '../../types/api';
import type {Photo} from '../../types/entities';
import type {OutboxItemStatus} from '../../types/outbox';
import type {SqlReader} from '../database/Database';
import {selectEntities} from '../database/entityTables';
import {selectRowsIn} from '../database/statements';

export type UploadState = 'pending' | 'failed' | 'uploaded';

interface UploadColumns {
  uploadState: UploadState;
  /** The outbox item of a pending or failed upload. */
  uploadItemId: string | null;
  uploadError: ErrorCode | null;
}

export type LotPhoto = Photo & UploadColumns;

/** Returns the lot's photos, oldest first; none if the lot is deleted. */
export function listLotPhotos(
  reader: SqlReader,
  lotId: string,
): Promise<LotPhoto[]> {
  // The unary plus keeps SQLite on the aggregate index.
  return selectEntities<'photos', UploadColumns>(
    reader,
    'photos',
    `SELECT photos.*, COALESCE(uploads.status, 'uploaded') AS uploadState,
       uploads.id AS uploadItemId, uploads.lastError AS uploadError
     FROM photos
     JOIN lots ON lots.id = photos.lotId
     LEFT JOIN outboxItems AS uploads ON uploads.aggregateId = photos.id
       AND uploads.tableName = 'photoUploads' AND +uploads.status IN ('pending', 'failed')
     WHERE photos.lotId = ? AND NOT photos.deleted AND NOT lots.deleted
     ORDER BY photos.takenAt, photos.id`,
    [lotId],
  );
}

/** Returns those of `photoIds` that `listLotPhotos` would list for some lot. */
export async function findVisiblePhotoIds(
  reader: SqlReader,
  photoIds: string[],
): Promise<Set<string>> {
  const rows = await selectRowsIn<{id: string}>(
    reader,
    `SELECT photos.id FROM photos JOIN lots ON lots.id = photos.lotId
     WHERE NOT photos.deleted AND NOT lots.deleted AND photos.id`,
    photoIds,
  );
  return new Set(rows.map(row => row.id));
}

/** Maps each of `photoIds` that has an upload item to that item's status. */
export async function findUploadStatuses(
  reader: SqlReader,
  photoIds: string[],
): Promise<Map<string, OutboxItemStatus>> {
  const rows = await selectRowsIn<{rowId: string; status: OutboxItemStatus}>(
    reader,
    "SELECT rowId, status FROM outboxItems WHERE tableName = 'photoUploads' AND aggregateId",
    photoIds,
  );
  return new Map(rows.map(row => [row.rowId, row.status]));
}
