import type { Screens } from '../../navigation/routes.ts';
import { ChannelScreen } from './ChannelScreen.tsx';
import { ChannelsScreen } from './ChannelsScreen.tsx';
import { ChatHandlesScreen } from './ChatHandles.tsx';
import { InstanceEditorScreen } from './instances/InstanceEditorScreen.tsx';

export type ChannelsParams = {
  Channels: undefined;
  ChatHandles: { teamId: string };
  Channel: { type: string };
  InstanceEditor: { type: string; instanceId?: string };
};

export const channelsScreens: Screens<ChannelsParams> = {
  Channels: ChannelsScreen,
  ChatHandles: ChatHandlesScreen,
  Channel: ChannelScreen,
  InstanceEditor: InstanceEditorScreen,
};
