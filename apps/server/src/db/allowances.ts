import { currentDate, dateIn, type Clock } from '../outside/clock.ts';
import { statement, type Db } from './database.ts';

export interface Allowance {
  /** Put the user's id or address in it, so that a purge finds it. */
  key: string;
  max: number;
  /** Counted from the first use. */
  periodMs: number;
}

const countUse = statement<{ used: number; expiresAt: Date }>(`
  insert into allowances as a (key, used, expires_at) values ($1, 1, $3)
  on conflict (key) do update set
    used = case when a.expires_at > $2 then a.used + 1 else 1 end,
    expires_at = case when a.expires_at > $2 then a.expires_at else $3 end
  returning used, expires_at`);

/** Counts one use. Gives 0 if it was within the allowance, or else the milliseconds until there is room. */
export async function spend({ db, clock }: { db: Db; clock: Clock }, { key, max, periodMs }: Allowance) {
  const [count] = await countUse(db, key, currentDate(clock), dateIn(clock, periodMs));
  return count && count.used > max ? count.expiresAt.getTime() - clock.now() : 0;
}

/** Gives one use back to each of the allowances with these keys. */
export const refund = statement('update allowances set used = used - 1 where key = any ($1) and used > 0');
