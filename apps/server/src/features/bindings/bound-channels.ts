import { deliveryTexts } from '@multipush/contract/deliveries';
import type { BoundChannel, ChannelFacts } from '../../channels/channel.ts';
import { email } from '../../channels/email.ts';
import { sms } from '../../channels/sms.ts';
import type { Core } from '../../core.ts';
import { rejected } from '../../outside/outcome.ts';
import { isAllowedCountry, spendOnAlert, type Medium } from '../quotas/quotas.ts';

const OUTSIDE_COUNTRIES = "this server sends no SMS to this number's country: its operator can add it to SMS_COUNTRIES";

/** Every attempt counts, since one that got no answer may still have been sent and billed. */
const withQuota = (core: Core, medium: Medium, channel: BoundChannel): BoundChannel => ({
  ...channel,
  async send(target, letter, signal) {
    if (medium === 'SMS' && !isAllowedCountry(core, target.address)) return rejected(OUTSIDE_COUNTRIES);
    return (await spendOnAlert(core, medium, target.userId)) ?? channel.send(target, letter, signal);
  },
});

const unavailable = (facts: Omit<ChannelFacts, 'description'>): BoundChannel => ({
  ...facts,
  description: facts.name,
  setup: 'guided',
  available: false,
  send: async () => rejected(deliveryTexts.channelUnavailable),
});

export const createBoundChannels = (core: Core): BoundChannel[] => [
  unavailable({ type: 'wechat', icon: 'message-circle', name: { en: 'WeChat', zh: '微信' } }),
  withQuota(core, 'SMS', sms(core.sms)),
  withQuota(core, 'EMAIL', email(core.email)),
  unavailable({ type: 'qq', icon: 'messages-square', name: { en: 'QQ bot', zh: 'QQ 机器人' } }),
  unavailable({ type: 'clawbot', icon: 'bot', name: { en: 'WeChat ClawBot', zh: '微信 ClawBot' } }),
];
