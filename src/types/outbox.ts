import type {ErrorCode, PushPayload, PushTable} from './api';
import type {Timestamp} from './entities';

export interface PhotoUploadPayload {
  lotId: string;
  takenAt: string;
}

/** `photoUploads` items go to `POST /photos`; all others go to `POST /sync/push`. */
export type OutboxTable = PushTable | 'photoUploads';

type PayloadsByTable = {[Table in PushTable]: PushPayload<Table>} & {
  photoUploads: PhotoUploadPayload;
};

/** One local write, as a repository describes it. */
export type Mutation<Table extends OutboxTable = OutboxTable> = {
  [Name in Table]: {
    table: Name;
    rowId: string;
    op: 'upsert' | 'delete';
    payload: PayloadsByTable[Name];
    /** The lot and the customer that the write concerns, if any. */
    lotId: string | null;
    customerId: string | null;
  };
}[Table];

/**
 * - `pending`: not yet accepted. `lastError` is set while the server waits for its parent row.
 * - `failed`: rejected; it waits for Retry or Discard.
 * - `acknowledged`: accepted, but no complete pull has brought its effects yet.
 * - `retained`: confirmed by a pull, and kept only for a replay after a server restore.
 */
export type OutboxItemStatus =
  'pending' | 'failed' | 'acknowledged' | 'retained';

export type OutboxItem<Table extends OutboxTable = OutboxTable> =
  Mutation<Table> & {
    id: string;
    sequence: number;
    /** Items that affect the same rows share it, and are rebased together. */
    aggregateId: string;
    status: OutboxItemStatus;
    attempts: number;
    lastError: ErrorCode | null;
    isReplay: boolean;
    createdAt: Timestamp;
  };
