import { expect, test } from 'vitest';
import { connectEmail } from '@multipush/server/outside/email/connect';
import { EmailSettings } from '@multipush/server/outside/email/settings';
import { emailRig, faultsIn, MESSAGE_ID } from './rig.ts';

const MAIL_FROM = 'push@example.com';
const rejectedFor = (reason) => ({
  kind: 'rejected',
  reason: expect.objectContaining({ provider: 'SMTP', ...reason }),
});

test('a mail has both parts, a stable id, and no header from its subject', async () => {
  const { fake, send } = await emailRig();
  await send({ title: '磁盘\r\nBcc: other@example.com', body: '已用 93%', html: '<p>已用 93%</p>' });
  expect(fake.sent).toMatchObject([
    {
      from: MAIL_FROM,
      to: ['ops@example.com'],
      subject: '磁盘 Bcc: other@example.com',
      text: expect.stringContaining('已用 93%'),
      html: expect.stringContaining('<p>已用 93%</p>'),
      headers: { 'message-id': `<${MESSAGE_ID}@example.com>`, 'auto-submitted': 'auto-generated' },
    },
  ]);
});

test.each(['a@example.com,b@example.com', 'a@example.com\r\nRCPT TO:<b@example.com>', 'ops', ''])(
  'nothing is sent to %j',
  async (to) => {
    const { fake, send } = await emailRig();
    expect(await send({ to })).toEqual(rejectedFor({ code: 'invalid_address' }));
    expect(fake.sent).toEqual([]);
  },
);

test("a refused recipient is rejected in the server's words", async () => {
  const { fake, send } = await emailRig();
  fake.refuseOnce(550, 'Mailbox not found');
  expect(await send()).toEqual(rejectedFor({ code: 'refused', providerText: '550 Mailbox not found' }));
});

test.each([
  ['https://push.example.org/app', 'push.example.org'],
  ['http://192.168.1.7:8080', 'example.com'],
  ['http://nas.local', 'example.com'],
])('a server at %s greets the relay as %s', async (publicUrl, name) => {
  const { fake, send } = await emailRig({}, publicUrl);
  expect(await send()).toEqual({ kind: 'delivered' });
  expect([...fake.greetings]).toEqual([name]);
});

test('a burst of notices shares a few logins, and a code has a connection of its own', async () => {
  const { fake, send } = await emailRig();
  const notices = Array.from({ length: 100 }, () => send());
  await Promise.all([...notices, send({ kind: 'code', title: 'Your code' })]);
  expect(fake.sent).toHaveLength(101);
  expect(fake.logins()).toBe(5 + 1);
});

test('by default the password is withheld from a server without STARTTLS', async () => {
  const { fake, send } = await emailRig(({ settings }) => ({ SMTP_URL: settings.SMTP_URL.split('?')[0] }));
  expect(await send()).toEqual(rejectedFor({ code: 'tls_failed' }));
  expect(fake.logins()).toBe(0);
});

test('smtps:// on a plain port says so', async () => {
  const { send } = await emailRig(({ settings }) => ({ SMTP_URL: settings.SMTP_URL.replace('smtp', 'smtps') }));
  expect(await send()).toEqual(rejectedFor({ code: 'tls_failed' }));
});

test.each([
  [
    'smtps://push@example.com:p%2Fw%@mail.example.com',
    { port: 465, secure: true, auth: { user: MAIL_FROM, pass: 'p/w%' } },
  ],
  ['smtp://push:pw@mail.example.com', { port: 587, secure: false, requireTLS: true }],
  ['smtp://push:pw@mail.example.com:465/', { port: 465, secure: true }],
  ['smtp://[::1]:25', { host: '::1', port: 25, auth: undefined, requireTLS: false }],
])('reads %s', (SMTP_URL, server) => {
  expect(EmailSettings.parse({ SMTP_URL, MAIL_FROM }).SMTP_URL).toMatchObject(server);
});

test.each([
  [{ SMTP_URL: 'smtps://mail.example.com' }, /^MAIL_FROM: must be set/],
  [{ SMTP_URL: 'smtps://mail.example.com', MAIL_FROM: 'Multipush' }, /^MAIL_FROM: must be one address/],
  [{ SMTP_URL: 'mail.example.com:465', MAIL_FROM }, /^SMTP_URL: must look like/],
  [{ SMTP_URL: 'smtps://push:12#34@mail.example.com', MAIL_FROM }, /^SMTP_URL: .*percent-encoded/],
])('refuses %j', (settings, fault) => {
  expect(faultsIn(EmailSettings, settings)).toEqual([expect.stringMatching(fault)]);
});

test('without settings there is no sender', () => {
  expect(connectEmail(EmailSettings.parse({}), 'http://localhost')).toBeUndefined();
});
