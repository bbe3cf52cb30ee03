import { useState } from 'react';

// Neither Hermes nor a page on plain HTTP has `crypto.randomUUID`, and a key need not be secret.
export const newIdempotencyKey = () => `${Date.now()}-${Math.random().toString(36).slice(2)}`;

/**
 * A request that got no answer may have gone through. So each try of one draft carries the same Idempotency-Key,
 * until a try succeeds; after that, the same draft is meant anew.
 */
export function useAtMostOnce() {
  const [keys] = useState(() => new Map<string, string>());

  return async <Reply>(draft: object, request: (headers: { 'idempotency-key': string }) => Promise<Reply>) => {
    const text = JSON.stringify(draft);
    const key = keys.get(text) ?? newIdempotencyKey();
    keys.set(text, key);
    const reply = await request({ 'idempotency-key': key });
    keys.delete(text);
    return reply;
  };
}
