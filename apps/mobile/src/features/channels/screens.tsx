import type { Screens } from '../../navigation/routes.ts';

export type ChannelsParams = {};

export const channelsScreens: Screens<ChannelsParams> = {};
