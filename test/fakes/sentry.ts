import { gunzipSync } from 'node:zlib';
import { startWire } from './wire.ts';

const KEY = '0123456789abcdef0123456789abcdef';
const PROJECT = 7;
const FOR_BROWSERS = { 'access-control-allow-origin': '*' };

/** Sentry's ingest endpoint for one project. */
export async function startSentry() {
  const envelopes: string[] = [];
  const sent: { to: string; text: string; event: any }[] = [];

  const wire = await startWire(({ method, url, headers, raw }) => {
    if (method !== 'POST' || url.pathname !== `/api/${PROJECT}/envelope/`) return { status: 404 };
    if (url.searchParams.get('sentry_key') !== KEY) return { status: 401 };
    const envelope = String(headers['content-encoding'] === 'gzip' ? gunzipSync(raw) : raw);
    envelopes.push(envelope);

    const [{ event_id: id }, ...lines] = envelope.split('\n').map((line) => JSON.parse(line));
    for (const event of lines.filter((_, index) => index % 2 === 1 && lines[index - 1].type === 'event')) {
      const { type, value } = event.exception.values.at(-1);
      sent.push({ to: `project ${PROJECT}`, text: `${type}: ${value}`, event });
    }
    return { headers: FOR_BROWSERS, json: { id } };
  });

  return {
    ...wire,
    sent,
    /** Every byte that arrived, for a test to search. */
    everything: () => envelopes.join('\n'),
    settings: { SENTRY_DSN: `${wire.url.replace('//', `//${KEY}@`)}/${PROJECT}` },
  };
}
