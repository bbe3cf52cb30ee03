import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { escapeHtml, paletteVariables } from '@multipush/render';
import type { Received, StandIns } from '../stand-ins.ts';
import { panelsOf, type Panel } from './panels.ts';

const SHOWN = 10;

const drawReceived = ({ to, text, html }: Received) =>
  `<p>To ${escapeHtml(to)}</p>` +
  (html ? `<iframe sandbox title="Mail" srcdoc="${escapeHtml(html)}"></iframe>` : `<pre>${escapeHtml(text)}</pre>`);

function drawPanel({ channel, received, note, actions = {} }: Panel) {
  const buttons = Object.keys(actions).map(
    (label) => `<button data-channel="${channel}" data-action="${label}">${label}</button>`,
  );
  return `<section>
    <h2>${channel} <small>${received.length} received</small></h2>
    ${note ? `<p>${note}</p>` : ''}${buttons.join('')}
    ${received.slice(-SHOWN).toReversed().map(drawReceived).join('')}
  </section>`;
}

export async function serveStandInPage(standIns: StandIns, host: string, port: number) {
  async function answer(method: string | undefined, { pathname, searchParams }: URL) {
    if (pathname === '/panels') return panelsOf(standIns).map(drawPanel).join('');
    if (method !== 'POST') return readFile(new URL('page.html', import.meta.url));
    const panel = panelsOf(standIns).find(({ channel }) => channel === searchParams.get('channel'));
    await panel?.actions?.[searchParams.get('action') ?? '']?.();
    return '';
  }

  const server = createServer(({ method, url = '/' }, response) => {
    if (url === '/palette.css') return void response.setHeader('content-type', 'text/css').end(paletteVariables);
    answer(method, new URL(url, 'http://localhost')).then(
      (page) => response.setHeader('content-type', 'text/html; charset=utf-8').end(page),
      (error: Error) => response.writeHead(409).end(error.message),
    );
  });
  await once(server.listen(port, host), 'listening');
}
