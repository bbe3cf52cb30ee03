import type { Selectable } from 'kysely';
import type { NewInstance } from '@multipush/contract/instances';
import { limits } from '@multipush/contract/limits';
import { reasonSentence } from '@multipush/contract/reasons/word';
import type { InstanceTarget } from '../../channels/channel.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import type { Tables } from '../../db/tables.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import { currentDate } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { shownOptions, toTarget } from './instance-settings.ts';
import { listUses, renameUses } from './uses.ts';

type InstanceRow = Selectable<Tables['channelInstances']>;
type Needs = Pick<Parts, 'db' | 'clock' | 'vault' | 'channels'>;

export const instancesOf = (db: Db, userId: string) =>
  db.selectFrom('channelInstances').selectAll().where('userId', '=', userId).orderBy('id');

export const findInstance = (db: Db, userId: string, id: string) =>
  instancesOf(db, userId).where('id', '=', id).executeTakeFirstOrThrow(orFail('instance_not_found'));

export function describeInstance(
  { vault, channels }: Pick<Needs, 'vault' | 'channels'>,
  { sealedSettings, userId: _owner, problem, ...instance }: InstanceRow,
) {
  const target = vault.open<InstanceTarget>(sealedSettings);
  return {
    ...instance,
    problem: problem && reasonSentence(problem),
    reason: problem,
    url: target.url,
    hasSecret: target.secret !== undefined,
    options: shownOptions(channels.withInstances(instance.type), target),
  };
}

async function requireFreeCode(
  tx: Db,
  { id, userId, type, code }: Pick<InstanceRow, 'id' | 'userId' | 'type' | 'code'>,
) {
  const holder = await instancesOf(tx, userId)
    .where((eb) => eb.and({ type, code }))
    .executeTakeFirst();
  if (holder && holder.id !== id) throw new ApiError('instance_code_taken', { field: 'code' });
}

/** Leaves the type with exactly one default, following one instance's wish to be it or not where that is possible. */
async function settleDefault(
  tx: Db,
  { id, userId, type }: Pick<InstanceRow, 'id' | 'userId' | 'type'>,
  wish?: boolean,
) {
  const siblings = await instancesOf(tx, userId).where('type', '=', type).execute();
  const current = siblings.find(({ isDefault }) => isDefault);
  const willing = siblings.filter((sibling) => wish === undefined || wish === (sibling.id === id));
  const chosen = willing.find(({ isDefault }) => isDefault) ?? willing[0] ?? siblings[0];
  if (!chosen || chosen === current) return;
  if (current)
    await tx.updateTable('channelInstances').set({ isDefault: false }).where('id', '=', current.id).execute();
  await tx.updateTable('channelInstances').set({ isDefault: true }).where('id', '=', chosen.id).execute();
}

export function addInstance({ db, clock, vault, channels }: Needs, userId: string, typed: NewInstance) {
  const sealedSettings = vault.seal(toTarget(channels.withInstances(typed.type), typed));
  const { type, code, name } = typed;
  const instance = {
    id: newId(),
    userId,
    type,
    code,
    name,
    sealedSettings,
    isDefault: false,
    createdAt: currentDate(clock),
  };
  return withUserLock(db, userId, async (tx) => {
    const isFull = await instancesOf(tx, userId)
      .offset(limits.instancesPerUser - 1)
      .executeTakeFirst();
    if (isFull) throw new ApiError('too_many_instances');
    await requireFreeCode(tx, instance);
    await tx.insertInto('channelInstances').values(instance).execute();
    await settleDefault(tx, instance, typed.isDefault);
    return findInstance(tx, userId, instance.id);
  });
}

export const editInstance = (
  { db, clock, vault, channels }: Needs,
  userId: string,
  id: string,
  typed: Partial<NewInstance>,
) =>
  withUserLock(db, userId, async (tx) => {
    const stored = await findInstance(tx, userId, id);
    const { code = stored.code, name = stored.name } = typed;
    const target = toTarget(
      channels.withInstances(stored.type),
      typed,
      vault.open<InstanceTarget>(stored.sealedSettings),
    );
    await requireFreeCode(tx, { ...stored, code });
    await tx
      .updateTable('channelInstances')
      .set({ code, name, sealedSettings: vault.seal(target), problem: null })
      .where('id', '=', id)
      .execute();
    if (code !== stored.code) await renameUses(tx, stored, code, currentDate(clock));
    await settleDefault(tx, stored, typed.isDefault);
    return findInstance(tx, userId, id);
  });

/** What deleting it would affect. */
export async function describeUses({ db, clock }: Pick<Needs, 'db' | 'clock'>, userId: string, id: string) {
  const instance = await findInstance(db, userId, id);
  const oldestSibling = instancesOf(db, userId)
    .clearSelect()
    .select(['id', 'code', 'name'])
    .where('type', '=', instance.type)
    .where('id', '<>', id);
  return {
    items: await listUses(db, instance, currentDate(clock)),
    nextDefault: (instance.isDefault && (await oldestSibling.executeTakeFirst())) || null,
  };
}

export const removeInstance = (db: Db, userId: string, id: string) =>
  withUserLock(db, userId, async (tx) => {
    const instance = await findInstance(tx, userId, id);
    await tx.deleteFrom('channelInstances').where('id', '=', id).execute();
    await settleDefault(tx, instance);
  });
