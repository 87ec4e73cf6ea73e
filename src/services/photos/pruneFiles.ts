import type {Timestamp} from '../../types/entities';
import type {OutboxItemStatus} from '../../types/outbox';
import type {Database} from '../database/Database';
import type {PhotoDirectory, PhotoFile} from './PhotoDirectory';
import {findUploadStatuses, findVisiblePhotoIds} from './photoQueries';

interface PruneOptions {
  /** The limit on the files of uploaded photos. Other files do not count towards it. */
  maxByteCount: number;
  /** When each photo was last displayed. The default is its file's `modifiedAt`. */
  accessTimes?: Map<string, Timestamp>;
}

/** Keeps this device's uploads first, because a replay needs them, then the most recently used. */
function selectEvictedFiles(
  files: PhotoFile[],
  uploadStatuses: Map<string, OutboxItemStatus>,
  {maxByteCount, accessTimes}: PruneOptions,
): PhotoFile[] {
  const getAccessTime = (file: PhotoFile) =>
    accessTimes?.get(file.photoId) ?? file.modifiedAt;
  const newestFiles = [...files].sort(
    (first, second) => getAccessTime(second) - getAccessTime(first),
  );
  const evictedFiles: PhotoFile[] = [];
  let byteCount = 0;
  for (const file of [
    ...newestFiles.filter(({photoId}) => uploadStatuses.has(photoId)),
    ...newestFiles.filter(({photoId}) => !uploadStatuses.has(photoId)),
  ]) {
    byteCount += file.byteCount;
    if (byteCount > maxByteCount) {
      evictedFiles.push(file);
    }
  }
  return evictedFiles;
}

/**
 * Deletes the files of photos that are no longer shown, and those beyond `maxByteCount`.
 * It never deletes the file of a pending or failed upload.
 */
export async function pruneFiles(
  directory: PhotoDirectory,
  database: Database,
  options: PruneOptions,
): Promise<void> {
  const files = await directory.listFiles();
  const photoIds = files.map(file => file.photoId);
  const {uploadStatuses, visibleIds} = await database.readSnapshot(
    async reader => ({
      uploadStatuses: await findUploadStatuses(reader, photoIds),
      visibleIds: await findVisiblePhotoIds(reader, photoIds),
    }),
  );
  const deletableFiles = files.filter(({photoId}) => {
    const status = uploadStatuses.get(photoId);
    return status !== 'pending' && status !== 'failed';
  });
  const orphanedFiles = deletableFiles.filter(
    file => !visibleIds.has(file.photoId),
  );
  const evictedFiles = selectEvictedFiles(
    deletableFiles.filter(file => visibleIds.has(file.photoId)),
    uploadStatuses,
    options,
  );
  for (const {fileName} of [...orphanedFiles, ...evictedFiles]) {
    await directory.files.deleteFile(fileName);
  }
}
