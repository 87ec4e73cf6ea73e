import {generateId} from '../../utils/generateId';
import {findEntity} from '../database/entityTables';
import {requireEntity} from '../repositories/requireEntity';
import {getWriteTime} from '../repositories/writeTime';
import type {Workspace} from '../session/workspace';
import {listLotPhotos} from './photoQueries';

/** Moves the temporary image at `sourceUri` into storage, queues its upload and returns its id. */
export async function addPhoto(
  {outbox, photoCache}: Workspace,
  lotId: string,
  sourceUri: string,
): Promise<string> {
  const photoId = generateId();
  await photoCache.importPhoto(photoId, sourceUri, () =>
    outbox.saveMutations(async transaction => {
      const {customerId} = await requireEntity(transaction, 'lots', lotId);
      const lastPhoto = (await listLotPhotos(transaction, lotId)).at(-1);
      return [
        {
          table: 'photoUploads',
          rowId: photoId,
          op: 'upsert',
          payload: {lotId, takenAt: getWriteTime(lastPhoto?.takenAt)},
          lotId,
          customerId,
        },
      ];
    }),
  );
  return photoId;
}

/** Adds the images in order. It never rejects, and one that fails does not stop the others. */
export async function addPhotos(
  workspace: Workspace,
  lotId: string,
  sourceUris: string[],
): Promise<{failedCount: number}> {
  const results = await Promise.allSettled(
    sourceUris.map(sourceUri => addPhoto(workspace, lotId, sourceUri)),
  );
  return {
    failedCount: results.filter(({status}) => status === 'rejected').length,
  };
}

/**
 * Cancels the photo's upload and queues its deletion. The deletion is sent even without a
 * `remoteId`, because an upload may be in flight or may have lost its response.
 */
export async function deletePhoto(
  {outbox, photoCache}: Workspace,
  photoId: string,
): Promise<void> {
  await outbox.saveMutations(async transaction => {
    const {lotId} = await requireEntity(transaction, 'photos', photoId);
    const lot = await findEntity(transaction, 'lots', lotId);
    await transaction.executeSql(
      "DELETE FROM outboxItems WHERE tableName = 'photoUploads' AND aggregateId = ?",
      [photoId],
    );
    return [
      {
        table: 'photos',
        rowId: photoId,
        op: 'delete',
        payload: {},
        lotId,
        customerId: lot?.customerId ?? null,
      },
    ];
  });
  await photoCache.pruneFiles();
}
