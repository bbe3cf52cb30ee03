import type { Pace } from '../channels/channel.ts';
import type { Core } from '../core.ts';
import { statement } from '../db/database.ts';
import { currentDate, dateIn, SECOND, withDeadline } from '../outside/clock.ts';
import type { Outcome } from '../outside/outcome.ts';
import { fingerprint } from '../vault.ts';

/** Our own wait, which spends no attempt. */
export interface Paced {
  kind: 'paced';
  afterMs: number;
}

type Needs = Pick<Core, 'db' | 'clock'>;

// A key is often the robot's credential.
const rowKey = ({ key, perMs }: Pace) => fingerprint(`${perMs}:${key}`);

/** The provider counts when a call arrives, which is a varying while after we count it. */
const periodOf = ({ perMs }: Pace) => perMs + Math.min(perMs / 4, 3 * SECOND);

const lockPaces = statement<{ key: string; calls: Date[]; heldUntil: Date | null }>(`
  insert into paces (key, expires_at) select key, $2 from unnest($1::text[]) as key order by key
  on conflict (key) do update set expires_at = greatest(paces.expires_at, $2)
  returning key, calls, held_until`);

const hold = statement(
  'update paces set held_until = greatest(held_until, $2), expires_at = greatest(expires_at, $2) where key = $1',
);

/** Counts one call under every pace and gives 0, or counts none and gives the milliseconds to wait. */
const takeSlot = ({ db, clock }: Needs, paces: Pace[]) =>
  db.transaction().execute(async (tx) => {
    const rows = await lockPaces(tx, paces.map(rowKey), dateIn(clock, Math.max(...paces.map(periodOf))));
    const windows = paces.map((pace) => {
      const key = rowKey(pace);
      const { calls = [], heldUntil } = rows.find((row) => row.key === key) ?? {};
      const recent = calls.filter((call) => call > dateIn(clock, -periodOf(pace)));
      const blocking = recent.at(-pace.calls);
      const freeAt = Math.max(heldUntil?.getTime() ?? 0, blocking ? blocking.getTime() + periodOf(pace) : 0);
      return { key, recent, freeAt };
    });

    const waitMs = Math.max(...windows.map(({ freeAt }) => freeAt)) - clock.now();
    if (waitMs > 0) return waitMs;
    for (const { key, recent } of windows) {
      await tx
        .updateTable('paces')
        .set({ calls: [...recent, currentDate(clock)] })
        .where('key', '=', key)
        .execute();
    }
    return 0;
  });

/** Makes one outside call under a deadline, if the provider's limits leave room for it. */
export async function callPaced(
  needs: Needs,
  paces: Pace[],
  call: (signal: AbortSignal) => Promise<Outcome>,
  timeout?: number,
): Promise<Outcome | Paced> {
  const [mainPace] = paces;
  const afterMs = mainPace && (await takeSlot(needs, paces));
  if (afterMs) return { kind: 'paced', afterMs };

  const outcome = await withDeadline(needs.clock, call, timeout);
  if (mainPace && outcome.kind === 'retry' && outcome.afterMs) {
    await hold(needs.db, rowKey(mainPace), dateIn(needs.clock, outcome.afterMs));
  }
  return outcome;
}
