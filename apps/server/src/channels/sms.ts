import { clip, preview } from '@multipush/render';
import { rejected } from '../outside/outcome.ts';
import type { SmsSender } from '../outside/sms/sms-sender.ts';
import type { BoundChannel } from './channel.ts';
import { acknowledgeLineOf, type Letter } from './letter.ts';

/** Two billed parts of Chinese. The link comes on top. */
const LONGEST_SUMMARY = 134;

/** For providers that take free text. */
function freeTextOf(letter: Letter, to: string) {
  const opening = preview(letter, LONGEST_SUMMARY);
  // A message without a title takes one from its first line.
  const summary = opening.startsWith(letter.title) ? opening : `${letter.title}\n${opening}`.trim();
  const text = clip(summary, { max: LONGEST_SUMMARY, unit: 'utf16' });
  // The mainland's carriers refuse links.
  if (to.startsWith('+86')) return text;
  return `${text}\n${letter.isPage ? acknowledgeLineOf(letter) : letter.pageUrl()}`;
}

export const sms = (sender: SmsSender | undefined): BoundChannel => ({
  type: 'sms',
  setup: 'phone',
  icon: 'message-square-text',
  name: { en: 'SMS', zh: '短信' },
  description: {
    en: 'Texts a short notice of each message to a number that you confirm with a code.',
    zh: '用验证码绑定手机号后，每条消息都会以简短的短信通知你。',
  },
  available: sender?.kinds.includes('notice') ?? false,

  async send({ address: to }, letter, signal) {
    if (!sender) return rejected({ code: 'channel_unavailable' });
    return sender.send({ kind: 'notice', to, params: { title: letter.title }, text: freeTextOf(letter, to) }, signal);
  },
});
