export const generalErrors = {
  invalid_request: [400, 'the request is not valid'],
  invalid_json: [400, 'the body is not valid JSON'],
  invalid_encoding: [400, 'the body is not UTF-8'],
  not_signed_in: [401, 'sign in to do this'],
  forbidden: [403, 'this account may not do that'],
  not_found: [404, 'no such route'],
  request_too_large: [413, 'the request is too large'],
  unsupported_media_type: [415, 'this route takes application/json'],
  internal_error: [500, 'something went wrong on the server'],
  unavailable: [503, 'the server cannot take this now; try again shortly'],
} as const;
