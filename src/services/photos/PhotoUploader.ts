import type {ErrorCode} from '../../types/api';
import {CoalescingRunner} from '../../utils/CoalescingRunner';
import {AppError} from '../AppError';
import {findEntity} from '../database/entityTables';
import {HttpError} from '../http/HttpError';
import type {ApiClient} from '../http/apiClient';
import type {Outbox} from '../outbox/Outbox';
import type {PhotoDirectory} from './PhotoDirectory';
import {
  completeUploadItem,
  deleteUploadItem,
  findNextUploadItem,
  updateUploadItem,
  type UploadItem,
} from './uploadItems';

export const MAX_UPLOAD_ATTEMPT_COUNT = 5;

// These wait for a sign-in or for time to pass, and say nothing about the photo.
const PAUSING_STATUSES = [401, 429];

/** Sends the outbox's photos one at a time, apart from sync, so that it never delays other work. */
export class PhotoUploader {
  private readonly runner = new CoalescingRunner(() => this.executeRun());
  private readonly abortController = new AbortController();
  private readonly outbox: Outbox;
  private readonly api: ApiClient;
  private readonly directory: PhotoDirectory;

  constructor(outbox: Outbox, api: ApiClient, directory: PhotoDirectory) {
    this.outbox = outbox;
    this.api = api;
    this.directory = directory;
  }

  /** Tries each pending upload once, oldest first. It never rejects. */
  requestUploads(): Promise<void> {
    return this.runner.requestRun();
  }

  /** Aborts the upload in flight, which stays pending. */
  close(): Promise<void> {
    this.abortController.abort();
    return this.runner.waitUntilIdle();
  }

  private get isClosed(): boolean {
    return this.abortController.signal.aborted;
  }

  private async executeRun(): Promise<void> {
    let previousSequence = 0;
    try {
      while (!this.isClosed) {
        const item = await findNextUploadItem(
          this.outbox.database,
          previousSequence,
        );
        if (!item) {
          return;
        }
        await this.processItem(item);
        previousSequence = item.sequence;
      }
    } catch (error) {
      // The remaining items stay pending until the next run.
      if (!(error instanceof AppError)) {
        console.warn('A photo upload run failed.', error);
      }
    }
  }

  private async processItem(item: UploadItem): Promise<void> {
    if ((await this.directory.getFileUri(item.rowId)) === null) {
      return this.abandonItem(item, 'invalid_image');
    }
    const lot = await findEntity(
      this.outbox.database,
      'lots',
      item.payload.lotId,
    );
    if (!lot || lot.changeSequence === null) {
      return this.blockItem(item);
    }
    try {
      const form = await this.buildForm(item);
      const row = await this.api.photos.uploadPhoto(
        form,
        this.abortController.signal,
      );
      await completeUploadItem(this.outbox, item, row);
    } catch (error) {
      if (error instanceof HttpError) {
        return this.handleErrorResponse(item, error);
      }
      if (this.isClosed || !(error instanceof AppError)) {
        throw error;
      }
      // Offline, this rejects and ends the run, so the attempt is not counted.
      await this.api.server.checkHealth();
      await this.countFailedAttempt(item, 'service_unavailable');
    }
  }

  private async buildForm({rowId, payload}: UploadItem): Promise<FormData> {
    const form = new FormData();
    form.append('photoId', rowId);
    form.append('lotId', payload.lotId);
    form.append('takenAt', payload.takenAt);
    await this.directory.files.appendFileToForm(
      form,
      'file',
      this.directory.getFileName(rowId),
    );
    return form;
  }

  private async handleErrorResponse(
    item: UploadItem,
    error: HttpError,
  ): Promise<void> {
    const errorCode = error.serverErrorCode;
    if (PAUSING_STATUSES.includes(error.status)) {
      throw error;
    }
    if (errorCode === 'parent_missing') {
      return this.blockItem(item);
    }
    if (errorCode === 'row_purged') {
      return this.abandonItem(item, errorCode);
    }
    return error.isPermanent
      ? this.failItem(item, errorCode)
      : this.countFailedAttempt(item, errorCode);
  }

  private countFailedAttempt(
    item: UploadItem,
    errorCode: ErrorCode,
  ): Promise<void> {
    const attempts = item.attempts + 1;
    // Retry keeps `attempts`, so the remainder gives each Retry a full set.
    return attempts % MAX_UPLOAD_ATTEMPT_COUNT === 0
      ? this.failItem({...item, attempts}, errorCode)
      : updateUploadItem(this.outbox, item, {attempts, lastError: null});
  }

  private async blockItem(item: UploadItem): Promise<void> {
    if (item.lastError !== 'parent_missing') {
      await updateUploadItem(this.outbox, item, {lastError: 'parent_missing'});
    }
  }

  private failItem(item: UploadItem, lastError: ErrorCode): Promise<void> {
    return updateUploadItem(this.outbox, item, {status: 'failed', lastError});
  }

  /** Ends an upload that can never succeed. A replay is dropped, as the user has nothing to decide. */
  private abandonItem(item: UploadItem, errorCode: ErrorCode): Promise<void> {
    return item.isReplay
      ? deleteUploadItem(this.outbox, item)
      : this.failItem(item, errorCode);
  }
}
