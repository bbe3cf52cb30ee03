import { randomUUID } from 'node:crypto';
import { Client, StreamableHTTPClientTransport } from '@modelcontextprotocol/client';
import { describe, expect, onTestFinished } from 'vitest';
import { acknowledgeAlert } from '@multipush/contract/alerts';
import { getMessage } from '@multipush/contract/inbox';
import { answerQuestion } from '@multipush/contract/questions';
import { SendRequest } from '@multipush/contract/send';
import { createToken } from '@multipush/contract/tokens';
import { bearer } from '../world/client.ts';
import { test, worldWith } from '../world/fixture.ts';

describe.for([
  { era: 'legacy', options: {} },
  { era: 'modern', options: { versionNegotiation: { mode: 'auto' } } },
] as const)('the official client in the $era era', ({ era, options }) => {
  async function connect({ url }, token: string) {
    const client = new Client({ name: 'test', version: '1' }, options);
    onTestFinished(() => client.close());
    await client.connect(
      new StreamableHTTPClientTransport(new URL(`${url}/mcp`), { requestInit: { headers: bearer(token) } }),
    );
    async function call(name: string, input = {}): Promise<any> {
      const { isError, content, structuredContent } = await client.callTool({ name, arguments: input });
      return isError ? { refusal: content[0].text } : structuredContent;
    }
    return { client, call };
  }

  test('finds the tools, and every field of a send', async ({ world }) => {
    const { client } = await connect(world, (await world.signIn()).token);
    expect(client.getProtocolEra()).toBe(era);
    const { tools } = await client.listTools();
    expect(tools.map(({ name }) => name)).toEqual([
      'send_message',
      'get_delivery_status',
      'resolve_alert',
      'ask_user',
      'get_answer',
      'list_scheduled',
      'cancel_scheduled',
      'list_channels',
    ]);
    const { properties, required = [] } = tools[0].inputSchema;
    expect(Object.keys(properties)).toEqual([...Object.keys(SendRequest.shape), 'wait', 'files', 'idempotencyKey']);
    expect(properties.content).toMatchObject({ type: 'string', maxLength: 50_000, description: expect.any(String) });
    expect(required).toEqual([]);
    expect(JSON.stringify(tools)).not.toMatch(/propertyNames|additionalProperties|anyOf|\$schema|\$ref/);
  });

  test('asks, gets the answer later, and schedules and cancels', async ({ world }) => {
    const user = await world.signIn();
    const { call } = await connect(world, user.token);
    const { id, ...asked } = await call('ask_user', { title: 'Which branch?', actions: [], wait: '0' });
    expect(asked).toEqual({ state: 'open', answer: null });
    const answered = call('get_answer', { id });
    await user.call(answerQuestion, { params: { id }, body: { text: 'main' } });
    expect(await answered).toMatchObject({ state: 'answered', answer: { action: null, text: 'main' } });

    const later = await call('send_message', { title: 'Stand up', delaySeconds: 60 });
    expect((await call('list_scheduled')).items).toMatchObject([{ id: later.id, sendAt: later.sendAt }]);
    expect(await call('cancel_scheduled', { id: later.id })).toEqual({ cancelled: true });
    expect((await call('list_scheduled')).items).toEqual([]);
  });

  test('takes arguments as models write them', async ({ world }) => {
    const user = await world.signIn();
    const { call } = await connect(world, user.token);
    const everyArgument = [...Object.keys(SendRequest.shape), 'wait', 'idempotencyKey'];
    const all = (value) => Object.fromEntries(everyArgument.map((name) => [name, value]));

    for (const [given, stored] of [
      [
        { ...all(null), title: 'Null' },
        { title: 'Null', url: null },
      ],
      [
        { ...all(''), title: 'Empty', escalate: {} },
        { title: 'Empty', contentType: 'markdown' },
      ],
      [
        { title: 404, channels: '["app", "sms"]', params: '{"n":3}' },
        { title: '404', requestedChannels: ['app', 'sms'], params: { n: '3' } },
      ],
      [
        { title: 'Loud', channels: 'app', priority: 'High', wait: '1' },
        { requestedChannels: ['app'], priority: 'high' },
      ],
    ]) {
      const { id, refusal } = await call('send_message', given);
      expect(refusal).toBeUndefined();
      expect(await user.call(getMessage, { params: { id } })).toMatchObject(stored);
    }
    expect((await call('send_message', { title: 't', channels: '["app"' })).refusal).toContain('not valid JSON');
  });

  test('lists the channels, sends to one, waits, and reads the result', async ({ world }) => {
    const user = await world.signIn();
    const receiver = await world.startReceiver();
    await user.addInstance({ url: receiver.url });
    const { call } = await connect(world, user.token);

    const { items } = await call('list_channels');
    expect(items.map(({ target }) => target)).toEqual(expect.arrayContaining(['app', 'webhook:ops']));
    expect(JSON.stringify(items)).not.toContain(receiver.url);

    const { id, deliveries } = await call('send_message', { title: '完成', channels: ['webhook:ops'], wait: 30 });
    expect(deliveries).toMatchObject([{ instanceCode: 'ops', status: 'delivered' }]);
    expect(receiver.calls).toHaveLength(1);
    expect(await call('get_delivery_status', { id })).toMatchObject({
      title: '完成',
      items: [{ status: 'delivered' }],
    });
  });

  test('raises an alert, learns that it is acknowledged, and resolves it', async ({ world }) => {
    const user = await world.signInOnPhone();
    const { call } = await connect(world, user.token);
    const step = { afterSeconds: 60, channels: ['app'], repeatSeconds: 60 };
    const raise = (escalate) =>
      call('send_message', { title: 'Stuck', key: 'deploy', mustAcknowledge: true, escalate });
    const firing = { state: 'firing', mustAcknowledge: true, nextStep: { channels: ['app'] } };

    const { id, alert } = await raise([step]);
    expect(alert).toMatchObject(firing);
    await user.call(acknowledgeAlert, { params: { id } });
    expect((await call('get_delivery_status', { id })).alert.state).toBe('acknowledged');
    expect((await call('resolve_alert', { id })).alert.state).toBe('resolved');

    expect((await raise(step)).alert).toMatchObject(firing);
    expect((await call('resolve_alert', { id })).refusal).toContain('latest send');
    expect((await call('send_message', { title: 'Done', key: 'deploy', resolved: true })).alert.state).toBe('resolved');
  });

  test('a repeated call with its key sends once, at the largest size', async ({ world }) => {
    const user = await world.signIn();
    const { call } = await connect(world, user.token);
    const message = { content: '😀'.repeat(50_000), idempotencyKey: 'run-1' };
    expect((await call('send_message', message)).id).toBe((await call('send_message', message)).id);
    expect((await user.inbox()).items).toHaveLength(1);
    expect((await call('send_message', { ...message, content: 'Other' })).refusal).toContain('new idempotencyKey');
  });

  test('is told what to do about each refusal', async () => {
    const world = await worldWith({ settings: { SEND_RATE_PER_MINUTE: '1' } });
    const { call } = await connect(world, (await world.signIn()).token);
    const refusalOf = async (input) => (await call('send_message', input)).refusal;

    expect(await refusalOf({})).toContain('give a title or a content');
    expect(await refusalOf({ title: 't', message: 'm' })).toContain('"message"');
    expect(await refusalOf({ content: 'x'.repeat(50_001) })).toContain('content too long: shorten it to 50000');
    expect(await refusalOf({ title: 't', channels: ['pager'] })).toContain('Call list_channels');
    expect(await refusalOf({ title: 'First' })).toBeUndefined();
    expect(await refusalOf({ title: 'Second' })).toMatch(/^rate_limited: .* Try again in \d+ seconds/);
  });

  test("sees nothing of another token's messages", async ({ world }) => {
    const user = await world.signIn();
    const { id } = await user.send({ title: 'Private' });
    const { call } = await connect(world, (await user.call(createToken, { body: { name: 'Assistant' } })).token);
    expect(await call('get_delivery_status', { id })).toEqual(await call('get_delivery_status', { id: randomUUID() }));
    for (const tool of ['get_delivery_status', 'resolve_alert'])
      expect((await call(tool, { id })).refusal).toMatch(/^message_not_found/);
  });

  test("is not told the text of the database's errors", async () => {
    const world = await worldWith({ expectsFaults: true });
    const { call } = await connect(world, (await world.signIn()).token);
    await world.query('alter table channel_instances rename to mislaid');
    const { refusal } = await call('list_channels');
    expect(refusal).toMatch(/^internal_error/);
    expect(refusal).not.toContain('channel_instances');
    expect(world.faults().join()).toContain('running an MCP tool');
  });
});

