import { bark } from './bark.ts';
import { dingtalk } from './dingtalk.ts';
import { discord } from './discord.ts';
import { feishu } from './feishu.ts';
import { googleChat } from './google-chat.ts';
import { gotify } from './gotify.ts';
import { matrix } from './matrix.ts';
import { mattermost } from './mattermost.ts';
import { microsoftTeams } from './microsoft-teams.ts';
import { ntfy } from './ntfy.ts';
import { pushover } from './pushover.ts';
import { slack } from './slack.ts';
import { telegram } from './telegram.ts';
import { webhook } from './webhook/channel.ts';
import { wecom } from './wecom.ts';

/** In the order in which the app lists them. */
export const instanceChannels = [
  webhook,
  dingtalk,
  feishu,
  wecom,
  telegram,
  slack,
  discord,
  microsoftTeams,
  googleChat,
  matrix,
  mattermost,
  bark,
  ntfy,
  pushover,
  gotify,
];
