/** Lengths are in characters, and a character is a code point. */
export const limits = {
  title: 100,
  content: 50_000,
  url: 2048,
  params: 20,
  paramName: 64,
  paramValue: 1000,
  targetsPerSend: 20,
  key: 200,
  escalationSeconds: 86_400,
  idempotencyKey: 200,
  name: 50,
  tokensPerUser: 20,
  instancesPerUser: 100,
  devicesPerUser: 50,
  heartbeatsPerUser: 100,
  pageSize: 50,
  largestPage: 200,
  /** 50,000 emoji take 600 KB as JSON escapes or as a URL-encoded form. */
  requestBytes: 1024 * 1024,
  codeResendSeconds: 60,
} as const;
