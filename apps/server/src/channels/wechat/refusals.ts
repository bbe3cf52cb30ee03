import { MINUTE } from '../../outside/clock.ts';
import { gone, rejected, retry } from '../../outside/outcome.ts';

export const UNFOLLOWED = {
  en: 'You no longer follow the WeChat account: follow it again to resume',
  zh: '你已取消关注公众号，重新关注即可恢复接收。',
};

const WRONG_SECRET = "WeChat refused this server's secret: its operator must check WECHAT_OA_SECRET";
const TURNED_OFF = "You have turned off this account's messages in WeChat: turn them on in its settings";

// No event tells us when a block is lifted, so only an unfollow marks the binding as gone.
const PERMANENT: Partial<Record<number, string>> = {
  40001: WRONG_SECRET,
  40125: WRONG_SECRET,
  40013: "WeChat does not know this server's account: its operator must check WECHAT_OA_APP_ID",
  40164: "WeChat refused this server's IP address: its operator must add it to the account's allowlist",
  40243: "The WeChat account's secret is frozen: this server's operator must unfreeze it",
  40037: "WeChat does not know the template: this server's operator must check WECHAT_OA_TEMPLATE",
  43116: "WeChat has restricted the template: this server's operator must choose another",
  48001: 'The WeChat account lacks permission for this: it must be a verified Service Account',
  47003: "WeChat refused a field of the template: this server's operator must check WECHAT_OA_FIELDS",
  45009: "The WeChat account's daily quota is used up",
  40251: 'WeChat has capped what this account may send',
  40003: 'WeChat does not know this recipient: bind WeChat again',
  43019: "You are on the WeChat account's blocklist: ask this server's operator",
  43101: TURNED_OFF,
  40249: 'WeChat refused the message as marketing',
  40250: "WeChat refused the message's text as irregular",
  40252: 'WeChat is holding the message for review',
};

/** `words` are WeChat's own, already safe to show. */
export function refusalOf(code: number, words: string) {
  if (code === -1) return retry(`WeChat is busy (${code})`);
  if (code === 45011) return retry(`WeChat is throttling this account (${code})`, MINUTE);
  if (code === 43004) return gone(`${UNFOLLOWED.en} (${code})`);
  return rejected(`${PERMANENT[code] ?? `WeChat refused: ${words}`} (${code})`);
}

/** What the delivery callback can say of a message that WeChat had accepted. */
export const lateFailures = {
  blocked: rejected(`${TURNED_OFF} (failed:user block)`),
  system: retry('WeChat accepted the message, then failed to deliver it (failed: system failed)'),
};
