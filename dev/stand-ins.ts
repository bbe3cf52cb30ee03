import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { Email, EmailSender } from '@multipush/server/outside/email/email-sender';
import { delivered } from '@multipush/server/outside/outcome';
import type { SmsSender } from '@multipush/server/outside/sms/sms-sender';
import { startClawBot } from '../test/fakes/clawbot.ts';
import { instanceFakes } from '../test/fakes/instances.ts';
import { startQq } from '../test/fakes/qq.ts';
import { startTwilio } from '../test/fakes/twilio.ts';
import { startWeChat } from '../test/fakes/wechat.ts';
import { startWire } from '../test/fakes/wire.ts';

export interface Received {
  to: string;
  text: string;
  html?: string;
}

/** A browser knows no `cid:` address. */
async function withEnclosedPictures(html: string | undefined, attachments: Email['attachments'] = []) {
  for (const { cid, contentType, content } of attachments)
    html = html?.replaceAll(`cid:${cid}`, `data:${contentType};base64,${(await buffer(content)).toString('base64')}`);
  return html;
}

/** Keeps what it is given, and passes on each code. */
function localSender(onCode: (code: Received) => void) {
  const sent: Received[] = [];
  const sender: EmailSender & SmsSender = {
    kinds: ['code', 'notice'],
    async send(message: Received & Pick<Email, 'attachments'> & { kind: string }) {
      sent.push({ ...message, html: await withEnclosedPictures(message.html, message.attachments) });
      if (message.kind === 'code') onCode(message);
      return delivered;
    },
  };
  return { ...sender, sent };
}

export const PICTURE_HOST = 'pictures.example.com';

/** An outside site with a picture, which only the server can find. */
async function startPictureHost() {
  const text = await readFile(new URL('../apps/mobile/assets/icon.png', import.meta.url));
  const wire = await startWire(({ url }) => (url.pathname === '/icon.png' ? { text } : { status: 404 }));
  return { ...wire, url: `${wire.url.replace('127.0.0.1', PICTURE_HOST)}/icon.png` };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

/** The other side of all 22 channels. `url` is where they call the server back. */
export async function startStandIns(url: string, onCode: (code: Received) => void) {
  const world = { url, now: Date.now };
  const [wechat, qq, clawbot] = await Promise.all([startWeChat(world), startQq(world), startClawBot(world)]);
  const voice = await startTwilio(world);
  const pictures = await startPictureHost();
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
    pictures,
    close: () => Promise.all([voice, wechat, qq, clawbot, pictures, ...robots].map((fake) => fake.close())),
    settings: { ...voice.settings, ...wechat.settings, ...qq.settings, ...clawbot.settings },
  };
}
