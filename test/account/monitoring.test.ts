import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { scrub, tagsOf } from '@multipush/contract/scrub';
import { sendMessage } from '@multipush/contract/send';
import { startSentry } from '../fakes/sentry.ts';
import { createDeployment } from '../world/deployment.ts';
import { worldWith } from '../world/fixture.ts';

const TITLE = 'Payroll export failed';
const BODY = 'Call +8613800138000 or finance@example.com\n    at exportSalaries (/srv/payroll/salaries.js:12:3)';
const PRIVATE = /payroll|salaries|13800138000|example\.com/i;

test('Sentry gets an API error, without the body, token or address that its message quotes', async () => {
  const world = await worldWith({ fakes: { sentry: startSentry }, expectsFaults: true });
  const ops = await world.signIn();
  await world.query(`
    create function refuse() returns trigger language plpgsql
      as $$ begin raise 'cannot store % for ${ops.token}: %', new.title, new.content; end $$;
    create trigger refuse before insert on messages for each row execute function refuse()`);

  expect(await ops.script.request(sendMessage, { body: {} })).toMatchObject({ status: 400 });
  const send = { query: { token: ops.token }, body: { title: TITLE, content: BODY } };
  expect(await ops.script.request(sendMessage, send)).toMatchObject({ status: 500 });

  await expect.poll(() => world.sentry.sent, { timeout: 20_000 }).toHaveLength(1);
  const [{ text, event }] = world.sentry.sent;
  expect(text).toBe('error: P0001 while answering POST /api/send');
  expect(event.exception.values[0].stacktrace.frames).not.toEqual([]);
  expect(world.sentry.everything()).not.toMatch(PRIVATE);
  expect(world.sentry.everything()).not.toContain(ops.token);
});

test.for(['throw error', 'void Promise.reject(error)'])('Sentry gets a crash by `%s` before the exit', async (how) => {
  const sentry = await startSentry();
  onTestFinished(sentry.close);
  await using deployment = await createDeployment(sentry.settings);
  const fault = `process.on('SIGUSR2', () => { const error = new RangeError(process.env.BODY); ${how} })`;
  const server = await deployment.start({
    BODY,
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(fault)}`,
  });

  expect(await server.kill('SIGUSR2')).toBe(1);
  expect(sentry.sent).toMatchObject([{ text: 'RangeError: Failed', event: { level: 'fatal' } }]);
  expect(sentry.everything()).not.toMatch(PRIVATE);
});

test('a report keeps the kind of failure and its place', () => {
  const frame = { filename: '/app/src/send.ts', function: 'plan', lineno: 3, colno: 7, in_app: true };
  const value = "Cannot read properties of undefined (reading 'payroll')";
  const event = { exception: { values: [{ type: 'TypeError', value, stacktrace: { frames: [frame] } }] } };
  expect(scrub(event).exception.values).toEqual([
    { type: 'TypeError', value: 'Cannot read properties of undefined', stacktrace: { frames: [frame] } },
  ]);
});

test("no text of a user's survives in any part of a report", async () => {
  const leaks = fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (before, after) => {
    const text = `${before} payroll ${after}`;
    const frames = [
      { filename: text, function: text },
      { filename: 'app:///index.bundle', function: text, vars: { text }, context_line: text },
    ];
    const event = {
      message: text,
      transaction: text,
      user: { email: text },
      request: { url: text, data: text },
      extra: { text },
      breadcrumbs: [{ message: text }],
      contexts: { device: { name: text, model: 'Pixel 9' }, state: { text } },
      tags: { ...tagsOf({ code: text }, 'testing'), text },
      exception: { values: [{ type: text, value: `bad\n${text}`, stacktrace: { frames } }] },
    };
    expect(JSON.stringify(scrub(event))).not.toContain('payroll');
  });
  await fc.assert(leaks, { seed: 4 });
});
