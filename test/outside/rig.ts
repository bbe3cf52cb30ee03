import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { systemClock } from '@multipush/server/outside/clock';
import { connectEmail } from '@multipush/server/outside/email/connect';
import { EmailSettings } from '@multipush/server/outside/email/settings';
import { createGuardedHttp } from '@multipush/server/outside/http/guarded-http';
import { createProviderHttp } from '@multipush/server/outside/http/provider-http';
import { connectPush } from '@multipush/server/outside/push/connect';
import { PushSettings } from '@multipush/server/outside/push/settings';
import { connectSms } from '@multipush/server/outside/sms/connect';
import { SmsSettings } from '@multipush/server/outside/sms/settings';
import { startSmtp } from '../fakes/smtp.ts';

// Each rig is one real sender pointed at its fake. `changes` overrides the fake's settings.

export const MESSAGE_ID = '0194f0c2-7b1e-7c3a-9d4e-5f6a7b8c9d0e';
export const patient = () => new AbortController().signal;

export function closeAfterTest(resource) {
  onTestFinished(() => resource.close());
  return resource;
}

/** What the server would print about these settings. */
export const faultsIn = (schema, settings) =>
  schema.safeParse(settings).error?.issues.map(({ path, message }) => `${path[0]}: ${message}`) ?? [];

async function withFake(start, changes) {
  // Before 08:00 in Beijing, when its date is not the UTC date.
  let time = Date.parse('2027-01-01T04:00:00+08:00');
  const clock = { ...systemClock, now: () => time };
  const fake = closeAfterTest(await start({ now: clock.now }));
  return {
    fake,
    clock,
    advance: (ms) => void (time += ms),
    settings: { ...fake.settings, ...(typeof changes === 'function' ? changes(fake) : changes) },
    providerHttp: closeAfterTest(createProviderHttp()),
  };
}

export async function emailRig(changes = {}, publicUrl = 'http://localhost:8080') {
  const rig = await withFake(startSmtp, changes);
  const sender = closeAfterTest(connectEmail(EmailSettings.parse(rig.settings), publicUrl));
  const send = ({ title = 'Disk almost full', body = '93% used', signal = patient(), ...rest } = {}) =>
    sender.send({ kind: 'notice', id: MESSAGE_ID, to: 'ops@example.com', subject: title, text: body, ...rest }, signal);
  return { ...rig, send };
}

export async function smsRig(start, changes = {}) {
  const rig = await withFake(start, changes);
  const sender = connectSms(SmsSettings.parse(rig.settings), rig);
  const send = ({ to = '+8613800138000', title = 'Disk almost full', body = '93% used', signal = patient() } = {}) =>
    sender.send({ to, kind: 'notice', text: `${title}\n${body}`, params: { title } }, signal);
  const sendCode = (to = '+8613800138000') =>
    sender.send({ to, kind: 'code', text: 'Your code is 482913', params: { code: '482913', minutes: '5' } }, patient());
  return { ...rig, sender, send, sendCode };
}

export async function pushRig(provider, start, changes = {}, allowCidrs = ['127.0.0.1/32']) {
  const rig = await withFake(start, changes);
  const http = closeAfterTest(createGuardedHttp({ allowCidrs }));
  const sender = closeAfterTest(
    connectPush(PushSettings.parse(rig.settings), { ...rig, http, publicUrl: 'https://push.example.com' }),
  );
  const token = rig.fake.register();
  const registeredAt = new Date(rig.clock.now());
  const device = { id: randomUUID(), userId: randomUUID(), provider, token, environment: 'production', registeredAt };
  const send = ({
    title = 'Disk almost full',
    body = '93% used',
    priority = 'normal',
    signal = patient(),
    picture,
    ...rest
  } = {}) =>
    sender.send(
      { ...device, ...rest },
      { title, body, picture, messageId: MESSAGE_ID },
      { priority, badge: 3, signal },
    );
  return { ...rig, sender, token, send };
}
