import { afterAll, beforeAll, expect, test } from 'vitest';
import { unmute } from '@multipush/contract/alerting';
import { createKey, revokeKey } from '@multipush/contract/api-keys';
import { listDevices } from '@multipush/contract/devices';
import { createHeartbeat } from '@multipush/contract/heartbeats';
import { createInvite } from '@multipush/contract/links';
import { startPairing } from '@multipush/contract/pairing';
import { publishPost } from '@multipush/contract/posts';
import { createReport } from '@multipush/contract/review';
import { addOverride } from '@multipush/contract/rota';
import { createRule } from '@multipush/contract/rules';
import { signOut } from '@multipush/contract/sign-in';
import { createTeam } from '@multipush/contract/teams';
import { createTopic, issueTopicToken, joinTopic, unsubscribe } from '@multipush/contract/topics';
import { scanWebLogin, startWebLogin } from '@multipush/contract/web-login';
import { startWorld } from '../world/world.ts';

/** Opening a route to all is a decision that must also be written here. */
const PUBLIC = [
  /^\/(healthz|readyz|metrics|docs|api\/openapi.json|api\/server|skills\/.*)$/,
  /^\/api\/auth\/(code|verify|cookie|refresh|ended|apple\/nonce)$/,
  /^\/api\/auth\/((password|provider)(\/cookie)?|oidc(\/callback)?|link(\/check)?|pairing(\/collect)?)$/,
  /^\/api\/web-logins(\/:id\/collect)?$/,
  /^\/api\/callbacks\/(wechat|qq|twilio)$/,
  /^\/api\/web-push\/(shown|acknowledge)$/,
  /^\/(m|f|p|calendar|ping|api\/push|api\/account\/export)\/:key/,
  /^\/(gotify\/(version|health)|ntfy\/v1\/health|bark\/(ping|healthz|info))$/,
  /^\/ntfy\/v1\/account(\/token)?$/,
  // Its GET and DELETE, which only answer 405.
  /^\/mcp$/,
];

/** And so is opening one to API keys. */
const SCOPED = {
  read: /^(GET \/ntfy\/:topic\/(json|sse|raw|ws|auth)|GET \/api\/((stats\/)?alerts|tags|teams\/:id\/shifts|messages(\/:id(\/(deliveries|occurrences|timeline))?)?)|POST \/api\/messages\/lookup)$/,
  // An instance's uses and a rule's preview include the titles of messages.
  manage: /^\w+ \/api\/(tokens|instances|heartbeats|rules)(\/(?!:id\/(uses|move)|preview)|$)/,
};

const PEOPLE = ['another user', 'an operator'];
const KEYS = { 'a read key': 'read', 'a manage key': 'manage' };

const ADMITTED = {
  user: PEOPLE,
  reviewer: ['an operator'],
  operator: ['an operator'],
  token: ['a send token'],
  key: [],
  sender: ['a send token'],
  userOrToken: [...PEOPLE, 'a send token'],
  userOrTopicToken: [...PEOPLE, 'a topic token'],
};

const OWNED = 'belongs-to-the-owner';
/** Fits every route that acts on one thing, so that no call is refused merely for its body. */
const ANY_BODY = {
  name: 'Changed',
  title: 'Hi',
  content: 'Hi',
  message: 'Hi',
  body: 'Hi',
  text: 'Hi',
  code: '123456',
  revision: 1,
  index: 0,
  seconds: 60,
  reason: 'spam',
};

let world, callers, owner, idsByParent;

beforeAll(async () => {
  world = await startWorld();
  owner = await world.signInOnPhone();
  const [operator, other, removed, subscriber] = [
    await world.signIn(),
    await world.signIn(),
    await world.signIn({ address: owner.address }),
    await world.signIn(),
  ];
  await removed.call(signOut);
  await world.admin('grant-operator', operator.address);
  const keyOf = (person, ...scopes) =>
    person.call(createKey, { body: { name: person === owner ? OWNED : 'Key', scopes } });
  const revoked = await keyOf(owner, 'read', 'manage');
  await owner.call(revokeKey, { params: revoked });
  const topicOf = (person, name) => person.call(createTopic, { body: { name, visibility: 'private' } });

  const sent = await world.parts.withUpload(async (upload) => {
    const file = await upload.add(owner.id, { name: OWNED }, [Buffer.from(OWNED)]);
    const request = { title: OWNED, contentType: 'text', key: 'disk', channels: ['sms'] };
    return { file, ...(await world.parts.send({ token: owner.token, request, files: [file] })) };
  });
  const topic = await topicOf(owner, OWNED);
  await owner.call(issueTopicToken, { params: topic });
  await subscriber.call(joinTopic, { body: topic });
  const webLogin = await world.anyone.call(startWebLogin, { headers: { origin: world.url } });
  await owner.call(scanWebLogin, { params: webLogin });
  const sendAt = new Date(world.now() + 3_600_000).toISOString();
  const team = await owner.call(createTeam, { body: { name: OWNED } });
  const cover = { userId: owner.id, startsAt: sendAt, endsAt: '2999-01-01T00:00' };
  idsByParent = {
    teams: team.id,
    members: owner.id,
    overrides: (await owner.call(addOverride, { params: team, body: cover })).id,
    messages: sent.id,
    files: sent.file.id,
    deliveries: sent.deliveries[0].id,
    tokens: owner.tokenId,
    keys: (await keyOf(owner, 'read')).id,
    // Not the owner's, whose inbox would be told of a recovery link.
    accounts: subscriber.id,
    invites: (await operator.call(createInvite, { body: {} })).id,
    mutes: owner.tokenId,
    rules: (await owner.call(createRule, { body: { name: OWNED, match: { tag: 'none' }, set: {} } })).id,
    devices: (await owner.call(listDevices)).items[0].id,
    instances: (await owner.addInstance({ url: `https://example.com/${OWNED}`, name: OWNED })).id,
    heartbeats: (
      await owner.call(createHeartbeat, { body: { name: OWNED, schedule: { periodSeconds: 60 }, graceSeconds: 60 } })
    ).id,
    topics: topic.id,
    posts: (await owner.call(publishPost, { params: topic, body: { title: OWNED, sendAt } })).id,
    reports: (await subscriber.call(createReport, { body: { topicId: topic.id, reason: 'spam' } })).id,
    'web-logins': webLogin.id,
    pairings: (await owner.call(startPairing)).id,
  };
  callers = {
    nobody: world.anyone,
    'a removed device': removed,
    'a send token': other.script,
    'a topic token': world.withToken(
      (await other.call(issueTopicToken, { params: await topicOf(other, 'Other') })).token,
    ),
    'another user': other,
    'an operator': operator,
    // An operator's, since a key must not inherit its owner's role.
    'a read key': world.withToken((await keyOf(operator, 'read')).key),
    'a manage key': world.withToken((await keyOf(operator, 'manage')).key),
    'a revoked key': world.withToken(revoked.key),
  };
});

