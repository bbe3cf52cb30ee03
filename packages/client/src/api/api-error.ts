import type { ErrorCode, ErrorReply } from '@multipush/contract/errors';

/** `network` and `timeout` stand for a request that the server never answered. */
export type FailureCode = ErrorCode | 'network' | 'timeout';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: FailureCode;
  readonly status: number | undefined;
  readonly field: string | undefined;
  readonly retryAfter: number | undefined;

  constructor({ code, message, field, retryAfter }: Omit<ErrorReply, 'code'> & { code: FailureCode }, status?: number) {
    super(message);
    this.code = code;
    this.status = status;
    this.field = field;
    this.retryAfter = retryAfter;
  }
}

export const hasCode = (error: unknown, ...codes: FailureCode[]) =>
  error instanceof ApiError && codes.includes(error.code);

/** The wrong guess that sets off a lock names the wait too. */
export const isLockedOut = (error: unknown) =>
  error instanceof ApiError &&
  error.retryAfter !== undefined &&
  hasCode(error, 'sign_in_locked', 'wrong_code', 'wrong_password', 'wrong_current_password');

export const isUnreachable = (error: unknown) => hasCode(error, 'network', 'timeout', 'unavailable');
