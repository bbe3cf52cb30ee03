import type { Heartbeat } from '@multipush/contract/heartbeats';
import type { Screens } from '../../navigation/routes.ts';
import { HeartbeatEditorScreen } from './heartbeats/HeartbeatEditorScreen.tsx';
import { HeartbeatScreen } from './heartbeats/HeartbeatScreen.tsx';
import { HeartbeatsScreen } from './heartbeats/HeartbeatsScreen.tsx';
import { AlertingScreen } from './silence/AlertingScreen.tsx';

export type AlertingParams = {
  Alerting: undefined;
  Heartbeats: undefined;
  Heartbeat: { heartbeatId: string };
  HeartbeatEditor: { heartbeat?: Heartbeat };
};

export const alertingScreens: Screens<AlertingParams> = {
  Alerting: AlertingScreen,
  Heartbeats: HeartbeatsScreen,
  Heartbeat: HeartbeatScreen,
  HeartbeatEditor: HeartbeatEditorScreen,
};
