import { MB } from '@multipush/contract/attachments';
import { fetchPicture, getPictureProxy } from '@multipush/contract/pictures';
import type { Core } from '../../core.ts';
import { spend } from '../../db/allowances.ts';
import { typeByBytes } from '../../files/identify.ts';
import { holderOfPictureKey, proxyUrlOf } from '../../files/picture-address.ts';
import { ApiError, orFail, parseInput } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { createBodyBudget, type BodyHold } from '../../http/body-budget.ts';
import { MINUTE, withDeadline } from '../../outside/clock.ts';
import type { Http } from '../../outside/http/http.ts';
import { INERT_HEADERS } from './download.ts';

const LARGEST_PICTURE = 10 * MB;
const MOST_REDIRECTS = 3;
const PICTURES_PER_MINUTE = 300;
/** A fetch takes this much of the budget however little has come, which bounds how many run at once. */
const LEAST_HELD_BYTES = MB / 2;

/** It gives no reason, as that would let a user map the operator's network. */
const notFetched = () => new ApiError('file_not_found', { message: 'the picture could not be fetched' });

async function download(http: Http, url: string, hold: BodyHold, signal: AbortSignal, redirects = 0) {
  const chunks: Buffer[] = [];
  let size = 0;
  function takeBody(chunk: Buffer) {
    chunks.push(chunk);
    size += chunk.length;
    hold.growTo(LEAST_HELD_BYTES + size);
    return size <= LARGEST_PICTURE;
  }

  hold.growTo(LEAST_HELD_BYTES);
  const reply = await http.request({ method: 'GET', url, headers: { accept: 'image/*' }, signal, takeBody });
  if (reply.kind !== 'answered' || signal.aborted) throw notFetched();
  const { ok, status, headers } = reply;
  const isWhole = size <= LARGEST_PICTURE && size >= Number(headers['content-length'] ?? 0);
  if (ok && isWhole) return { headers, bytes: Buffer.concat(chunks.splice(0)) };

  const next = !ok && status < 400 && typeof headers.location === 'string' && URL.parse(headers.location, url);
  if (!next || redirects === MOST_REDIRECTS) throw notFetched();
  return download(http, next.href, hold, signal, redirects + 1);
}

async function headersOf({ headers, bytes }: Awaited<ReturnType<typeof download>>) {
  // As in a browser, only SVG is known by its label. Object stores often label the others as plain bytes.
  const isSvg = /^image\/svg\+xml/i.test(String(headers['content-type']));
  const type = isSvg ? 'image/svg+xml' : (await typeByBytes(bytes))?.mime;
  if (!type?.startsWith('image/')) throw notFetched();
  // A camera's snapshot has the same address in every message.
  const maxAge = /\bmax-age=(\d{1,8})/.exec(String(headers['cache-control']))?.[1] ?? 0;
  return {
    ...INERT_HEADERS,
    'content-type': type,
    'content-disposition': isSvg ? 'attachment' : 'inline',
    'cache-control': `private, max-age=${maxAge}`,
  };
}

export function addPictureProxy(api: Api, core: Pick<Core, 'db' | 'vault' | 'clock' | 'settings' | 'publicHttp'>) {
  const { db, clock, publicHttp } = core;
  const budget = createBodyBudget();

  async function admit(key: string, url: string) {
    const id = holderOfPictureKey(core, key, url);
    if (!id) throw new ApiError('file_not_found');
    await db
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and({ id, status: 'active', disabledAt: null }))
      .executeTakeFirstOrThrow(orFail('file_not_found'));
    const waitMs = await spend(core, { key: `pictures:${id}`, max: PICTURES_PER_MINUTE, periodMs: MINUTE });
    if (waitMs) throw new ApiError('rate_limited', { message: 'too many pictures for this account', waitMs });
    return id;
  }

  api.on(getPictureProxy, ({ userId }) => ({ url: proxyUrlOf(core, userId) }));

  api.raw(fetchPicture, async ({ request, reply }) => {
    const { key } = fetchPicture.params.parse(request.params);
    const { url } = parseInput(fetchPicture.query, request.query);
    const hold = budget.hold({ id: await admit(key, url), isStranger: false });
    try {
      const picture = await withDeadline(clock, (deadline) =>
        download(publicHttp, url, hold, AbortSignal.any([deadline, hold.signal])),
      );
      // Clients that have stopped reading are cut off to make room for others.
      hold.signal.addEventListener('abort', () => reply.raw.destroy());
      return await reply.headers(await headersOf(picture)).send(picture.bytes);
    } finally {
      hold.release();
    }
  });
}
