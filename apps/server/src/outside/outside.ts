import type { Logger } from 'pino';
import { createLog } from '../log.ts';
import type { Settings } from '../settings/settings.ts';
import { systemClock, type Clock } from './clock.ts';
import { connectEmail } from './email/connect.ts';
import type { EmailSender } from './email/email-sender.ts';
import { createGuardedHttp } from './http/guarded-http.ts';
import type { Http } from './http/http.ts';
import { createProviderHttp } from './http/provider-http.ts';
import { createResolvers } from './http/resolve.ts';
import { connectMonitor, type Monitor } from './monitor.ts';
import { connectPush } from './push/connect.ts';
import type { PushSender } from './push/push-sender.ts';
import { connectSms } from './sms/connect.ts';
import type { SmsSender } from './sms/sms-sender.ts';
import { connectVoice } from './voice/connect.ts';
import type { VoiceSender } from './voice/voice-sender.ts';

/** All that the service reaches apart from its database. A part without settings is undefined. */
export interface Outside {
  clock: Clock;
  log: Logger;
  /** For every address that a user supplies. */
  http: Http;
  /** For one whose answer is shown to the user. It reaches no private range, even one that is allowed. */
  publicHttp: Http;
  /** For addresses that the operator sets. */
  providerHttp: Http;
  push: PushSender;
  email: EmailSender | undefined;
  sms: SmsSender | undefined;
  voice: VoiceSender | undefined;
  monitor: Monitor | undefined;
}

export async function connectOutside(settings: Settings, clock = systemClock): Promise<Outside> {
  const { proxy, PUBLIC_URL: publicUrl } = settings;
  const http = createGuardedHttp({ allowCidrs: settings.OUTBOUND_ALLOW_CIDRS, proxy });
  const providerHttp = createProviderHttp(proxy);
  return {
    clock,
    log: createLog(settings.LOG_LEVEL),
    http,
    publicHttp: createGuardedHttp({ allowCidrs: [], proxy, resolve: createResolvers().publicName }),
    providerHttp,
    push: connectPush(settings.push, { http, providerHttp, clock, publicUrl, proxy }),
    email: connectEmail(settings.email, publicUrl),
    sms: connectSms(settings.sms, { providerHttp, clock }),
    voice: connectVoice(settings.sms, { providerHttp, clock }),
    monitor: await connectMonitor(settings.monitor),
  };
}

export async function closeOutside({ http, publicHttp, providerHttp, push, email, monitor }: Outside) {
  push.close?.();
  email?.close?.();
  await Promise.all([http.close(), publicHttp.close(), providerHttp.close(), monitor?.close()]);
}
