import { expect } from 'vitest';
import { mute } from '@multipush/contract/alerting';
import { createKey } from '@multipush/contract/api-keys';
import { listDeliveries } from '@multipush/contract/deliveries';
import { createHeartbeat } from '@multipush/contract/heartbeats';
import { listInstances, listInstanceUses, updateInstance } from '@multipush/contract/instances';
import { createRule, deleteRule, listRules, previewRule, replaceRules, updateRule } from '@multipush/contract/rules';
import { PAGER, setUp, titlesAt, wait } from '../alerting/scene.ts';
import { actingFor, setUpTeam } from '../teams/scene.ts';
import { test, worldWith } from '../world/fixture.ts';

const OPS = ['webhook:ops'];
const INBOX_ONLY = { inboxOnly: true };
const setRules = (user, ...items) => user.call(replaceRules, { body: { items } });
const storyOf = (user, { id }) => user.call(listDeliveries, { params: { id } });

test('the first match wins over the send and its token, and the rest stays as it was sent', async ({ world }) => {
  const { user, ops, pager, preset, rung } = await setUp(world);
  await preset({ defaultFallback: ['wecom'], defaultEscalate: { afterSeconds: 60, channels: PAGER } });
  const { items } = await setRules(
    user,
    { name: 'Chatter', match: { params: { severity: 'info' } }, set: { channels: ['webhook'], escalate: [] } },
    { match: { tag: 'db' }, set: { priority: 'urgent', fallback: [] } },
  );

  const sent = { channels: ['app'], instanceCode: 'pager', tags: ['db'], priority: 'low' };
  const info = await user.send({ ...sent, title: 'Info', params: { severity: 'info' } });
  const down = await user.send({ ...sent, title: 'Down' });
  const other = await user.send({ title: 'Other', escalate: [] });
  await setRules(user);
  await wait(world, 60);

  expect([titlesAt(ops), titlesAt(pager), rung().sort()]).toEqual([['Info'], ['Down'], ['Down', 'Other']]);
  expect(await storyOf(user, info)).toMatchObject({
    priority: 'low',
    fallback: { channels: ['wecom'] },
    rule: { id: items[0].id, name: 'Chatter', position: 1 },
  });
  expect(await storyOf(user, down)).toMatchObject({ priority: 'urgent', fallback: null, rule: { position: 2 } });
  expect(await storyOf(user, other)).not.toHaveProperty('rule');
});

test('inbox only keeps a message and delivers it nowhere, but notices still ring', async () => {
  const world = await worldWith({ settings: { SEND_RATE_PER_MINUTE: '1' } });
  const { user, ops, pager, monitor, rung } = await setUp(world);
  await setRules(user, { match: { words: 'smoke' }, set: { priority: 'urgent' } }, { match: {}, set: INBOX_ONLY });
  const kept = await user.send({
    title: 'Kept',
    channels: OPS,
    fallback: OPS,
    escalate: { afterSeconds: 1, channels: PAGER },
  });
  expect(kept.deliveries).toMatchObject([{ channel: 'app', status: 'delivered', noteCode: 'by_rule' }]);
  await expect(user.send({ title: 'Past the rate' })).rejects.toThrow('rate_limited');
  await wait(world);
  expect(rung()).toEqual([expect.stringContaining('is sending too fast')]);

  // A hook's urgent alerts have an allowance of their own, and so do those that a rule makes urgent.
  await monitor(['a'], { name: 'Smoke', severity: 'info' });
  await wait(world, 5);
  expect(rung()).toContain('Firing: Smoke');
  expect([ops.calls, pager.calls]).toEqual([[], []]);
  expect((await user.inbox()).items.at(-1)).toMatchObject({ title: 'Kept', readAt: null });
});

test('a resolve goes where its alert went, whatever has become of the rules', async ({ world }) => {
  const { user, ops, pager, monitor, rung, open } = await setUp(world);
  await setRules(
    user,
    { match: { params: { severity: 'info' } }, set: { channels: OPS } },
    { match: { words: 'Firing: Noise' }, set: INBOX_ONLY },
  );
  const alerts = [{ name: 'Logged', severity: 'info' }, { name: 'Noise' }, { name: 'Real' }];
  for (const alert of alerts) await monitor(['a'], alert);
  await wait(world);
  await setRules(user, { match: {}, set: { channels: PAGER, priority: 'urgent' } });
  await world.restart();
  for (const alert of [...alerts, alerts[0]]) await monitor([], alert);
  await wait(world);

  expect(titlesAt(ops)).toEqual(['Firing: Logged', 'Resolved: Logged']);
  expect(rung()).toEqual(['Firing: Real', 'Resolved: Real']);
  expect([pager.calls, await open()]).toEqual([[], []]);
  const orphan = await storyOf(user, await monitor([], { name: 'Never fired' }));
  expect(orphan).toMatchObject({ priority: 'normal', items: [{ instanceCode: 'pager' }] });
});

