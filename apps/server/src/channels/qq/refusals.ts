import { z } from 'zod';
import type { Reason } from '@multipush/contract/reasons';
import { MINUTE } from '../../outside/clock.ts';
import type { HttpReply } from '../../outside/http/http.ts';
import { failureByStatus, quote, readJson, retryAfterMs, unusableReply } from '../../outside/http/replies.ts';
import { gone, rejected, retry, type Failure } from '../../outside/outcome.ts';

const provider = 'QQ';

/** An event tells us when each of these ends. */
export const qqProblems = {
  notFriend: { code: 'disconnected', provider },
  switchedOff: { code: 'switched_off', provider },
  notInGroup: { code: 'left_group', provider },
} satisfies Record<string, Reason>;

const TOKEN_CODES = [11243, 11244];
const THROTTLE_CODES = [40034100, 22009, 100001, 40023001];
const MARKDOWN_CODES = [50056, 304036, 40034011, 40034012, 40034124, 40034127];
const LINK_CODES = [304003, 40054010];

const MEANINGS: [codes: number[], failure: (reason: Reason) => Failure, reason: Reason][] = [
  [[50055001, 50055002, 40054006, 11242, 11252], retry, { code: 'provider_busy' }],
  [[40054004], gone, qqProblems.notFriend],
  [[40054013], gone, qqProblems.switchedOff],
  [[40034101, 40054003], gone, qqProblems.notInGroup],
  [[100007, 100016, 10004], rejected, { code: 'setting_refused', setting: 'QQ_BOT_APP_ID, QQ_BOT_SECRET' }],
  [[11298], rejected, { code: 'unlisted_address' }],
  [[11253, 11265, 40054016], rejected, { code: 'account_restricted' }],
  [[40034105], rejected, { code: 'not_permitted' }],
  [[40054002], rejected, { code: 'switched_off' }],
  [[40054007, 40054018], rejected, { code: 'too_long' }],
  [[304023], rejected, { code: 'held_for_review' }],
  [[40034006, ...LINK_CODES], rejected, { code: 'content_refused' }],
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

/** The part of a message without which QQ may yet take it. */
export function refusedPart(reply: HttpReply) {
  if (hasCode(reply, MARKDOWN_CODES)) return 'markdown';
  return hasCode(reply, LINK_CODES) ? 'links' : undefined;
}

export function refusalOf(reply: HttpReply, secrets: string[], now: number) {
  const codes = codesIn(reply).join(', ');
  if (reply.status === 429 || hasCode(reply, THROTTLE_CODES)) {
    return retry({ code: 'throttled', ...quote(provider, codes || reply.status) }, retryAfterMs(reply, now) ?? MINUTE);
  }
  if (!codes) return unusableReply(provider, reply, now);

  const [, failure, reason] = MEANINGS.find(([known]) => hasCode(reply, known)) ?? [];
  const said = quote(provider, codes, readJson(reply, Refused)?.message, secrets);
  return failure && reason ? failure({ ...reason, ...said }) : failureByStatus(reply, said);
}
