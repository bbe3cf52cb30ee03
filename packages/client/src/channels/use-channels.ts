import { type ChannelInfo, listChannels } from '@multipush/contract/channels';
import { ApiError } from '../api/api-error.ts';
import { useRouteQuery } from '../api/queries.ts';

export const useChannels = () => useRouteQuery('channels', listChannels, {}, { select: ({ items }) => items });

export function useChannel(type: string) {
  function select({ items }: { items: ChannelInfo[] }) {
    const channel = items.find((item) => item.type === type);
    if (!channel) throw new ApiError({ code: 'unknown_channel', message: 'no such channel' });
    return channel;
  }
  return useRouteQuery('channels', listChannels, {}, { select });
}
