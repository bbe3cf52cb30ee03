import type { Screens } from '../../navigation/routes.ts';
import { ChannelScreen } from './ChannelScreen.tsx';
import { ChannelsScreen } from './ChannelsScreen.tsx';
import { InstanceEditorScreen } from './instances/InstanceEditorScreen.tsx';

export type ChannelsParams = {
  Channels: undefined;
  Channel: { type: string };
  InstanceEditor: { type: string; instanceId?: string };
};

export const channelsScreens: Screens<ChannelsParams> = {
  Channels: ChannelsScreen,
  Channel: ChannelScreen,
  InstanceEditor: InstanceEditorScreen,
};
