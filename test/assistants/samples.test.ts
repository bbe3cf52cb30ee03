import { execFile } from 'node:child_process';
import { mkdtempDisposable, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { deleteMessage } from '@multipush/contract/inbox';
import { answerQuestion } from '@multipush/contract/questions';
import { curlFor, samplesFor } from '@multipush/contract/samples';
import { listScheduled } from '@multipush/contract/scheduled';
import { test } from '../dialects/reader.ts';
import { startWire } from '../fakes/wire.ts';

/** Feeds a script to its interpreter, with no proxy or profile of the developer's. */
async function run([interpreter, ...options]: string[], script: string, env = {}) {
  const running = promisify(execFile)(interpreter, options, { env: { PATH: process.env.PATH, ...env } });
  running.child.stdin.end(script);
  return (await running).stdout;
}

const shell = (script: string, env = {}) => run(['sh', '-e'], script, env);
const sample = (wanted: string, { url }, { token }) => samplesFor({ url, token }).find(({ id }) => id === wanted).code;

test('the curl sample comes first, and sends', async ({ world, user }) => {
  const [{ id, code }] = samplesFor({ url: `${world.url}/`, token: user.token });
  await shell(code);
  expect([id, (await user.latest()).text]).toEqual(['curl', 'db-1 is at 91%']);
});

test("the pipe sample sends a command's output as it was printed", async ({ world, user }) => {
  await shell(`df() { printf '/dev/*a*  95%%20 R&D\\n磁盘 a+b'; }\n${sample('pipe', world, user)}`);
  expect(await user.latest()).toMatchObject({ title: 'Disk usage', text: '/dev/*a*  95%20 R&D\n磁盘 a+b' });
});

test('the Node sample sends, and fails on a refusal', async ({ world, user }) => {
  const node = [process.execPath, '--input-type=module'];
  await run(node, sample('node', world, user));
  expect((await user.latest()).title).toBe('New order');
  await expect(run(node, sample('node', world, { token: 'wrong' }))).rejects.toThrow('invalid_token');
});

test("the GitHub Actions step's script sends, with the token only in a secret", async ({ world, user }) => {
  const step = sample('github-actions', world, user);
  expect(step).not.toContain(user.token);
  await shell(step.split('run: |')[1], {
    MULTIPUSH_TOKEN: user.token,
    GITHUB_WORKFLOW: 'Build & test',
    GITHUB_SERVER_URL: 'https://example.com',
    GITHUB_REPOSITORY: 'shop/web',
    GITHUB_RUN_ID: '9',
  });
  expect(await user.latest()).toMatchObject({
    title: 'Build & test failed',
    url: 'https://example.com/shop/web/actions/runs/9',
  });
});

test('the approval sample goes on after Approve, and after nothing else', async ({ world, user }) => {
  // Without -e, so that it is the sample that stops.
  const deploy = (server = world, holder = user) =>
    run(['sh'], sample('approval', server, holder)).catch(({ code, stdout }) => `exit ${code}${stdout}`);
  const press = (action) => (params) => user.call(answerQuestion, { params, body: { action } });
  for (const [respond, outcome] of [
    [press('Approve'), 'Deploying\n'],
    [(params) => world.restart().then(() => press('Approve')(params)), 'Deploying\n'],
    [press('Reject'), 'exit 1'],
    [() => world.advance({ minutes: 10 }), 'exit 1'],
    [(params) => user.call(deleteMessage, { params }).then(() => world.advance({ seconds: 30 })), 'exit 1'],
  ]) {
    const { cursor: after } = await user.inbox();
    const running = deploy();
    await expect.poll(async () => (await user.inbox({ after })).items).toHaveLength(1);
    await respond(await user.latest());
    expect(await running).toBe(outcome);
  }
  expect(await deploy(world, { token: 'wrong' })).toBe('exit 1');
  expect(await deploy(await world.startFake(() => startWire(() => ({ status: 502 }))))).toBe('exit 1');
});

test('curlFor quotes any text, of any size', async ({ world, user }) => {
  for (const content of [`It's "$HOME" \`id\` $(id) !! a\\nb \\ 95% R&D\n@file 告警`, "告'".repeat(25_000)]) {
    const request = { title: "'; exit 1; '", content, params: { "it's": '$1' } };
    await shell(curlFor({ url: world.url, token: user.token }, request));
    expect(await user.latest()).toMatchObject(request);
  }
});

test("each editor's set-up names a service that answers", async ({ world, user }) => {
  const cursor = JSON.parse(sample('cursor', world, user)).mcpServers.multipush;
  expect(JSON.parse(sample('vscode', world, user)).servers.multipush).toEqual({ type: 'http', ...cursor });
  const words = await shell(`claude() { printf '%s|' "$@"; }\n${sample('claude-code', world, user)}`);
  expect(words).toContain(`|${cursor.url}|--header|Authorization: ${cursor.headers.Authorization}|`);

  const answer = await fetch(cursor.url, {
    method: 'POST',
    headers: { ...cursor.headers, 'content-type': 'application/json', accept: 'application/json, text/event-stream' },
    body: JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'tools/list' }),
  });
  expect(await answer.text()).toContain('send_message');
});

test('the Skill installs from the server, is well formed, and each of its commands works', async ({ world, user }) => {
  await using home = await mkdtempDisposable(join(tmpdir(), 'multipush-skill-'));
  const afterSetUp = (script: string, env = {}) =>
    shell(`${sample('skill', world, user)}\n${script}`, { HOME: home.path, ...env });
  await afterSetUp('');

  const skill = await readFile(join(home.path, '.claude/skills/multipush/SKILL.md'), 'utf8');
  // A colon and a space would end a plain YAML value.
  expect(skill).toMatch(
    /^---\nname: multipush\ndescription: ((?!: ).){1,1024}\ncompatibility: ((?!: ).){1,500}\n---\n/,
  );
  const [send, listTargets, check, raise, resolve, attach, ask, wait, later, cancel] = Array.from(
    skill.matchAll(/```sh\n(.*?)```/gs),
    ([, script]) => script,
  );

  const { id } = JSON.parse(await afterSetUp(send));
  expect(await user.latest()).toMatchObject({ id, text: "Moved 1,204 rows of R&D's $orders table, 100% of them." });
  expect(JSON.parse(await afterSetUp(listTargets)).items[0].target).toBe('app');
  expect(JSON.parse(await afterSetUp(check, { MESSAGE_ID: id })).items).toMatchObject([{ status: 'delivered' }]);

  await afterSetUp(attach);
  expect(await user.latest()).toMatchObject({ title: 'Test report', attachments: [{ name: 'report.txt', size: 21 }] });

  const raised = JSON.parse(await afterSetUp(raise));
  const alert = async () => JSON.parse(await afterSetUp(check, { MESSAGE_ID: raised.id })).alert;
  expect(await alert()).toMatchObject({ state: 'firing', mustAcknowledge: true, nextStep: { channels: ['app'] } });
  await afterSetUp(resolve);
  expect(await alert()).toMatchObject({ state: 'resolved' });

  const params = JSON.parse(await afterSetUp(ask));
  const { answer } = await user.call(answerQuestion, { params, body: { action: 'Keep it', text: 'For now' } });
  expect(JSON.parse(await afterSetUp(wait, { MESSAGE_ID: params.id }))).toEqual({ state: 'answered', answer });
  await afterSetUp(cancel, { MESSAGE_ID: JSON.parse(await afterSetUp(later)).id });
  expect((await user.call(listScheduled)).items).toEqual([]);
});
