import type { BoundChannel } from '../../channels/channel.ts';
import type { Core } from '../../core.ts';

export const createBoundChannels = (_core: Core): BoundChannel[] => [];
