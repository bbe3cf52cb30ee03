import { startBark } from './bark.ts';
import { startDingtalk } from './dingtalk.ts';
import { startDiscord } from './discord.ts';
import { startFeishu } from './feishu.ts';
import { startGoogleChat } from './google-chat.ts';
import { startGotify } from './gotify.ts';
import { startMatrix } from './matrix.ts';
import { startMattermost } from './mattermost.ts';
import { startMicrosoftTeams } from './microsoft-teams.ts';
import { startNtfy } from './ntfy.ts';
import { startPushover } from './pushover.ts';
import { startSlack } from './slack.ts';
import { startTelegram } from './telegram.ts';
import { startWebhook } from './webhook.ts';
import { startWecom } from './wecom.ts';

export const instanceFakes = {
  webhook: startWebhook,
  dingtalk: startDingtalk,
  feishu: startFeishu,
  wecom: startWecom,
  telegram: startTelegram,
  slack: startSlack,
  discord: startDiscord,
  teams: startMicrosoftTeams,
  googlechat: startGoogleChat,
  matrix: startMatrix,
  mattermost: startMattermost,
  bark: startBark,
  ntfy: startNtfy,
  pushover: startPushover,
  gotify: startGotify,
};