test('a client that takes no event stream is answered in JSON', async ({ world }) => {
  const { script } = await world.signIn();
  const post = (accept: string, body: string) => script.fetch('/mcp', { method: 'POST', body, headers: { accept } });
  const rpc = (call: object) => JSON.stringify({ jsonrpc: '2.0', ...call });
  const listChannels = rpc({ id: 1, method: 'tools/call', params: { name: 'list_channels', arguments: null } });

  for (const accept of ['application/json', '*/*']) {
    expect((await post(accept, listChannels)).body.result.structuredContent.items[0].target).toBe('app');
    expect((await post(accept, rpc({ method: 'notifications/initialized' }))).status).toBe(202);
  }
  expect((await post('text/event-stream', listChannels)).body).toMatch(/^event: message/);
  expect(await post('*/*', '{"jsonrpc"')).toMatchObject({ status: 400, body: { error: { code: -32700 } } });
});

test('a wrong token, a foreign page and a GET are each refused as the protocol says', async ({ world }) => {
  const { script } = await world.signIn();
  const body = JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'tools/list' });
  const headers = { 'content-type': 'application/json', accept: 'application/json, text/event-stream' };
  const from = (origin: string) => ({ method: 'POST', body, headers: { ...headers, origin } });

  const unknown = await world.withToken('wrong').fetch('/mcp', from(world.url));
  expect([unknown.status, unknown.headers.get('www-authenticate')]).toEqual([401, 'Bearer']);
  expect((await script.fetch('/mcp', from(world.url))).status).toBe(200);
  expect((await script.fetch('/mcp', from('https://example.com'))).status).toBe(403);
  expect((await script.fetch('/mcp')).status).toBe(405);
  expect((await script.fetch('/.well-known/oauth-protected-resource')).status).toBe(404);
});
