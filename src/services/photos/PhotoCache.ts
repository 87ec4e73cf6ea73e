import type {Photo, Timestamp} from '../../types/entities';
import type {Session} from '../../types/session';
import {Mutex} from '../../utils/Mutex';
import type {Database} from '../database/Database';
import type {PhotoDirectory} from './PhotoDirectory';
import {pruneFiles} from './pruneFiles';

const MAX_CACHE_BYTE_COUNT = 200 * 1024 * 1024;

/** Holds a membership's photo files: those taken on this device, and those downloaded on demand. */
export class PhotoCache {
  private readonly mutex = new Mutex();
  private readonly accessTimes = new Map<string, Timestamp>();
  private readonly directory: PhotoDirectory;
  private readonly database: Database;
  private readonly session: Session;
  private isClosed = false;

  constructor(directory: PhotoDirectory, database: Database, session: Session) {
    this.directory = directory;
    this.database = database;
    this.session = session;
  }

  /** Stores the file, then runs `saveRow`. A prune between the two would delete the file. */
  importPhoto(
    photoId: string,
    sourceUri: string,
    saveRow: () => Promise<void>,
  ): Promise<void> {
    const {directory} = this;
    return this.mutex.runExclusive(async () => {
      await directory.files.importFile(
        sourceUri,
        directory.getFileName(photoId),
      );
      await saveRow();
    });
  }

  /** Returns a URI for `Image`, after a download if the device lacks the file. */
  async loadPhotoUri({
    id,
    remoteId,
  }: Pick<Photo, 'id' | 'remoteId'>): Promise<string> {
    this.accessTimes.set(id, Date.now());
    let uri = await this.directory.getFileUri(id);
    if (uri === null && remoteId !== null) {
      await this.downloadPhoto(id, remoteId);
      uri = await this.directory.getFileUri(id);
    }
    if (uri === null) {
      throw new Error(`No file for the photo with id ${id}`);
    }
    return uri;
  }

  /** Never rejects: the next call deletes what this one could not. */
  pruneFiles(): Promise<void> {
    return this.mutex
      .runExclusive(async () => {
        if (!this.isClosed) {
          await pruneFiles(this.directory, this.database, {
            maxByteCount: MAX_CACHE_BYTE_COUNT,
            accessTimes: this.accessTimes,
          });
        }
      })
      .catch(error => console.warn('Pruning the photo cache failed.', error));
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isClosed = true;
    });
  }

  private async downloadPhoto(
    photoId: string,
    remoteId: string,
  ): Promise<void> {
    const {serverUrl, token} = this.session;
    const {files} = this.directory;
    const fileName = this.directory.getFileName(photoId);
    await files.downloadFile(
      `${serverUrl}/photos/${remoteId}`,
      {Authorization: `Bearer ${token}`},
      fileName,
    );
    if (this.isClosed) {
      // The membership's data may have been erased during the download.
      await files.deleteFile(fileName);
    } else {
      await this.pruneFiles();
    }
  }
}
