import type { EmailSender } from '@multipush/server/outside/email/email-sender';
import { delivered } from '@multipush/server/outside/outcome';
import type { SmsSender } from '@multipush/server/outside/sms/sms-sender';
import { startClawBot } from '../test/fakes/clawbot.ts';
import { instanceFakes } from '../test/fakes/instances.ts';
import { startQq } from '../test/fakes/qq.ts';
import { startTwilio } from '../test/fakes/twilio.ts';
import { startWeChat } from '../test/fakes/wechat.ts';

export interface Received {
  to: string;
  text: string;
  html?: string;
}

/** Keeps what it is given, and passes on each code. */
function localSender(onCode: (code: Received) => void) {
  const sent: Received[] = [];
  const sender: EmailSender & SmsSender = {
    kinds: ['code', 'notice'],
    async send(message: Received & { kind: string }) {
      sent.push(message);
      if (message.kind === 'code') onCode(message);
      return delivered;
    },
  };
  return { ...sender, sent };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

/** The other side of all 22 channels. `url` is where they call the server back. */
export async function startStandIns(url: string, onCode: (code: Received) => void) {
  const world = { url, now: Date.now };
  const [wechat, qq, clawbot] = await Promise.all([startWeChat(world), startQq(world), startClawBot(world)]);
  const voice = await startTwilio(world);
  const robots = await Promise.all(Object.values(instanceFakes).map((start) => start(world)));
  return {
    pushes: [] as Received[],
    email: localSender(onCode),
    sms: localSender(onCode),
    voice,
    wechat,
    qq,
    clawbot,
    robots,
    close: () => Promise.all([voice, wechat, qq, clawbot, ...robots].map((fake) => fake.close())),
    settings: { ...voice.settings, ...wechat.settings, ...qq.settings, ...clawbot.settings },
  };
}
