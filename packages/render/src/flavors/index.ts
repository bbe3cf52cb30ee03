import type { Syntax } from '../text/syntax.ts';
import { clawbot } from './clawbot.ts';
import { markdown } from './common-mark.ts';
import { dingtalk } from './dingtalk.ts';
import { discord } from './discord.ts';
import { feishu, feishuText } from './feishu.ts';
import { googleChat } from './google-chat.ts';
import { matrix, matrixText } from './matrix.ts';
import { mattermost } from './mattermost.ts';
import { qq, qqText } from './qq.ts';
import { slack, slackText } from './slack.ts';
import { teams, teamsText } from './teams.ts';
import { telegram, telegramText } from './telegram.ts';
import { wecom, wecomLegacy, wecomText } from './wecom.ts';

const text: Syntax = {};

export const flavors = {
  text,
  markdown,
  dingtalk,
  feishu,
  feishuText,
  wecom,
  wecomLegacy,
  wecomText,
  telegram,
  telegramText,
  slack,
  slackText,
  discord,
  teams,
  teamsText,
  googleChat,
  matrix,
  matrixText,
  mattermost,
  qq,
  qqText,
  clawbot,
};

export type Flavor = keyof typeof flavors;

/** The others write a picture as a link. */
export const showsPictures = (flavor: Flavor) => Boolean((flavors[flavor] as Syntax).image);
