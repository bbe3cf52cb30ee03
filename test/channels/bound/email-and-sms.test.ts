import { describe, expect } from 'vitest';
import { listChannels } from '@multipush/contract/channels';
import { startAliyunSms } from '../../fakes/aliyun-sms.ts';
import { startTwilio } from '../../fakes/twilio.ts';
import { test, worldWith } from '../../world/fixture.ts';
import { pageLinkIn } from '../adapter-suite.ts';
import { bindAddress, newestCode, newUserOf } from './binding.ts';

test('a channel without its settings is unavailable, and cannot be bound', async ({ world }) => {
  const { items } = await (await world.signIn()).call(listChannels);
  expect(items.slice(1, 7).map(({ type, state }) => `${type} ${state}`)).toEqual([
    'wechat unavailable',
    'sms unavailable',
    'voice unavailable',
    'email not_set',
    'qq unavailable',
    'clawbot unavailable',
  ]);
  for (const channel of ['wechat', 'sms', 'voice', 'qq', 'clawbot']) {
    expect(await (await newUserOf(world, channel)).tryStart()).toMatchObject({ code: 'channel_unavailable' });
  }
  for (const channel of ['webhook', 'app', 'constructor', '\0']) {
    const binding = await newUserOf(world, channel);
    expect(await binding.tryStart()).toMatchObject({ code: 'unknown_channel' });
    expect(await binding.progress()).toMatchObject({ code: 'binding_not_found' });
  }
});

describe('binding an address', () => {
  test('takes the code that was sent there, however it is typed', async ({ world }) => {
    const email = await newUserOf(world, 'email');
    expect(await email.enter('123456')).toMatchObject({ code: 'binding_not_found' });
    expect(await email.start(' Alerts@Example.COM ')).toMatchObject({ step: 'enter_code', qr: null, code: null });
    expect(await email.deliver()).toMatchObject({ status: 'failed', error: 'channel not configured' });

    const code = newestCode(world.smtp);
    expect(await email.enter('12345')).toMatchObject({ code: 'wrong_code', field: 'code' });
    const fullWidth = code.replace(/\d/g, (digit) => `${'０１２３４５６７８９'[digit]} `);
    expect(await email.enter(fullWidth)).toMatchObject({ step: 'done' });
    expect(await email.info()).toMatchObject({ state: 'ready', boundTo: 'alerts@example.com' });

    await email.remove();
    expect(await email.info()).toMatchObject({ state: 'not_set', boundTo: null });
    expect(await email.deliver()).toMatchObject({ status: 'failed', error: 'channel not configured' });
  });

  test('keeps the old address until the new one is confirmed', async ({ world }) => {
    const email = await newUserOf(world, 'email');
    await bindAddress(email, world.smtp, 'old@example.com');
    await email.start('new@example.com');
    const code = newestCode(world.smtp);
    await email.deliver();
    await email.enter(code);
    await email.deliver();
    expect(world.smtp.sent.slice(-2).flatMap(({ to }) => to)).toEqual(['old@example.com', 'new@example.com']);
  });

  test("refuses another user's code, and expires after ten minutes", async ({ world }) => {
    const [owner, other] = [await newUserOf(world, 'email'), await newUserOf(world, 'email')];
    await other.start('ops@example.com');
    await owner.start('ops@example.com');
    expect(await other.enter(newestCode(world.smtp))).toMatchObject({ code: 'wrong_code' });

    await world.advance({ minutes: 10 });
    expect(await owner.enter(newestCode(world.smtp))).toMatchObject({ step: 'expired' });
    expect(await owner.info()).toMatchObject({ state: 'not_set' });
  });

  test('refuses an address of the other kind, and a number outside the allowed countries', async () => {
    const world = await worldWith({ fakes: { sms: startTwilio } });
    const [email, sms] = [await newUserOf(world, 'email'), await newUserOf(world, 'sms')];
    expect(await email.tryStart('13800138000')).toMatchObject({ code: 'invalid_address', field: 'address' });
    expect(await sms.tryStart('ops@example.com')).toMatchObject({ code: 'invalid_address' });
    expect(await sms.tryStart()).toMatchObject({ code: 'invalid_address' });
    expect(await sms.tryStart('+1 202 555 0143')).toMatchObject({ code: 'country_not_allowed' });
    expect([...world.sms.sent, ...world.smtp.sent]).toEqual([]);
  });
});

test('a mail has the whole message as HTML and as text, and nothing in it is markup of ours', async ({ world }) => {
  const email = await newUserOf(world, 'email');
  await bindAddress(email, world.smtp, 'ops@example.com');
  await email.deliver({
    title: '<b>db-1</b> & db-2',
    content: 'cpu ok\ndisk ok\n**db down**\n\nload<5 in <module> List<String> done\n\n<script>alert(1)</script>',
    url: 'https://example.com/?a="1"&b=2',
    params: { '<host>': '<img src=x>' },
  });

  const { subject, text, html } = world.smtp.sent.at(-1);
  expect(subject).toBe('<b>db-1</b> & db-2');
  expect(text).toContain('cpu ok\ndisk ok\ndb down\n\nload<5 in <module> List<String> done');
  expect(text).toContain('<host>: <img src=x>');
  expect(html).toMatch(/cpu ok<br>\s*disk ok<br>\s*<strong/);
  expect(html).toContain('href="https://example.com/?a=&quot;1&quot;&amp;b=2"');
  expect(html).not.toMatch(/<(b|script|img|host|module)[ >]/);
  expect((await fetch(pageLinkIn(html))).status).toBe(200);
});

