import {findEntity} from '../database/entityTables';
import {requireEntity} from '../repositories/requireEntity';
import {getWriteTime} from '../repositories/writeTime';
import type {Workspace} from '../session/workspace';
import {listLotPhotos} from './photoQueries';

/** A temporary image from the camera or the gallery, with the id that its photo will have. */
export interface DraftPhoto {
  id: string;
  uri: string;
}

/** Stores the image and queues its upload. A repeat saves nothing, so a double tap adds one photo. */
export function addPhoto(
  {outbox, photoCache}: Workspace,
  lotId: string,
  {id: photoId, uri}: DraftPhoto,
): Promise<void> {
  return photoCache.importPhoto(photoId, uri, () =>
    outbox.saveMutations(async transaction => {
      if (await findEntity(transaction, 'photos', photoId)) {
        return [];
      }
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
}

/** Adds `drafts` in order. It never rejects, and one that fails does not stop the others. */
export async function addPhotos(
  workspace: Workspace,
  lotId: string,
  drafts: DraftPhoto[],
): Promise<{failedCount: number}> {
  const results = await Promise.allSettled(
    drafts.map(draft => addPhoto(workspace, lotId, draft)),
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