test('an alert that gets worse takes the escalation of the rule that it then matches', async ({ world }) => {
  const { user, pager, monitor } = await setUp(world);
  await setRules(
    user,
    { match: { params: { severity: 'warning' } }, set: { escalate: { afterSeconds: 3600, channels: OPS } } },
    { match: { params: { severity: 'critical' } }, set: { escalate: { afterSeconds: 60, channels: PAGER } } },
  );
  await monitor(['a'], { severity: 'warning' });
  await wait(world, 600);
  await monitor(['a'], { severity: 'critical' });
  await wait(world, 60);
  expect(titlesAt(pager)).toEqual(['Firing: DiskFull']);
});

test("a hook's labels match though there are many, or the group is mixed or partly over", async ({ world }) => {
  const user = await world.signIn();
  await setRules(user, { name: 'DBA', match: { params: { severity: 'critical', team: 'db', zone: 'a' } }, set: {} });
  const many = Object.fromEntries(Array.from({ length: 30 }, (_, index) => [`beta_${index}`, 'x']));
  const alert = (status, severity, team) => ({ status, labels: { ...many, severity, team, zone: 'a' } });
  const body = JSON.stringify({
    groupLabels: { zone: 'a' },
    commonLabels: { ...many, zone: 'a' },
    alerts: [alert('firing', 'info', 'db'), alert('firing', 'critical', 'db'), alert('resolved', 'info', 'web')],
  });
  const sent = await world.anyone.fetch(`/hooks/alertmanager/${user.token}`, { method: 'POST', body });
  expect((await storyOf(user, sent.body)).rule).toMatchObject({ name: 'DBA' });
});

test("rules route a heartbeat's alert, and a delayed send when it goes out", async ({ world }) => {
  const { user, ops, pager, rung } = await setUp(world);
  const body = { name: 'Backup', schedule: { periodSeconds: 3600 }, graceSeconds: 60 };
  const heartbeat = await user.call(createHeartbeat, { body });
  await user.send({ title: 'Later', delaySeconds: 60 });
  await setRules(
    user,
    { match: { sourceId: heartbeat.id }, set: { channels: PAGER } },
    { match: { sourceId: [user.tokenId] }, set: { channels: OPS } },
  );
  await fetch(`${heartbeat.url}/fail`);
  await wait(world, 60);
  await fetch(heartbeat.url);
  await wait(world);
  expect(titlesAt(pager)).toEqual([expect.stringContaining('Backup'), expect.stringContaining('Backup')]);
  expect([titlesAt(ops), rung()]).toEqual([['Later'], []]);
});

test('a key adds, edits, moves and deletes rules, which follow an instance to a new code', async ({ world }) => {
  const { user } = await setUp(world);
  const key = world.withToken((await user.call(createKey, { body: { name: 'CI', scopes: ['manage'] } })).key);
  const set = { channels: OPS, fallback: OPS, escalate: [{ afterSeconds: 60, channels: OPS }] };
  const add = (name) =>
    key.call(createRule, { body: { name, match: { words: OPS }, set }, headers: { 'idempotency-key': name } });
  const [a, b, c] = [await add('A'), await add('B'), await add('C'), await add('C')];
  await key.call(updateRule, { params: c, body: { position: 1, name: 'First' } });
  await key.call(deleteRule, { params: b });
  expect((await key.request(updateRule, { params: b, body: {} })).body.code).toBe('rule_not_found');

  const [instance] = (await key.call(listInstances)).items;
  expect((await user.call(listInstanceUses, { params: instance })).items).toMatchObject([
    { kind: 'rule', name: 'A' },
    { kind: 'rule', name: 'First' },
  ]);
  await key.call(updateInstance, { params: instance, body: { code: 'log' } });
  const renamed = { match: { words: OPS }, set: JSON.parse(JSON.stringify(set).replaceAll(':ops', ':log')) };
  const { items } = await key.call(listRules);
  expect(items).toEqual([
    { id: c.id, name: 'First', ...renamed },
    { id: a.id, name: 'A', ...renamed },
  ]);
  expect((await setRules(key, ...items)).items).toEqual(items);
  expect((await setRules(await world.signIn(), ...items)).items[0].id).not.toBe(c.id);
});

