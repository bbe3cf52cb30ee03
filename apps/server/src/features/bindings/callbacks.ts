import type { Core } from '../../core.ts';
import type { Db } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { dateIn, DAY, MINUTE, SECOND, type Clock } from '../../outside/clock.ts';
import { fingerprint } from '../../vault.ts';

type Needs = Pick<Core, 'db' | 'clock'>;

const ALLOWED_SKEW = 5 * MINUTE;

export const refusedCallback = (why: string) =>
  new ApiError('callback_refused', { message: `callback refused: ${why}` });

/** `timestamp` is in seconds, and must be covered by a signature that has been checked. */
export function requireFresh(clock: Clock, timestamp: string) {
  const isFresh = Math.abs(Number(timestamp) * SECOND - clock.now()) <= ALLOWED_SKEW;
  if (!isFresh) throw refusedCallback("its time is more than five minutes from this server's");
}

/** Ties a signature that does not cover its content to the first content that it came with. */
export async function requireFirstContent({ db, clock }: Needs, signature: string, content: string) {
  const key = fingerprint(`signature:${signature}`);
  const contentHash = fingerprint(content);
  const expiresAt = dateIn(clock, 2 * ALLOWED_SKEW);
  const first = await db
    .insertInto('seenCallbacks')
    .values({ key, contentHash, expiresAt })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ expiresAt }))
    .returning('contentHash')
    .executeTakeFirstOrThrow();
  if (first.contentHash !== contentHash) throw refusedCallback('its signature has been used already');
}

/** Providers repeat events. One counts as seen only if its work commits, so a repeat makes up for a failure. */
export const handleOnce = ({ db, clock }: Needs, event: string, work: (tx: Db) => Promise<unknown>) =>
  db.transaction().execute(async (tx) => {
    const isNew = await tx
      .insertInto('seenCallbacks')
      .values({ key: fingerprint(`event:${event}`), expiresAt: dateIn(clock, DAY) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (isNew) await work(tx);
  });
