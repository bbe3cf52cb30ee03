import { randomBytes } from 'node:crypto';
import { jsonIn } from './robot.ts';
import { rateLimit, startWire } from './wire.ts';

const SPACE = 'spaces/AAAAops';
const API_KEY = 'AIzaChat';

export const googleChatRefusal = (code: number, status: string, message: string) => ({
  status: code,
  json: { error: { code, message, status } },
});

const invalid = (message: string) => googleChatRefusal(400, 'INVALID_ARGUMENT', message);

/** A space with one webhook. */
export async function startGoogleChat({ now }: { now: () => number }) {
  const key = randomBytes(32).toString('base64url');
  const sent: { to: string; text: string; mentions: string[] }[] = [];
  const mayPost = rateLimit(now, 1, 1000);

  const wire = await startWire((call) => {
    const { pathname, searchParams } = call.url;
    if (pathname !== `/v1/${SPACE}/messages`) return googleChatRefusal(404, 'NOT_FOUND', 'Space not found');
    if (searchParams.get('key') !== API_KEY) return invalid('API key not valid. Please pass a valid API key.');
    if (searchParams.get('token') !== key)
      return googleChatRefusal(403, 'PERMISSION_DENIED', 'The API is called without a valid token.');
    const { text, ...others } = jsonIn(call) ?? {};
    if (Object.keys(others).length > 0) return invalid('Invalid JSON payload received. Unknown name.');
    if (!text) return invalid('Message cannot be empty.');
    if (text.length > 4096 || call.raw.length > 32_000) return invalid('Message is too long.');
    if (!mayPost()) return googleChatRefusal(429, 'RESOURCE_EXHAUSTED', 'Resource has been exhausted.');

    sent.push({ to: 'space', text, mentions: text.match(/<users\/[^>]*>/g) ?? [] });
    return { json: { name: `${SPACE}/messages/${sent.length}`, text } };
  });
  const url = `${wire.url}/v1/${SPACE}/messages?key=${API_KEY}&token=${key}`;
  return { ...wire, sent, key, instance: { type: 'googlechat', url } };
}
