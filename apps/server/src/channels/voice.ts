import { takeTwilioKeypress } from '@multipush/contract/callbacks';
import { MINUTE } from '../outside/clock.ts';
import { rejected } from '../outside/outcome.ts';
import type { VoiceSender } from '../outside/voice/voice-sender.ts';
import type { BoundChannel } from './channel.ts';

export const keypressUrlOf = (publicUrl: string, deliveryId: string) =>
  `${publicUrl}${takeTwilioKeypress.path}?delivery=${deliveryId}`;

export const voice = (sender: VoiceSender | undefined, publicUrl: string): BoundChannel => ({
  type: 'voice',
  setup: 'phone',
  icon: 'phone-call',
  name: { en: 'Phone call', zh: '语音电话' },
  description: {
    en: 'Calls you and reads out the title. Calls and SMS share one number, which you confirm with a code.',
    zh: '给你打电话并朗读标题。语音电话与短信共用一个手机号，用验证码绑定。',
  },
  available: sender !== undefined,
  // So that a storm becomes one call that counts it, and does not use up the day's quota.
  format: () => ({ flavor: 'text', limit: { max: 50_000, unit: 'characters' } }),
  paces: ({ address }) => [{ key: `voice:${address}`, calls: 2, perMs: MINUTE }],

  async send({ address: to }, { title, language, isPage, deliveryId }, signal) {
    if (!sender) return rejected({ code: 'channel_unavailable' });
    const keypressUrl = isPage ? keypressUrlOf(publicUrl, deliveryId) : undefined;
    const outcome = await sender.send({ to, title, language, keypressUrl }, signal);
    return outcome.kind === 'delivered' && outcome.providerMessageId ? { ...outcome, awaitsReport: true } : outcome;
  },
});
