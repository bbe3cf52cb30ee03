import type { ListedRule } from '@multipush/client/rules/use-rules';
import type { Heartbeat } from '@multipush/contract/heartbeats';
import type { Screens } from '../../navigation/routes.ts';
import { RuleEditorScreen } from '../rules/RuleEditorScreen.tsx';
import { RulesScreen } from '../rules/RulesScreen.tsx';
import { inChosenTeam } from '../teams/Switcher.tsx';
import { HeartbeatEditorScreen } from './heartbeats/HeartbeatEditorScreen.tsx';
import { HeartbeatScreen } from './heartbeats/HeartbeatScreen.tsx';
import { HeartbeatsScreen } from './heartbeats/HeartbeatsScreen.tsx';
import { AlertingScreen } from './silence/AlertingScreen.tsx';

export type AlertingParams = {
  Alerting: undefined;
  Rules: undefined;
  RuleEditor: { rule?: ListedRule };
  Heartbeats: undefined;
  Heartbeat: { heartbeatId: string };
  HeartbeatEditor: { heartbeat?: Heartbeat };
};

export const alertingScreens: Screens<AlertingParams> = {
  Alerting: AlertingScreen,
  Rules: inChosenTeam(RulesScreen),
  RuleEditor: inChosenTeam(RuleEditorScreen),
  Heartbeats: inChosenTeam(HeartbeatsScreen),
  Heartbeat: inChosenTeam(HeartbeatScreen),
  HeartbeatEditor: inChosenTeam(HeartbeatEditorScreen),
};
