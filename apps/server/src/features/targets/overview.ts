import type { ChannelInfo, Target } from '@multipush/contract/channels';
import type { Reason } from '@multipush/contract/reasons';
import { reasonNotice } from '@multipush/contract/reasons/word';
import type { Channel } from '../../channels/registry.ts';
import { anyOf, type Db } from '../../db/database.ts';
import type { Parts } from '../../parts.ts';
import { instancesOf } from './instances.ts';

type Needs = Pick<Parts, 'db' | 'channels'>;

/** A team's personal channels are those of its members. */
async function loadSetup(db: Db, userId: string) {
  const members = await db.selectFrom('teamMembers').select('userId').where('teamId', '=', userId).execute();
  const people = anyOf([userId, ...members.map((member) => member.userId)]);
  const [instances, bindings, devices] = await Promise.all([
    instancesOf(db, userId).execute(),
    db.selectFrom('channelBindings').selectAll().where('userId', '=', people).execute(),
    db
      .selectFrom('devices')
      .select('id')
      .where('userId', '=', people)
      .where('pushHash', 'is not', null)
      .where('enabled', '=', true)
      .execute(),
  ]);
  return { instances, bindings, devices, isTeam: members.length > 0 };
}

type Setup = Awaited<ReturnType<typeof loadSetup>>;

const counted = (count: number) => ({ count, state: count > 0 ? 'ready' : 'not_set' }) as const;
const asNotice = (problem?: Reason | null) => (problem ? { text: reasonNotice(problem), needsAction: true } : null);

async function stateOf(
  channel: Channel,
  { instances, bindings, devices, isTeam }: Setup,
): Promise<Partial<ChannelInfo>> {
  if (channel.setup === 'devices') return counted(devices.length);
  if (channel.setup === 'instances') {
    const own = instances.filter(({ type }) => type === channel.type);
    return {
      ...counted(own.length),
      fields: channel.fields.map((field) => ({
        ...field,
        choices: field.choices?.filter(({ needsTeam }) => isTeam || !needsTeam),
      })),
      notice: asNotice(own.find(({ problem }) => problem)?.problem),
    };
  }
  if (!channel.available) return { state: 'unavailable' };
  if (isTeam) return counted(bindings.filter(({ type }) => type === channel.type).length);

  const warning = channel.warning ?? null;
  const binding = bindings.find(({ type }) => type === channel.type);
  if (!binding) return { warning };
  const { id: bindingId, userId, target: address, problem } = binding;
  const notice = asNotice(problem) ?? (await channel.notice?.({ bindingId, userId, address })) ?? null;
  return { ...counted(1), warning, notice, boundTo: channel.setup === 'guided' ? null : address };
}

export async function describeChannels({ db, channels }: Needs, userId: string) {
  const setup = await loadSetup(db, userId);
  const describe = async (channel: Channel): Promise<ChannelInfo> => {
    const { type, name, description, icon } = channel;
    const blank = { ...counted(0), fields: [], warning: null, boundTo: null, notice: null };
    return { type, name, description, icon, setup: channel.setup, ...blank, ...(await stateOf(channel, setup)) };
  };
  return Promise.all(channels.all.map(describe));
}

/** Names alone: a send token may see these, and no address. */
export async function nameTargets({ db, channels }: Needs, userId: string) {
  const { instances, bindings } = await loadSetup(db, userId);
  return channels.all
    .filter((channel) => !('available' in channel) || channel.available)
    .flatMap(({ type: channel, name, setup }): Target[] => {
      if (setup === 'instances') {
        return instances
          .filter(({ type }) => type === channel)
          .map((instance) => ({
            target: `${channel}:${instance.code}`,
            channel,
            name: instance.name,
            isDefault: instance.isDefault,
          }));
      }
      const isSetUp = setup === 'devices' || bindings.some(({ type }) => type === channel);
      return isSetUp ? [{ target: channel, channel, name: name.en, isDefault: true }] : [];
    });
}
