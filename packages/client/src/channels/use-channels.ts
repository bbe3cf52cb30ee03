import { listChannels } from '@multipush/contract/channels';
import { useRouteQuery } from '../api/queries.ts';

export const useChannels = () => useRouteQuery('channels', listChannels, {}, { select: ({ items }) => items });
