import type {ErrorCode} from '../types/api';

export type AppErrorCode = ErrorCode | 'network_unreachable' | 'storage_failed';

/** A failure that the user can be told about. The `errors` translations word each code. */
export class AppError extends Error {
  readonly errorCode: AppErrorCode;

  constructor(errorCode: AppErrorCode, message: string) {
    super(message);
    this.errorCode = errorCode;
  }
}

/** Requests always fail with an `AppError`, so any other failure of a service is local. */
export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.errorCode : 'storage_failed';
}
