import type { BoundChannel } from '../../channels/channel.ts';
import { clawbot } from '../../channels/clawbot/channel.ts';
import { email } from '../../channels/email.ts';
import { qq } from '../../channels/qq/channel.ts';
import { sms } from '../../channels/sms.ts';
import { voice } from '../../channels/voice.ts';
import { wechat } from '../../channels/wechat/channel.ts';
import type { Core } from '../../core.ts';
import { rejected } from '../../outside/outcome.ts';
import { callWithinQuota, isAllowedCountry, type Medium } from '../quotas/quotas.ts';
import { storedSessions } from './clawbot/sessions.ts';
import { connectProviders } from './providers.ts';
import { countLateFailures } from './wechat-failures.ts';

type QuotaNeeds = Pick<Core, 'db' | 'clock' | 'settings'>;
type Needs = QuotaNeeds & Pick<Core, 'vault' | 'sms' | 'voice' | 'email' | 'providerHttp'>;

const withQuota = (core: QuotaNeeds, medium: Medium, channel: BoundChannel): BoundChannel => ({
  ...channel,
  async send(target, letter, signal) {
    if (medium !== 'EMAIL' && !isAllowedCountry(core, target.address))
      return rejected({ code: 'country_not_allowed', provider: medium === 'VOICE' ? 'call' : undefined });
    return callWithinQuota(core, medium, target.userId, () => channel.send(target, letter, signal));
  },
});

export function createBoundChannels(core: Needs): BoundChannel[] {
  const providers = connectProviders(core);
  return [
    wechat(providers.wechat, (deliveryId) => countLateFailures(core.db, deliveryId)),
    withQuota(core, 'SMS', sms(core.sms)),
    withQuota(core, 'VOICE', voice(core.voice, core.settings.PUBLIC_URL)),
    withQuota(core, 'EMAIL', email(core.email)),
    qq(providers.qq),
    clawbot(providers.clawbot, storedSessions(core), core.clock),
  ];
}
