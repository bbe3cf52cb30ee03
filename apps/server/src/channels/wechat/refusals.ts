import type { Reason } from '@multipush/contract/reasons';
import { MINUTE } from '../../outside/clock.ts';
import { gone, rejected, retry } from '../../outside/outcome.ts';

const provider = 'WeChat';

export const UNFOLLOWED: Reason = { code: 'disconnected', provider };

const wrong = (setting: string): Reason => ({ code: 'setting_refused', setting });

// No event tells us when a block is lifted, so only an unfollow marks the binding as gone.
const PERMANENT: [codes: number[], reason: Reason][] = [
  [[40001, 40014, 42001, 40125, 40243], wrong('WECHAT_OA_SECRET')],
  [[40013], wrong('WECHAT_OA_APP_ID')],
  [[40037, 43116], wrong('WECHAT_OA_TEMPLATE')],
  [[47003], wrong('WECHAT_OA_FIELDS')],
  [[40164], { code: 'unlisted_address' }],
  [[48001], { code: 'account_restricted' }],
  [[45009, 40251], { code: 'quota_spent' }],
  [[40003], { code: 'unknown_recipient' }],
  [[43019], { code: 'not_permitted' }],
  [[43101], { code: 'switched_off' }],
  [[40249, 40250], { code: 'content_refused' }],
  [[40252], { code: 'held_for_review' }],
];

/** `words` are WeChat's own, already safe to show. */
export function refusalOf(code: number, words: string) {
  const said = { provider, providerCode: String(code) };
  if (code === -1) return retry({ code: 'provider_busy', ...said });
  if (code === 45011) return retry({ code: 'throttled', ...said }, MINUTE);
  if (code === 43004) return gone({ ...UNFOLLOWED, ...said });
  const known = PERMANENT.find(([codes]) => codes.includes(code))?.[1];
  return rejected({ ...(known ?? { code: 'refused', providerText: words }), ...said });
}

/** What the delivery callback can say of a message that WeChat had accepted. */
export const lateFailures = {
  blocked: rejected({ code: 'switched_off', provider, providerCode: 'failed:user block' }),
  system: retry({ code: 'dropped', provider, providerCode: 'failed: system failed' }),
};
