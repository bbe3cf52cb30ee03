import type { BindingProgress } from '@multipush/contract/bindings';
import type { Login } from '../../channels/clawbot/api.ts';
import type { Core } from '../../core.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { currentDate, dateIn, MINUTE } from '../../outside/clock.ts';
import { CODE_MINUTES } from '../codes/store.ts';
import { stages, type Stage } from './stages.ts';

export const REQUEST_LIFETIME = CODE_MINUTES * MINUTE;

/** A user has at most one binding of each type, and one request for it. */
export interface BindingKey {
  userId: string;
  type: string;
}

const BY_PHONE = ['sms', 'voice'];

/** Texts and calls go to one number, so they are bound and unbound together. */
export const keysBoundWith = ({ userId, type }: BindingKey) =>
  (BY_PHONE.includes(type) ? BY_PHONE : [type]).map((each) => ({ userId, type: each }));

interface Details {
  /** These three are shown to the user. */
  qr?: string;
  code?: string;
  address?: string;
  login?: Login;
}

export interface Step {
  stage: Stage;
  details?: Details;
  codeDigest?: string;
  lifetimeMs?: number;
}

type Needs = Pick<Core, 'db' | 'clock' | 'vault'>;
export type BindingRequest = NonNullable<Awaited<ReturnType<typeof findRequest>>>;

const toColumns = ({ clock, vault }: Needs, step: Step) => ({
  stage: step.stage,
  codeDigest: step.codeDigest ?? null,
  sealedDetails: vault.seal(step.details ?? {}),
  expiresAt: dateIn(clock, step.lifetimeMs ?? REQUEST_LIFETIME),
});

const remove = (db: Db, table: 'bindingRequests' | 'channelBindings', { userId, type }: BindingKey) =>
  db.deleteFrom(table).where('userId', '=', userId).where('type', '=', type).execute();

/** Replaces any earlier request, whose code stops working. Gives the new one's id. */
export const openRequest = (needs: Needs, { userId, type }: BindingKey, step: Step) =>
  withUserLock(needs.db, userId, async (tx) => {
    const id = newId();
    await remove(tx, 'bindingRequests', { userId, type });
    await tx
      .insertInto('bindingRequests')
      .values({ id, userId, type, ...toColumns(needs, step) })
      .execute();
    return id;
  });

export async function findRequest({ db, clock, vault }: Needs, { userId, type }: BindingKey) {
  const request = await db
    .selectFrom('bindingRequests')
    .selectAll()
    .where((eb) => eb.and({ userId, type }))
    .executeTakeFirst();
  if (!request) return undefined;
  const hasExpired = request.stage !== 'done' && request.expiresAt <= currentDate(clock);
  const stage: Stage = hasExpired ? 'expired' : request.stage;
  return { id: request.id, userId, type, stage, details: hasExpired ? {} : vault.open<Details>(request.sealedDetails) };
}

export const moveRequest = (needs: Needs, { userId, type }: BindingKey, step: Step, from?: Stage) =>
  needs.db
    .updateTable('bindingRequests')
    .set(toColumns(needs, step))
    .where((eb) => eb.and({ userId, type, stage: from }))
    .execute();

export const progressOf = ({ stage, details }: BindingRequest): BindingProgress => ({
  ...stages[stage],
  qr: details.qr ?? null,
  code: details.code ?? null,
  address: details.address,
});

/** Binds a verified address. An earlier binding keeps its id, so deliveries that are waiting follow it. */
export const bind = (needs: Needs, { userId, type }: BindingKey, target: string, stage: Stage = 'done') =>
  withUserLock(needs.db, userId, async (db) => {
    await moveRequest({ ...needs, db }, { userId, type }, { stage });
    return db
      .insertInto('channelBindings')
      .values({ id: newId(), userId, type, target, createdAt: currentDate(needs.clock) })
      .onConflict((conflict) => conflict.columns(['userId', 'type']).doUpdateSet({ target, problem: null }))
      .returning('id')
      .executeTakeFirstOrThrow();
  });

export const unbind = (db: Db, named: BindingKey) =>
  withUserLock(db, named.userId, async (tx) => {
    for (const binding of keysBoundWith(named)) {
      await remove(tx, 'bindingRequests', binding);
      await remove(tx, 'channelBindings', binding);
    }
  });
