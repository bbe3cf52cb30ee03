export const sendErrors = {
  empty_message: [400, 'give a title or a content'],
  unknown_channel: [400, 'no such channel'],
  invalid_token: [401, 'the send token is missing, wrong or revoked'],
  token_not_found: [404, 'no such token'],
  message_not_found: [404, 'no such message'],
  delivery_not_found: [404, 'no such delivery'],
  delivery_not_failed: [409, 'only a failed delivery can be retried'],
  idempotency_conflict: [409, 'this Idempotency-Key was used with another body'],
  too_many_tokens: [409, 'an account can have at most 20 tokens'],
  cursor_expired: [410, 'this cursor is no longer good; load the newest page again'],
  content_too_long: [413, 'content too long'],
  rate_limited: [429, 'too many sends with this token'],
} as const;
