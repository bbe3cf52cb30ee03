const REASONS: [code: RegExp, reason: string][] = [
  [/^(ENOTFOUND|EAI_)/, 'The host name was not found'],
  [/^ECONNREFUSED/, 'The connection was refused'],
  [/UNREACH$/, 'The host cannot be reached'],
  [/TIME(D)?OUT$/, 'The connection timed out'],
  [/^(ECONNRESET|EPIPE|UND_ERR_SOCKET)/, 'The connection closed before an answer'],
  [/CERT|LEAF_SIGNATURE/, 'The TLS certificate is not trusted'],
  [/SSL|TLS|^EPROTO$/, 'The TLS handshake failed'],
];

/** Says why a call got no answer. Only the error's code is used, since its message may quote the URL. */
export function networkReason(error: unknown, signal: AbortSignal) {
  if (signal.aborted) return 'No answer in time';
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  if (typeof code !== 'string') return 'The connection failed';
  const reason = REASONS.find(([pattern]) => pattern.test(code))?.[1] ?? 'The connection failed';
  return `${reason} (${code})`;
}
