import { MB } from '@multipush/contract/attachments';
import { typeByBytes } from '../../files/identify.ts';
import type { BodyHold } from '../../http/body-budget.ts';
import type { Http, HttpReply } from '../../outside/http/http.ts';
import { isTemporary } from '../../outside/http/replies.ts';

const LARGEST_PICTURE = 10 * MB;
const MOST_REDIRECTS = 3;

export type Fetched = { kind: 'fetched'; type: string; bytes: Buffer } | { kind: 'retry' | 'rejected' | 'gone' };

async function asPicture({ headers }: HttpReply, bytes: Buffer): Promise<Fetched> {
  // As in a browser, only SVG is known by its label. Object stores often label the others as plain bytes.
  const isSvg = /^image\/svg\+xml/i.test(String(headers['content-type']));
  const type = isSvg ? 'image/svg+xml' : (await typeByBytes(bytes))?.mime;
  return type?.startsWith('image/') ? { kind: 'fetched', type, bytes } : { kind: 'rejected' };
}

export async function fetchPicture(
  http: Http,
  url: string,
  hold: BodyHold,
  signal: AbortSignal,
  redirects = 0,
): Promise<Fetched> {
  const chunks: Buffer[] = [];
  let size = 0;
  function takeBody(chunk: Buffer) {
    chunks.push(chunk);
    size += chunk.length;
    hold.growTo(size);
    return size <= LARGEST_PICTURE;
  }

  const reply = await http.request({ method: 'GET', url, headers: { accept: 'image/*' }, signal, takeBody });
  if (size > LARGEST_PICTURE) return { kind: 'rejected' };
  if (reply.kind !== 'answered') return reply;
  if (reply.ok) return asPicture(reply, Buffer.concat(chunks.splice(0)));

  const { location } = reply.headers;
  const next = reply.status < 400 && typeof location === 'string' && URL.parse(location, url);
  if (next && redirects < MOST_REDIRECTS) return fetchPicture(http, next.href, hold, signal, redirects + 1);
  return { kind: isTemporary(reply) ? 'retry' : 'rejected' };
}
