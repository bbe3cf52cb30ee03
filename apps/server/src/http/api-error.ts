import { errors, type ErrorCode, type ErrorReply } from '@multipush/contract/errors';
import type { z } from 'zod';

export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly field: string | undefined;
  /** In seconds. */
  readonly retryAfter: number | undefined;

  constructor(code: ErrorCode, details: { message?: string; field?: string; waitMs?: number } = {}) {
    const [status, usualMessage] = errors[code];
    super(details.message ?? usualMessage);
    this.status = status;
    this.code = code;
    this.field = details.field;
    this.retryAfter = details.waitMs === undefined ? undefined : Math.max(1, Math.ceil(details.waitMs / 1000));
  }

  toJSON(): ErrorReply {
    return { code: this.code, message: this.message, field: this.field, retryAfter: this.retryAfter };
  }
}

/** For Kysely's `executeTakeFirstOrThrow`. */
export const orFail = (code: ErrorCode) => () => new ApiError(code);

export const invalidField = (field: string, fault: string) =>
  new ApiError('invalid_request', { field, message: `${field}: ${fault}` });

/** Parses a caller's input, or throws the ApiError that names its first fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { issues } = result.error;
  const ownCode = issues.map((issue) => issue.code === 'custom' && (issue.params?.code as ErrorCode)).find(Boolean);
  if (ownCode) throw new ApiError(ownCode);
  throw invalidField(issues[0]?.path.join('.').slice(0, 80) || 'body', issues[0]?.message ?? 'is not valid');
}
