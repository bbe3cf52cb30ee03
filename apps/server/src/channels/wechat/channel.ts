import { rejected } from '../../outside/outcome.ts';
import type { BoundChannel } from '../channel.ts';
import type { WeChatApi } from './api.ts';

/** `countLateFailures` says how often WeChat has accepted a delivery and then reported it as failed. */
export const wechat = (
  api: WeChatApi | undefined,
  countLateFailures: (deliveryId: string) => Promise<number>,
): BoundChannel => ({
  type: 'wechat',
  setup: 'guided',
  icon: 'message-circle',
  name: { en: 'WeChat', zh: '微信' },
  description: {
    en: "Follow this server's Official Account, and each message arrives as a card that opens in full.",
    zh: '扫码关注本服务器的公众号，消息会以卡片形式送达，点开即可查看全文。',
  },
  available: api !== undefined,

  async send({ address }, letter, signal) {
    if (!api) return rejected({ code: 'channel_unavailable' });
    // After a timeout WeChat should drop the repeat, but after a failure that it reported it must not.
    const repeatKey = `${letter.deliveryId}-${await countLateFailures(letter.deliveryId)}`;
    return api.sendTemplate(address, letter, repeatKey, signal);
  },
});
