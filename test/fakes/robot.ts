import type { Call } from './wire.ts';

/** The body of a POST that is labelled as JSON. */
export const jsonIn = ({ method, headers, json }: Call) =>
  method === 'POST' && headers['content-type']?.startsWith('application/json') ? json() : undefined;

export const sizeOf = (text: string) => Buffer.byteLength(text);
