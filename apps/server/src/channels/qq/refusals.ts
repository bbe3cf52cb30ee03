import { z } from 'zod';
import { MINUTE } from '../../outside/clock.ts';
import type { HttpReply } from '../../outside/http/http.ts';
import { isTemporary, providerText, readJson, retryAfterMs, unusableReply } from '../../outside/http/replies.ts';
import { gone, rejected, retry, type Failure } from '../../outside/outcome.ts';

/** An event tells us when each of these ends. */
export const qqProblems = {
  notFriend: {
    en: 'The bot is no longer your QQ friend: add it again to resume',
    zh: '机器人已不是你的 QQ 好友，重新添加即可恢复接收。',
  },
  switchedOff: {
    en: "The bot's messages are turned off in QQ: allow them in its settings to resume",
    zh: '机器人的主动消息已在 QQ 中关闭，在其设置中重新开启即可恢复接收。',
  },
  notInGroup: {
    en: 'The bot is no longer in the QQ group: add it again to resume',
    zh: '机器人已不在该 QQ 群中，重新添加即可恢复接收。',
  },
};

const TOKEN_CODES = [11243, 11244];
const THROTTLE_CODES = [40034100, 22009, 100001, 40023001];
const LINK_CODES = [304003, 40054010];

const MEANINGS: [codes: number[], failure: (reason: string) => Failure, text: string][] = [
  [[50055001, 50055002, 40054006, 11242, 11252], retry, 'QQ had a fault of its own'],
  [[40054004], gone, qqProblems.notFriend.en],
  [[40054013], gone, qqProblems.switchedOff.en],
  [[40034101, 40054003], gone, qqProblems.notInGroup.en],
  [
    [100007, 100016, 10004],
    rejected,
    "QQ refused this server's credentials: its operator must check QQ_BOT_APP_ID and QQ_BOT_SECRET",
  ],
  [[11298], rejected, "QQ refused this server's IP address: its operator must add it to the bot's allowlist"],
  [[11253], rejected, "The QQ bot lacks permission to send: ask this server's operator"],
  [[11265], rejected, "The QQ bot is banned: ask this server's operator"],
  [[40054016], rejected, "The QQ bot is offline: ask this server's operator"],
  [[40034105], rejected, "QQ does not let the bot write first: allow it in the bot's settings in QQ"],
  [[40054002], rejected, 'The bot is muted in the QQ group'],
  [[40054007, 40054018], rejected, 'QQ refused the message as too long'],
  [[40034006], rejected, "QQ's moderation refused the message"],
  [[304023], rejected, 'QQ is holding the message for review'],
  [[40034011], rejected, "QQ refused the message's Markdown"],
  [LINK_CODES, rejected, 'QQ refused a link in the message'],
];

const Code = z.coerce.number().catch(0);
const Refused = z.object({ err_code: Code, code: Code, message: z.string().catch('') });

/** A reply may carry two different codes, and either may be the telling one. */
function codesIn(reply: HttpReply) {
  const refused = readJson(reply, Refused);
  return refused ? [...new Set([refused.err_code, refused.code])].filter(Boolean) : [];
}

const hasCode = (reply: HttpReply, wanted: number[]) => codesIn(reply).some((code) => wanted.includes(code));

export const refusesToken = (reply: HttpReply) =>
  hasCode(reply, TOKEN_CODES) || (reply.status === 401 && !MEANINGS.some(([codes]) => hasCode(reply, codes)));

export const refusesLinks = (reply: HttpReply) => hasCode(reply, LINK_CODES);

export function refusalOf(reply: HttpReply, secrets: string[], now: number) {
  const codes = codesIn(reply).join(', ');
  if (reply.status === 429 || hasCode(reply, THROTTLE_CODES)) {
    return retry(`QQ is throttling the bot (${codes || reply.status})`, retryAfterMs(reply, now) ?? MINUTE);
  }
  if (!codes) return unusableReply('QQ', reply, now);

  const [, failure, text] = MEANINGS.find(([known]) => hasCode(reply, known)) ?? [
    [],
    isTemporary(reply) ? retry : rejected,
    `QQ refused: ${providerText(readJson(reply, Refused)?.message, secrets)}`,
  ];
  return failure(`${text} (${codes})`);
}
