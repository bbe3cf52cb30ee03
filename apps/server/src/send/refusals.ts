import { errors } from '@multipush/contract/errors';
import type { Refusal } from '@multipush/contract/tokens';
import type { Core } from '../core.ts';
import { isOutage, statement } from '../db/database.ts';
import { ApiError } from '../http/api-error.ts';
import { announceChange } from '../live/announce.ts';
import { currentTime, dateIn, DAY, SECOND } from '../outside/clock.ts';
import { fingerprint } from '../vault.ts';

declare module '../db/tables.ts' {
  interface Tables {
    tokenRefusals: { tokenId: string; items: Refusal[]; expiresAt: Date };
  }
}

const MOST_KEPT = 5;
const KEPT_FOR = 7 * DAY;
const WRITE_EVERY = 5 * SECOND;

export const recentRefusals = (refusals: Refusal[], now: number) =>
  refusals.filter(({ at }) => Date.parse(at) > now - KEPT_FOR);

/** Leaves out what the sender wrote: the keys under a field, and any sentence that quotes the request. */
function causeOf(error: unknown): Pick<Refusal, 'code' | 'message' | 'field'> {
  const { code, message, field } =
    error instanceof ApiError ? error : new ApiError(isOutage(error) ? 'unavailable' : 'internal_error');
  if (!field) return { code, message: message.includes('"') ? errors[code][1] : message };
  const name = /^\w+/.exec(field)?.[0] ?? 'body';
  return { code, message: message.replace(field, name), field: name };
}

/** Newest first, with repeats counted rather than listed, so that one broken sender does not hide another. */
function fold(refusals: Refusal[]) {
  const byCause = new Map<string, Refusal>();
  for (const refusal of refusals.toSorted((a, b) => Date.parse(b.at) - Date.parse(a.at))) {
    const cause = `${refusal.wayIn} ${refusal.message}`;
    const newer = byCause.get(cause);
    byCause.set(cause, newer ? { ...newer, count: newer.count + refusal.count } : refusal);
  }
  return [...byCause.values()].slice(0, MOST_KEPT);
}

// A token that is locked is being revoked or regenerated.
const lockRefusals = statement<{ tokenId: string; userId: string; tokenHash: string; items: Refusal[] }>(`
  with tokens as (
    select id as token_id, user_id, token_hash from send_tokens where token_hash = any ($1) for key share skip locked),
  locked as (
    insert into token_refusals (token_id, expires_at) select token_id, $2 from tokens order by token_id
    on conflict (token_id) do update set expires_at = excluded.expires_at
    returning token_id, items)
  select * from locked join tokens using (token_id)`);

const updateRefusals = statement(`
  update token_refusals set items = given.value from jsonb_each($1) as given where token_id = given.key::uuid`);

/**
 * Gives the function that notes why a token's request was refused.
 * The first is written at once. Those that follow wait in memory, and share one transaction every few seconds.
 */
export function createRefusalLog(
  { db, clock, background }: Pick<Core, 'db' | 'clock' | 'background'>,
  ownerOf: (token: string) => Promise<string>,
  stopping: AbortSignal,
) {
  let waiting = new Map<string, Refusal[]>();
  let pause: unknown;

  const write = (byHash: typeof waiting) =>
    db.transaction().execute(async (tx) => {
      const rows = await lockRefusals(tx, [...byHash.keys()], dateIn(clock, KEPT_FOR));
      const folded = rows.map(({ tokenId, tokenHash, items }) => [
        tokenId,
        fold([...(byHash.get(tokenHash) ?? []), ...recentRefusals(items, clock.now())]),
      ]);
      await updateRefusals(tx, JSON.stringify(Object.fromEntries(folded)));
      const owners = rows.map(({ userId }) => userId);
      await announceChange(tx, owners, 'tokens');
    });

  function flush() {
    if (pause) clock.clearTimeout(pause);
    pause = undefined;
    if (waiting.size === 0) return;
    background.run('recording refused requests', write(waiting));
    waiting = new Map();
    if (!stopping.aborted) pause = clock.setTimeout(flush, WRITE_EVERY);
  }

  async function add(token: string, refusal: Refusal) {
    // Made-up tokens must take no room.
    if (!(await ownerOf(token).catch(() => undefined))) return;
    const hash = fingerprint(token.trim());
    waiting.set(hash, fold([refusal, ...(waiting.get(hash) ?? [])]));
    if (!pause) flush();
  }

  stopping.addEventListener('abort', flush);
  return (token: string, wayIn: string, error: unknown) =>
    background.run(
      'noting a refused request',
      add(token, { at: currentTime(clock), wayIn, ...causeOf(error), count: 1 }),
    );
}