afterAll(async () => {
  await world.close();
  expect(world.faults()).toEqual([]);
});

/** Aims a route at the owner's things. A new kind of id fails here until the owner has one. */
function aimedAtOwner({ path, method }) {
  const params = {};
  let namesOwnersThing = false;
  for (const [, parent, name] of path.matchAll(/([\w-]*)\/:(\w+)/g)) {
    const isId = /^id$|Id$/.test(name);
    if (isId) expect(idsByParent, path).toHaveProperty(parent);
    namesOwnersThing ||= isId;
    params[name] = isId ? idsByParent[parent] : 'email';
  }
  const body = {
    ...ANY_BODY,
    ids: [idsByParent.messages],
    topicId: idsByParent.topics,
    id: idsByParent.instances,
    userId: owner.id,
  };
  if (namesOwnersThing) body.teamId = idsByParent.teams;
  return {
    namesOwnersThing,
    input: { params, query: path.startsWith('/ntfy') ? { poll: 1 } : {}, body: method === 'GET' ? undefined : body },
  };
}

const ownersRows = async () => {
  const tables = [
    'inboxes',
    'inbox_entries',
    'messages',
    'files',
    'deliveries',
    'send_tokens',
    'channel_instances',
    'devices',
    'api_keys',
    'heartbeats',
    'rules',
  ];
  const selects = tables.map((table) => `select t::text from ${table} t where user_id = $1`);
  return world.query(`${selects.join(' union ')} union select t::text from topics t where owner_id = $1 order by 1`, [
    owner.id,
  ]);
};

test('every route declares an access rule, and only the known ones are public', () => {
  const unruled = world.routes.filter(({ access, path }) =>
    access === 'public' ? !PUBLIC.some((known) => known.test(path)) : !ADMITTED[access],
  );
  expect(unruled.map(({ path }) => path)).toEqual([]);
});

test('a scope opens all of its own routes and no other', () => {
  for (const { method, path, scope } of world.routes) {
    const call = `${method} ${path}`;
    expect.soft(scope, call).toBe(Object.keys(SCOPED).find((each) => SCOPED[each].test(call)));
  }
});

test.for([
  'nobody',
  'a removed device',
  'a send token',
  'a topic token',
  'a revoked key',
  ...Object.keys(KEYS),
  ...PEOPLE,
])("%s is refused where the rule says so, and neither sees nor changes what is the owner's", async (name) => {
  const before = await ownersRows();
  for (const route of world.routes.filter(
    (declared) => declared.access !== 'public' && !(declared === signOut && PEOPLE.includes(name)),
  )) {
    const isOfficial = name === 'an operator' && ['reviewer', 'operator'].includes(route.access);
    // A reviewer is meant to see and suspend the owner's topic, which has been reported.
    if (isOfficial && route.access === 'reviewer') continue;
    const { namesOwnersThing, input } = aimedAtOwner(route);
    const stored = await world.query('select count(*) from messages');
    const { status, body } = await callers[name].request(route, input);
    const call = `${route.method} ${route.path}`;

    expect.soft(JSON.stringify(body), call).not.toContain(OWNED);
    if (isOfficial) {
      expect.soft(status, call).toBeOneOf([200, 204, 400]);
    } else if (ADMITTED[route.access].includes(name) || (route.scope && route.scope === KEYS[name])) {
      // Undoing a mute or a subscription that one does not have is no error.
      if (namesOwnersThing && ![unmute, unsubscribe].includes(route))
        expect.soft(status, call).toBeOneOf([401, 404, 410]);
    } else if (route.access === 'sender') {
      // Other services' dialects refuse in their own ways, some with a 200.
      expect.soft(await world.query('select count(*) from messages'), call).toEqual(stored);
    } else if (route.access === 'key') {
      expect.soft(status, call).toBe(name in KEYS || name.endsWith('token') ? 403 : 401);
    } else {
      expect.soft(status, call).toBe(name in KEYS || (name === 'another user' && route.access !== 'token') ? 403 : 401);
    }
  }
  expect(await ownersRows()).toEqual(before);
});
