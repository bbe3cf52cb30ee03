import { createHash, hash } from 'node:crypto';
import { getMessage } from '@multipush/contract/inbox';

const PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export const noise = (size: number, seed = '') => createHash('shake256', { outputLength: size }).update(seed).digest();

/** A PNG that is padded to this size. */
export const picture = (size = 1000) => Buffer.concat([Buffer.from(PIXEL, 'base64'), noise(size)], size);

/** A failed comparison of megabytes would take minutes to print. */
export const digestOf = (bytes: Buffer | string) => hash('sha256', bytes);

export const download = async ({ url }: { url: string | null }) => Buffer.from(await (await fetch(url!)).arrayBuffer());

/** As `curl -F` would send these fields, and then each file as `file=@NAME`. */
export function formOf(fields: Record<string, string>, files: Record<string, Buffer | string>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  for (const [name, bytes] of Object.entries(files)) form.append('file', new Blob([Buffer.from(bytes)]), name);
  return form;
}

export const sendFiles = (user: any, files: Record<string, Buffer | string>, fields = {}, headers = {}) =>
  user.script.fetch('/api/send', { method: 'POST', headers, body: formOf(fields, files) });

export const attachmentsOf = async (user: any, { id }: { id: string }) =>
  (await user.call(getMessage, { params: { id } })).attachments;
