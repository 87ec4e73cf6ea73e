import {getErrorCode} from '../../services/AppError';

/** Whether the server refused the code itself, so that sending it again cannot succeed. */
export function isOtpError(error: unknown): boolean {
  return ['otp_incorrect', 'otp_expired', 'otp_attempts_exceeded'].includes(
    getErrorCode(error),
  );
}