test('a rule that cannot mean what was meant is refused, and one that cannot work yet is warned of', async ({
  world,
}) => {
  const user = await world.signIn();
  const refusalOf = async (...items) => {
    const { body } = await user.request(replaceRules, {
      body: { items: items.map((item) => ({ match: {}, set: {}, ...item })) },
    });
    return `${body.code} ${body.message}`;
  };
  for (const [rule, cause] of [
    [{ match: { severity: 'info' } }, /items.0.match: .*"severity"/],
    [{ match: { words: [] } }, /items.0.match.words: must not be empty/],
    [{ match: { words: ' ' } }, /items.0.match.words: must not be empty/],
    [{ match: { days: ['monday'] } }, /must be a day such as mon/],
    [{ match: { hours: { start: '9:00', end: '09:00' } } }, /must differ/],
    [{ set: { channels: ['pigeon'] } }, /unknown_channel/],
    [{ set: { ...INBOX_ONLY, channels: ['app'] } }, /inboxOnly: cannot go with/],
  ])
    expect.soft(await refusalOf(rule)).toMatch(cause as RegExp);
  expect(await refusalOf(...Array(101).fill({}))).toMatch('too_many_rules');
  expect(await refusalOf(...Array(76).fill({ match: { words: ['a', 'b', 'c', 'd'] } }))).toMatch('too_many_rules');
  expect((await user.call(listRules)).items).toEqual([]);

  const { warnings } = await setRules(
    user,
    ...Array(100).fill({ match: { sourceId: user.id }, set: { channels: OPS } }),
  );
  expect(warnings).toEqual([expect.stringMatching(/webhook:ops.*not ready/), expect.stringContaining(user.id)]);
});

test('a preview judges messages as they were sent, and names an earlier rule that would win', async ({ world }) => {
  const user = await world.signIn();
  const { items } = await setRules(user, { name: 'Disks', match: { words: 'disk' }, set: { priority: 'low' } });
  await (await world.signIn()).send({ title: "Another's", priority: 'high' });
  await user.send({ title: 'Full', content: 'The disk is', priority: 'high' });
  await Promise.all(Array.from({ length: 40 }, () => user.send({ title: 'Fine' })));
  await user.send({ title: 'Hot', priority: 'high' });

  const preview = (id?) => user.call(previewRule, { body: { id, match: { priority: 'high' } } });
  expect(await preview()).toMatchObject({
    checked: 42,
    items: [
      { title: 'Hot', takenBy: null },
      { title: 'Full', takenBy: { name: 'Disks' } },
    ],
  });
  expect((await preview(items[0].id)).items).toMatchObject([{ takenBy: null }, { takenBy: null }]);
});

test("a team's messages go by its rules, which its admins set, and not by a member's own", async ({ world }) => {
  const { ana, bo, cy, team, fire, rung, rungAfter } = await setUpTeam(world);
  await setRules(ana, { match: {}, set: INBOX_ONLY });
  await setRules(
    team.asAdmin,
    { match: { words: 'staging' }, set: INBOX_ONLY },
    { match: {}, set: { escalate: { afterSeconds: 60, channels: ['app'], to: cy.id } } },
  );
  await expect(setRules(actingFor(team, bo))).rejects.toThrow('not_an_admin');
  expect((await actingFor(team, bo).call(listRules)).items).toHaveLength(2);

  await fire('Staging');
  await fire('Down');
  expect([await rung(), await rungAfter({ minutes: 1 }), await rungAfter({ hours: 1 })]).toEqual([
    ['Ana: Down'],
    ['Cy: Down'],
    [],
  ]);
  for (const key of ['Staging', 'Down']) await team.send({ title: `${key} is over`, key, resolved: true });
  expect(await rung()).toEqual(['Ana: Down is over', 'Cy: Down is over']);

  const until = new Date(world.now() + 60_000).toISOString();
  await team.asAdmin.call(mute, { params: { id: team.tokenId }, body: { until } });
  for (const title of ['Staging', 'Down']) await fire(title);
  expect(await rungAfter({ minutes: 1 })).toEqual(['Ana: Down']);
});

test("a rule's hours do not make news of an acknowledged alert's exact repeat", async () => {
  const world = await worldWith({ startAt: '2027-03-03T21:30:00Z' });
  const { user, monitor, acknowledge, open, rung } = await setUp(world, () => world.signInOnPhone({ timeZone: 'UTC' }));
  await setRules(user, { match: { hours: { start: '22:00', end: '07:00' } }, set: { priority: 'urgent' } });
  const warn = (name) => monitor(['a'], { name, severity: 'warning' });
  await acknowledge(await warn('Known'));
  await warn('Unseen');
  await wait(world, 3600);
  for (const name of ['Known', 'Unseen']) await warn(name);
  await wait(world);
  expect(await open()).toEqual([
    expect.stringMatching(/Unseen.*: firing/),
    expect.stringMatching(/Known.*: acknowledged/),
  ]);
  expect(rung().slice(2)).toEqual([expect.stringContaining('Unseen')]);
});
