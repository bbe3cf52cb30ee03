import { splitTargetName } from '@multipush/contract/message';
import { ApiError, invalidField } from '../http/api-error.ts';
import type { AdapterNeeds, BoundChannel, ChannelFacts, InstanceChannel } from './channel.ts';
import { instanceChannels } from './instance-channels.ts';

/** Its work is per device, and is in delivery/ring.ts. */
const app: ChannelFacts & { setup: 'devices' } = {
  type: 'app',
  setup: 'devices',
  icon: 'smartphone',
  name: { en: 'App push', zh: 'App 推送' },
  description: {
    en: 'Rings every device where you are signed in and have allowed notifications.',
    zh: '推送到所有已登录且允许通知的设备。',
  },
};

export type Channel = typeof app | BoundChannel | InstanceChannel;
export type Channels = ReturnType<typeof createChannels>;

export function createChannels(needs: AdapterNeeds, boundChannels: BoundChannel[]) {
  const all: Channel[] = [app, ...boundChannels, ...instanceChannels.map((create) => create(needs))];
  const byType = new Map(all.map((channel) => [channel.type, channel]));

  function get(type: string) {
    const channel = byType.get(type);
    if (channel) return channel;
    const message = `there is no channel "${type.slice(0, 40)}"; the channels are ${[...byType.keys()].join(', ')}`;
    throw new ApiError('unknown_channel', { message });
  }

  function checkTargetName(name: string) {
    const { channel, instanceCode } = splitTargetName(name);
    if (get(channel).setup !== 'instances' && instanceCode)
      throw invalidField('channels', `${channel} has no instances`);
  }

  return {
    all,
    get,

    withInstances(type: string) {
      const channel = get(type);
      if (channel.setup !== 'instances') throw invalidField('type', `${type} has no instances`);
      return channel;
    },

    checkTargetNames(...lists: (string[] | undefined)[]) {
      for (const names of lists) names?.forEach(checkTargetName);
    },
  };
}