describe('an SMS', () => {
  test('through a template carries the title, without what carriers refuse', async () => {
    const world = await worldWith({ fakes: { sms: startAliyunSms } });
    const sms = await newUserOf(world, 'sms');
    await bindAddress(sms, world.sms, '138 0013 8000');
    expect(await sms.info()).toMatchObject({ boundTo: '+8613800138000' });
    expect(await sms.deliver({ title: '【告警】10.0.0.7 宕机' })).toMatchObject({ status: 'delivered' });
    expect(world.sms.sent.at(-1)).toMatchObject({ template: 'SMS_NOTICE', params: { title: '告警 IP尾号7 宕机' } });
  });

  test('is unavailable with a template for codes alone', async () => {
    const world = await worldWith({ fakes: { sms: startAliyunSms }, settings: { SMS_NOTICE_TEMPLATE: '' } });
    expect(await (await newUserOf(world, 'sms')).info()).toMatchObject({ state: 'unavailable' });
  });

  test('through Aliyun goes without the symbols for which it would be accepted and then blocked', async () => {
    const world = await worldWith({ fakes: { sms: startAliyunSms } });
    const sms = await newUserOf(world, 'sms');
    await bindAddress(sms, world.sms, '138 0013 8000');
    await sms.deliver({ title: '⚠️ 磁盘已满 • db1 🔥' });
    expect(world.sms.sent.at(-1).params).toEqual({ title: '磁盘已满 db1' });
  });

  test('as free text says the start once and links the rest, while its country is allowed', async () => {
    const world = await worldWith({ fakes: { sms: startTwilio }, settings: { SMS_COUNTRIES: 'US' } });
    const sms = await newUserOf(world, 'sms');
    await bindAddress(sms, world.sms, '+1 202 555 0143');
    await sms.deliver();
    await sms.deliver({ title: undefined, content: 'Backup done' });
    const [titled, untitled] = world.sms.sent.slice(-2);
    expect(titled.text).toBe(`Disk full\ndb1 is at 91%\n${pageLinkIn(titled)}`);
    expect(untitled.text).toBe(`Backup done\n${pageLinkIn(untitled)}`);

    await world.restart({ settings: { SMS_COUNTRIES: 'CN' } });
    expect(await sms.deliver()).toMatchObject({ status: 'failed', error: expect.stringContaining('SMS_COUNTRIES') });
  });
});

test.for([
  { channel: 'email', medium: 'EMAIL', fake: 'smtp', addressOf: (n) => `ops${n}@example.com` },
  { channel: 'sms', medium: 'SMS', fake: 'sms', addressOf: (n) => `1380013800${n}` },
])('$channel has daily quotas per user and per server, and codes have their own', async (kind) => {
  const { channel, medium, addressOf } = kind;
  const settings = {
    [`${medium}_DAILY_PER_USER`]: '2',
    [`${medium}_DAILY_TOTAL`]: '3',
    [`${medium}_DAILY_CODES`]: '6', // Half of them are kept for signing in.
  };
  const world = await worldWith({ fakes: { sms: startTwilio }, settings });
  const fake = world[kind.fake];
  const [noisy, quiet, late, last] = await Promise.all([0, 1, 2, 3].map(() => newUserOf(world, channel)));
  await bindAddress(noisy, fake, addressOf(0));
  await bindAddress(quiet, fake, addressOf(1));

  const errors = [];
  for (const user of [noisy, noisy, noisy, noisy, quiet, quiet]) errors.push((await user.deliver()).error);
  const ownQuota = expect.stringMatching(/your daily \w+ quota of 2 is used up/);
  expect(errors).toEqual([null, null, ownQuota, ownQuota, null, expect.stringContaining(`${medium}_DAILY_TOTAL`)]);

  await bindAddress(late, fake, addressOf(2));
  expect(await last.tryStart(addressOf(3))).toMatchObject({ code: 'too_many_codes' });
  expect(fake.sent).toHaveLength(3 + 3);

  await world.advance({ days: 1 });
  expect(await noisy.deliver()).toMatchObject({ status: 'delivered' });
});

test('automatic retries spend no quota', async () => {
  const world = await worldWith({ settings: { EMAIL_DAILY_PER_USER: '1' } });
  const email = await newUserOf(world, 'email');
  await bindAddress(email, world.smtp, 'ops@example.com');
  world.smtp.refuseOnce(451, '4.7.1 Try later');
  const delivery = await email.send();
  await email.wait(10);
  expect(await delivery()).toMatchObject({ status: 'delivered', attempts: 2 });
});

test("what the server's quota refuses spends none of the user's", async () => {
  const world = await worldWith({ settings: { EMAIL_DAILY_PER_USER: '1', EMAIL_DAILY_TOTAL: '1' } });
  const [early, late] = [await newUserOf(world, 'email'), await newUserOf(world, 'email')];
  await bindAddress(early, world.smtp, 'early@example.com');
  await bindAddress(late, world.smtp, 'late@example.com');
  await early.deliver();
  await world.advance({ hours: 23 });
  expect(await late.deliver()).toMatchObject({ errorCode: 'server_quota_spent' });
  await world.advance({ hours: 1 });
  expect(await late.deliver()).toMatchObject({ status: 'delivered' });
});
