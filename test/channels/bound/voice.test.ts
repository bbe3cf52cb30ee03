import { expect, test } from 'vitest';
import { getAlertTimeline, handOverAlert } from '@multipush/contract/alerts';
import { isSignedByTwilio } from '@multipush/server/outside/voice/twilio';
import { PAGER, titlesAt, wait } from '../../alerting/scene.ts';
import { startAliyunVoice } from '../../fakes/aliyun-sms.ts';
import { startTwilio } from '../../fakes/twilio.ts';
import { acknowledge, setUpTeam } from '../../teams/scene.ts';
import { worldWith } from '../../world/fixture.ts';
import { bindAddress, bindingOf, newUserOf } from './binding.ts';

const ALERT = { title: 'Disk full', key: 'disk', priority: 'urgent', channels: ['voice'] };

async function withTwilio(settings = {}) {
  const world = await worldWith({ fakes: { twilio: startTwilio }, settings });
  const voice = await newUserOf(world, 'voice');
  await bindAddress(bindingOf(world, voice.user, 'sms'), world.twilio, '13800138000');
  world.twilio.sent.length = 0;
  return { world, voice, user: voice.user, twilio: world.twilio };
}

test('only a 1 that Twilio has signed acknowledges, and only the firing that the call was about', async () => {
  const { world, user, twilio } = await withTwilio();
  const timelineOf = (params) => user.call(getAlertTimeline, { params });
  const first = await user.send({ ...ALERT, escalate: { afterSeconds: 300, repeatSeconds: 300, channels: ['voice'] } });
  // Whoever takes the first call presses nothing.
  await wait(world, 300);
  const heard = { to: '+8613800138000', text: 'This is Multipush.\nDisk full\nPress 1 to acknowledge.' };
  expect(twilio.sent).toMatchObject([heard, heard]);

  const [, call] = twilio.sent;
  expect(await twilio.press('2')).toBe('Press 1 to acknowledge.');
  expect(await twilio.press('1', call, 'another token')).toBe(403);
  expect((await fetch(call.action, { method: 'POST', body: new URLSearchParams({ Digits: '1' }) })).status).toBe(403);
  expect((await timelineOf(first)).alert.state).toBe('firing');

  expect(await twilio.press('1')).toMatch('is acknowledged');
  expect((await timelineOf(first)).events).toContainEqual(
    expect.objectContaining({ kind: 'acknowledged', via: 'voice' }),
  );
  await wait(world, 600);
  const over = await user.send({ ...ALERT, resolved: true });
  await wait(world);
  expect([twilio.sent.length, over.deliveries[0].noteCode]).toEqual([2, 'resolved']);
  expect(await twilio.press('1')).toMatch('already over');

  const second = await user.send(ALERT);
  await wait(world);
  expect(await twilio.press('1', call)).toMatch('can no longer');
  await wait(world, 3600);
  expect(await twilio.press('1')).toMatch('can no longer');
  expect((await timelineOf(second)).alert.state).toBe('firing');
});

test('a title is read as text in a voice that can say it, under quotas and countries as for SMS', async () => {
  const { world, voice, user, twilio } = await withTwilio({ VOICE_DAILY_PER_USER: '1' });
  const title = '磁盘 </Say><Dial>+1900</Dial> & "more"';
  expect(await voice.deliver({ priority: 'low' })).toMatchObject({ noteCode: 'low_priority' });
  await voice.deliver({ title: `${title}\uffff` });
  expect(twilio.sent).toMatchObject([
    { to: '+8613800138000', text: `This is Multipush.\n${title}`, action: undefined },
  ]);
  expect(await voice.deliver()).toMatchObject({ status: 'failed', error: 'your daily quota of 1 calls is used up' });
  const sms = bindingOf(world, user, 'sms');
  expect(await sms.deliver()).toMatchObject({ status: 'delivered' });

  await world.restart({ settings: { SMS_COUNTRIES: 'US' } });
  await wait(world, 120);
  expect((await voice.deliver()).error).toMatch("makes no calls to this number's country");
  await sms.remove();
  expect(await voice.info()).toMatchObject({ state: 'not_set' });
  await world.restart({ settings: { TWILIO_VOICE_FROM: 'off' } });
  expect(await voice.info()).toMatchObject({ state: 'unavailable' });
});

