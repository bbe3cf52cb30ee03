import { sql } from 'kysely';
import { MAX } from 'uuid';
import type { Act, Person, ProviderId } from '@multipush/contract/operator';
import type { Core } from '../../core.ts';
import type { Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { takePage } from '../../db/page.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate, dateIn, DAY } from '../../outside/clock.ts';
import { selectOperators } from '../account/roles.ts';
import { addressOf } from '../sign-in/users.ts';

const KEPT = 365 * DAY;

/** An operator, or with a null id the admin commands. */
export type Actor = Pick<Core, 'db' | 'clock'> & { operatorId: string | null };

export const personOf = (column: string) => sql<Person | null>`
  case when ${sql.ref(column)} is not null
    then json_build_object('id', ${sql.ref(column)}, 'address', ${addressOf(column)}) end`;

/** Call it in the transaction of the act, so that neither is kept without the other. */
export async function logAct(
  { db, clock, operatorId }: Actor,
  action: Act['action'],
  object: { accountId?: string; provider?: ProviderId } = {},
) {
  const times = { createdAt: currentDate(clock), expiresAt: dateIn(clock, KEPT) };
  await db
    .insertInto('operatorActs')
    .values({ id: newId(), action, operatorId, isFromShell: !operatorId, ...object, ...times })
    .execute();
  const operatorIds = (await selectOperators(db).execute()).map(({ id }) => id);
  await announceChange(db, operatorIds, 'operator');
}

export function listActs(db: Db, { before = MAX, limit }: { before?: string; limit: number }) {
  const acts = db
    .selectFrom('operatorActs')
    .select(['id', 'action', 'isFromShell', 'provider', 'createdAt'])
    .select([personOf('operatorId').as('operator'), personOf('accountId').as('account')])
    .where('id', '<', before)
    .orderBy('id', 'desc');
  return takePage(acts, limit, (act) => act);
}
