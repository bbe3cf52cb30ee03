import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { freePort } from '../world/ports.ts';
import { scratchFolder } from './programs.ts';

// Playwright drives only its own builds of these two, so they are spoken to in WebDriver's protocols.

export interface Browser {
  open(url: string): Promise<unknown>;
  /** The expression may give a promise. Only a string, a number or a boolean comes back whole. */
  evaluate(expression: string): Promise<any>;
}

const STARTING = { timeout: 60_000, interval: 200 };

/** Starts a program with no proxy or settings from the environment, and ends it and its children with the test. */
function start(home: string, command: string, ...words: string[]) {
  const env = { PATH: process.env.PATH, HOME: home, TMPDIR: home, LANG: 'en_US.UTF-8' };
  const child = spawn(command, words, { env, detached: true });
  for (const output of [child.stdout, child.stderr]) output.resume();
  const closed = once(child, 'close');
  onTestFinished(async () => {
    process.kill(-child.pid!);
    await closed;
  });
}

export async function firefox(): Promise<Browser> {
  const [profile, port] = [await scratchFolder(), await freePort()];
  // Left to itself, Firefox calls its maker at start.
  await writeFile(join(profile, 'user.js'), 'user_pref("network.dns.disabled", true);');
  start(profile, 'firefox-esr', '--headless', '--profile', profile, `--remote-debugging-port=${port}`);
  const socket = await vi.waitFor(async () => {
    const opening = new WebSocket(`ws://127.0.0.1:${port}/session`);
    await once(opening, 'open');
    return opening;
  }, STARTING);

  async function call(method: string, params: object) {
    socket.send(JSON.stringify({ id: 1, method, params }));
    const reply = JSON.parse((await once(socket, 'message'))[0]);
    if (reply.error || reply.result.exceptionDetails) throw new Error(JSON.stringify(reply));
    return reply.result;
  }

  await call('session.new', { capabilities: {} });
  const { context } = await call('browsingContext.create', { type: 'tab' });
  return {
    open: (url) => call('browsingContext.navigate', { context, url, wait: 'complete' }),
    evaluate: async (expression) =>
      (await call('script.evaluate', { expression, target: { context }, awaitPromise: true })).result.value,
  };
}

export async function webKit(): Promise<Browser> {
  const port = await freePort();
  start(await scratchFolder(), 'xvfb-run', '--auto-servernum', 'WebKitWebDriver', `--port=${port}`);
  await vi.waitFor(() => fetch(`http://127.0.0.1:${port}/status`), STARTING);

  async function call(path: string, body: object) {
    const reply = await fetch(`http://127.0.0.1:${port}/session${path}`, {
      method: 'POST',
      body: JSON.stringify(body),
    });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(JSON.stringify(value));
    return value;
  }

  const { sessionId } = await call('', { capabilities: {} });
  return {
    open: (url) => call(`/${sessionId}/url`, { url }),
    evaluate: (expression) => call(`/${sessionId}/execute/sync`, { script: `return ${expression}`, args: [] }),
  };
}
