import type { SendToken } from '@multipush/contract/tokens';
import Send from 'lucide-react-native/icons/send';
import type { Screens, Tab } from '../../navigation/routes.ts';
import { inChosenTeam } from '../teams/Switcher.tsx';
import { DeliveryDetailScreen } from './deliveries/DeliveryDetailScreen.tsx';
import { ScheduledScreen } from './ScheduledScreen.tsx';
import { SendStatsScreen } from './stats/SendStatsScreen.tsx';
import { TestSendScreen } from './test-send/TestSendScreen.tsx';
import { ConnectToolScreen } from './tokens/ConnectToolScreen.tsx';
import { TokenEditorScreen } from './tokens/TokenEditorScreen.tsx';
import { TokensScreen } from './tokens/TokensScreen.tsx';

export type SendingParams = {
  Tokens: { tokenId?: string } | undefined;
  TokenEditor: { token?: SendToken };
  ConnectTool: { tokenId: string; toolId?: string };
  TestSend: { channels?: string[] } | undefined;
  Scheduled: undefined;
  DeliveryDetail: { messageId: string };
};

export const sendingScreens: Screens<SendingParams> = {
  Tokens: TokensScreen,
  TokenEditor: TokenEditorScreen,
  ConnectTool: ConnectToolScreen,
  TestSend: TestSendScreen,
  Scheduled: ScheduledScreen,
  DeliveryDetail: DeliveryDetailScreen,
};

export const sendingTab: Tab = { label: { en: 'Send', zh: '发送' }, icon: Send, Screen: inChosenTeam(SendStatsScreen) };
