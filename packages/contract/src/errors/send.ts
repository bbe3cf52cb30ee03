import { limits } from '../limits.ts';

export const sendErrors = {
  empty_message: [400, 'give a title or a content'],
  unknown_channel: [400, 'no such channel'],
  invalid_token: [401, 'the send token is missing, wrong or revoked'],
  token_not_found: [404, 'no such token'],
  message_not_found: [404, 'no such message'],
  delivery_not_found: [404, 'no such delivery'],
  file_not_found: [404, 'this file has been deleted, or its address has expired'],
  delivery_not_failed: [409, 'only a delivery that has failed, or waits for its next attempt, can be retried'],
  idempotency_conflict: [409, 'this Idempotency-Key was used with another body'],
  too_many_tokens: [409, `an account can have at most ${limits.tokensPerUser} tokens`],
  cursor_expired: [410, 'this cursor is no longer good; load the newest page again'],
  content_too_long: [413, 'content too long'],
  files_too_large: [413, "the message's files are too large"],
  too_many_files: [413, 'the message has too many files'],
  rate_limited: [429, 'too many sends with this token'],
} as const;
