// Reads the outbox's upload items and records their outcomes.
import type {ServerRow} from '../../types/api';
import type {OutboxItem} from '../../types/outbox';
import type {SqlStatement} from '../../types/sqlite';
import type {SqlReader} from '../database/Database';
import {buildSaveStatements, findEntity} from '../database/entityTables';
import type {Outbox} from '../outbox/Outbox';
import {filterItems, selectItems} from '../outbox/outboxTable';
import {rebaseAggregates} from '../outbox/rebase';

export type UploadItem = OutboxItem<'photoUploads'>;
export type UploadItemChanges = Partial<
  Pick<UploadItem, 'status' | 'lastError' | 'attempts'>
>;

export async function findNextUploadItem(
  reader: SqlReader,
  previousSequence: number,
): Promise<UploadItem | undefined> {
  const items = await selectItems(
    reader,
    "status = 'pending' AND tableName = 'photoUploads' AND sequence > ?",
    [previousSequence],
    1,
  );
  return filterItems(items, 'photoUploads')[0];
}

async function rebasePhoto(
  {database, memberId}: Outbox,
  item: UploadItem,
  planStatements: (reader: SqlReader) => Promise<SqlStatement[]>,
): Promise<void> {
  await database.runTransaction(async transaction =>
    rebaseAggregates(
      transaction,
      memberId,
      [item.aggregateId],
      await planStatements(transaction),
    ),
  );
  database.changes.emit();
}

/**
 * Stores the server's `row` and retains `item`. The item skips `acknowledged`, which a pull that
 * began before the upload would confirm without bringing the row.
 */
export function completeUploadItem(
  outbox: Outbox,
  item: UploadItem,
  row: ServerRow<'photos'>,
): Promise<void> {
  return rebasePhoto(outbox, item, async reader => {
    const {changeSequence, remoteId, deleted} = row;
    const photo = await findEntity(reader, 'photos', item.rowId);
    // A pull or a deletion during the upload is newer than `row`.
    const savedPhotos =
      photo?.changeSequence === null
        ? [{...photo, changeSequence, remoteId, deleted}]
        : [];
    return [
      ...buildSaveStatements('photos', savedPhotos),
      {
        sql: "UPDATE outboxItems SET status = 'retained', retainedAt = ?, attempts = 0, lastError = NULL WHERE id = ?",
        parameters: [Date.now(), item.id],
      },
    ];
  });
}

export function deleteUploadItem(
  outbox: Outbox,
  item: UploadItem,
): Promise<void> {
  return rebasePhoto(outbox, item, async () => [
    {sql: 'DELETE FROM outboxItems WHERE id = ?', parameters: [item.id]},
  ]);
}

export async function updateUploadItem(
  {database}: Outbox,
  item: UploadItem,
  changes: UploadItemChanges,
): Promise<void> {
  const {status, lastError, attempts} = {...item, ...changes};
  await database.runBatch(async () => [
    {
      sql: 'UPDATE outboxItems SET status = ?, lastError = ?, attempts = ? WHERE id = ?',
      parameters: [status, lastError, attempts, item.id],
    },
  ]);
  database.changes.emit();
}
