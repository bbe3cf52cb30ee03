import type { Call } from './wire.ts';

/** The body of a POST that is labelled as JSON. */
export const jsonIn = ({ method, headers, json }: Call) =>
  method === 'POST' && headers['content-type']?.startsWith('application/json') ? json() : undefined;

/** The fields of a multipart POST that states its length, with each file as `{name, bytes}`. */
export async function formIn({ method, headers, raw }: Call): Promise<any> {
  const type = headers['content-type'] ?? '';
  if (method !== 'POST' || !type.startsWith('multipart/form-data') || !headers['content-length']) return undefined;
  const form = await new Response(new Uint8Array(raw), { headers: { 'content-type': type } }).formData();
  const read = async (file: File) => ({ name: file.name, bytes: Buffer.from(await file.arrayBuffer()) });
  const fields = [...form].map(async ([name, value]) => [name, typeof value === 'string' ? value : await read(value)]);
  return Object.fromEntries(await Promise.all(fields));
}

export interface ReceivedFile {
  /** What the provider took it as. */
  kind: string;
  name?: string;
  bytes: Buffer;
}

export const isPngOrJpeg = (bytes: Buffer) => /^(89504e47|ffd8ff)/.test(bytes.toString('hex', 0, 4));

export const sizeOf = (text: string) => Buffer.byteLength(text);