test('a call is delivered only once a person takes it, and otherwise is retried and then falls back', async () => {
  const { world, voice, user, twilio } = await withTwilio({ VOICE_DAILY_PER_USER: '3' });
  const pager = await world.startReceiver();
  await user.addInstance({ code: 'pager', url: pager.url });
  twilio.endCallsAs('ringing');
  const delivery = await voice.send({ ...ALERT, fallback: PAGER, escalate: { afterSeconds: 30, channels: ['voice'] } });
  await world.restart();
  await voice.wait(60);
  expect(await delivery()).toMatchObject({ status: 'sending', history: [] });

  twilio.endCallsAs('no-answer');
  await voice.wait(5);
  expect(await delivery()).toMatchObject({ status: 'queued', errorCode: 'call_unanswered' });
  for (const [ending, seconds] of [
    ['busy', 10],
    ['failed', 120],
    ['machine_start', 300],
  ] as const) {
    twilio.endCallsAs(ending);
    await voice.wait(seconds);
  }
  await voice.wait(600);
  const { status, history } = await delivery();
  // With no device, they are texted that the calls have failed.
  expect(twilio.sent.pop().text).toMatch(/^Deliveries to Phone call are failing/);
  expect([status, twilio.sent.length, titlesAt(pager)]).toEqual(['failed', 4, ['Disk full']]);
  expect(history.map(({ reason }) => reason.code).join(' ')).toBe(
    'call_unanswered call_busy call_failed call_voicemail',
  );

  // Only the call that was taken has used the quota. A key shows that a person is there.
  twilio.endCallsAs('ringing');
  const pressed = await voice.send({ ...ALERT, key: 'other' });
  await twilio.press('2');
  const unreported = await voice.send();
  await voice.wait(300);
  expect([(await pressed()).status, (await unreported()).errorCode]).toEqual(['delivered', 'call_unreported']);
});

test('a storm makes three calls, the last of which counts the rest', async () => {
  const { world, voice, twilio } = await withTwilio();
  for (let sent = 0; sent < 12; sent++) await voice.enqueue();
  await wait(world, 70, 70);
  expect(twilio.sent.map(({ text }) => text.split('\n')[1])).toEqual(['Disk full', 'Disk full', '10 messages']);
});

test("a team's call goes to whoever is on call, by Aliyun on the mainland, and their 1 counts while they belong", async () => {
  const world = await worldWith({
    fakes: { twilio: startTwilio, aliyun: startAliyunVoice },
    settings: { SMS_COUNTRIES: 'CN,US' },
  });
  const { ana, bo, team, fire, rung } = await setUpTeam(world);
  await bindAddress(bindingOf(world, ana, 'voice'), world.aliyun, '13800138000');
  await bindAddress(bindingOf(world, bo, 'voice'), world.twilio, '+14155552671');
  const routing = { channels: ['voice'], escalate: { afterSeconds: 120, channels: ['voice'], to: 'next' } };

  const first = await fire('【告警】db1.example.com 宕机', routing);
  await wait(world, 120);
  expect(world.aliyun.sent.at(-1)).toEqual({
    to: '13800138000',
    template: 'TTS_NOTICE',
    params: { title: '告警 db1 宕机' },
  });
  await world.twilio.press('1');
  expect(await team.alertOf(first)).toMatchObject({ state: 'acknowledged' });

  const second = await fire('Other', routing);
  await wait(world, 120);
  await team.remove(bo);
  expect(await world.twilio.press('1')).toMatch('can no longer');
  expect(await team.alertOf(second)).toMatchObject({ state: 'firing' });
  // Otherwise its calls would contend with the next alert's for Aliyun's one a minute.
  await acknowledge(ana, second);
  await wait(world, 70);

  // Once calling has failed, her devices ring.
  world.aliyun.endCallsAs('200010');
  const third = await fire('Third', { ...routing, escalate: [] });
  await wait(world, 5, 70, 5, 70, 5, 300, 5);
  expect((await ana.deliveries(third.id))[0].error).toBe('Aliyun could not connect the call (200010 关机)');
  expect(await rung()).toContain('Ana: Third');
});

test.for(['no-answer', 'ringing'])('a handover ends the redials of a call that is at %s', async (state) => {
  const world = await worldWith({ fakes: { twilio: startTwilio } });
  const { ana, bo, cy, fire, rung } = await setUpTeam(world);
  await bindAddress(bindingOf(world, ana, 'voice'), world.twilio, '13800138000');
  world.twilio.sent.length = 0;
  world.twilio.endCallsAs(state);
  const params = await fire('Down', { channels: ['voice'], fallback: ['sms'], escalate: [] });
  await wait(world, 5);

  await bo.call(handOverAlert, { params, body: { userId: cy.id } });
  world.twilio.endCallsAs('no-answer');
  await wait(world, 5, 10, 5, 70, 5, 300, 5);
  expect([world.twilio.sent.length, await rung()]).toEqual([1, ['Cy: Down']]);
  expect(await ana.deliveries(params.id)).toMatchObject([{ errorCode: 'superseded' }, { status: 'delivered' }]);
});

test("the signature in Twilio's own example is accepted, with the port written or not", () => {
  const form = new URLSearchParams({
    To: '+18005551212',
    Digits: '1234',
    Caller: '+14158675309',
    From: '+14158675309',
    CallSid: 'CA1234567890ABCDE',
  });
  for (const port of ['', ':8443'])
    expect(
      isSignedByTwilio(
        '12345',
        `https://mycompany.com${port}/myapp.php?foo=1&bar=2`,
        form,
        'RSOYDt4T1cUTdK1PDd93/VVr8B8=',
      ),
    ).toBe(true);
});
