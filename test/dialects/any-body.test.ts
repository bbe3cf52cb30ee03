import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { worldWith } from '../world/fixture.ts';

const AWKWARD = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\x1b[31m',
  '%',
  '__proto__',
  'constructor',
  '{',
  '[1',
  '<a',
  '1e999',
  'x'.repeat(3000),
];
const MEANINGFUL = [
  'resolved',
  'critical',
  'json',
  'markdown',
  'header',
  'mrkdwn',
  'webhook',
  'app,cp',
  'view, a, b',
  'https://example.com/',
  'tools/call',
  'trigger',
  'acknowledge',
  'resolve',
  'image',
  'plain_text',
  'dingtalk://?url=',
  'Labels:\n - __proto__ = a\n',
];

const text = fc.oneof(fc.constantFrom(...AWKWARD, ...MEANINGFUL), fc.string({ unit: 'binary' }));
const junk = fc.oneof(
  text,
  fc.integer({ min: -1, max: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.dictionary(text, text, { maxKeys: 2 }),
);

/** Values with the fields that a route declares, so that they get past its first check, and junk at any depth. */
function shapedLike(schema, root = schema, depth = 0) {
  if (depth > 4) return junk;
  if (schema.$ref) return shapedLike(root.$defs[schema.$ref.split('/').at(-1)], root, depth);
  const inner = (part) => shapedLike(part, root, depth + 1);
  const fields = Object.entries(schema.properties ?? {}).map(([name, part]) => [name, inner(part)]);
  let shaped: fc.Arbitrary<unknown> = schema.const ? fc.constant(schema.const) : junk;
  if (schema.items) shaped = fc.array(inner(schema.items), { maxLength: 3 });
  if (fields.length > 0) {
    shaped = fc.subarray(fields).chain((some) => fc.record(Object.fromEntries(some)));
  }
  return fc.oneof({ arbitrary: shaped, weight: 6 }, junk);
}

const asForm = (value) =>
  new URLSearchParams(
    Object.entries(value ?? {}).map(([name, field]) => [
      name,
      typeof field === 'string' ? field : JSON.stringify(field),
    ]),
  ).toString();

const LABELS = [
  'application/json',
  'application/x-www-form-urlencoded',
  'text/plain; charset=gbk',
  'text/plain; charset=x',
  'multipart/form-data; boundary=x',
  'multipart/form-data',
  'a;b',
  ';',
];

function requestsFor({ method, body, query }) {
  const value = shapedLike(z.toJSONSchema(body ?? query, { io: 'input', unrepresentable: 'any' }));
  const inQuery = value.map((fields) => ({ search: asForm(fields).slice(0, 30_000) }));
  if (method === 'GET') return inQuery;
  return fc.oneof(
    { arbitrary: value.map((json) => ({ type: LABELS[0], body: JSON.stringify(json) })), weight: 5 },
    value.map((fields) => ({ type: LABELS[1], body: asForm(fields) })),
    fc.record({ type: fc.constantFrom(...LABELS), body: fc.oneof(fc.uint8Array(), text) }),
    inQuery,
  );
}

test('no body gives any way in a 500', { timeout: 180_000 }, async () => {
  const world = await worldWith({ settings: { SEND_RATE_PER_MINUTE: '100000' } });
  const user = await world.signIn();
  const routes = world.routes.filter(
    ({ access, path, method }) => access === 'sender' || (path === '/mcp' && method === 'POST'),
  );
  expect(routes.map(({ path }) => path)).toEqual(
    expect.arrayContaining([
      '/api/send',
      '/mcp',
      '/',
      '/slack/:token',
      '/pagerduty/v2/enqueue',
      '/dingtalk/robot/send',
    ]),
  );

  for (const route of routes) {
    const path = route.path.replace(':token', user.token).replaceAll(':', '');
    const events = fc.constantFrom('push', 'create', 'issues', 'constructor');
    const neverFails = fc.asyncProperty(requestsFor(route), events, async ({ search = '', type, body }: any, event) => {
      const { status } = await user.script.fetch(`${path}?${search}`, {
        method: route.method,
        headers: {
          ...(type && { 'content-type': type }),
          'x-github-event': event,
          accept: 'application/json, text/event-stream',
        },
        body,
      });
      expect(status, `${route.method} ${route.path} ${world.faults().at(-1)}`).toBeLessThan(500);
    });
    // The routes of one dialect share their code, and so their runs.
    const siblings = routes.filter(({ summary }) => summary === route.summary).length;
    await fc.assert(neverFails, { seed: routes.indexOf(route), numRuns: Math.ceil(150 / siblings) });
  }
});
