// How each member is mentioned by the team's robots.
import { listHandles, updateHandles } from '@multipush/contract/handles';
import { faultInHandles, handlesIn } from '../../channels/mentions.ts';
import type { Channels } from '../../channels/registry.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { invalidField, orFail } from '../../http/api-error.ts';
import type { Acting, Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { personIdOf } from './acting.ts';

const membershipOf = (caller: Acting) => ({ teamId: caller.userId, userId: personIdOf(caller) });

async function describeHandles(db: Db, channels: Channels, caller: Acting) {
  const { handles } = await db
    .selectFrom('teamMembers')
    .select('handles')
    .where((eb) => eb.and(membershipOf(caller)))
    .executeTakeFirstOrThrow(orFail('team_not_found'));
  const instances = await db
    .selectFrom('channelInstances')
    .select('type')
    .where('userId', '=', caller.userId)
    .execute();

  return channels.all.flatMap((channel) => {
    if (channel.setup !== 'instances' || !channel.handle) return [];
    const [{ type, name }, { hint, placeholder }] = [channel, channel.handle];
    const isUsed = instances.some((instance) => instance.type === type);
    return { type, name, hint, placeholder, isUsed, handle: handles[type] ?? '' };
  });
}

function readHandle(channels: Channels, type: string, typed: string) {
  const format = channels.withInstances(type).handle;
  if (!format) throw invalidField(`handles.${type}`, 'cannot mention anyone');
  const handles = handlesIn(typed);
  const fault = typed && faultInHandles(format, handles.length === 1 ? handles : []);
  if (fault) throw invalidField(`handles.${type}`, fault);
  return { type, handle: handles[0] };
}

export function addHandles(api: Api, { db, channels }: Pick<Parts, 'db' | 'channels'>) {
  api.on(listHandles, async (caller) => ({ items: await describeHandles(db, channels, caller) }));

  api.on(updateHandles, ({ body, ...caller }) =>
    withUserLock(db, caller.userId, async (tx) => {
      const changes = Object.entries(body.handles).map(([type, typed]) => readHandle(channels, type, typed));
      const all = [...(await describeHandles(tx, channels, caller)), ...changes];
      await tx
        .updateTable('teamMembers')
        .set({ handles: Object.fromEntries(all.map(({ type, handle }) => [type, handle || undefined])) })
        .where((eb) => eb.and(membershipOf(caller)))
        .execute();
      return { items: await describeHandles(tx, channels, caller) };
    }),
  );
}
