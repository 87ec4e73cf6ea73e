import type {ErrorCode} from '../../types/api';
import {AppError} from '../AppError';

// 401 waits for a sign-in, 409 for a replay or a parent row, 408 and 429 for time to pass.
const TEMPORARY_CLIENT_STATUSES = [401, 408, 409, 429];

/** The server, or a proxy in front of it, answered with an error status. */
export class HttpError extends AppError {
  readonly status: number;
  readonly serverErrorCode: ErrorCode;

  constructor(status: number, errorCode: ErrorCode, message: string) {
    super(errorCode, message);
    this.status = status;
    this.serverErrorCode = errorCode;
  }

  /** Whether repeating the same request would fail again. */
  get isPermanent(): boolean {
    return (
      this.status >= 400 &&
      this.status < 500 &&
      !TEMPORARY_CLIENT_STATUSES.includes(this.status)
    );
  }
}
