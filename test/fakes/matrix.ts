import { randomBytes } from 'node:crypto';
import { rateLimit, startWire } from './wire.ts';

const ROOM = '!ops/Room:example.org';
const SEND = /^\/_matrix\/client\/v3\/rooms\/([^/]+)\/send\/m\.room\.message\/([^/]+)$/;
/** The server's own fields and signatures count towards an event's 65,536 bytes. */
const CONTENT_BYTES = 64_000;
const ALLOWED_TAGS = /<\/?(b|i|s|a|code|pre|blockquote|br)( href="[^"<>]*")?>/g;

export const matrixRefusal = (status: number, errcode: string, error: string, more = {}) => ({
  status,
  json: { errcode, error, ...more },
});

/** A homeserver with one account, which is in one room. */
export async function startMatrix({ now }: { now: () => number }) {
  const key = `syt_${randomBytes(16).toString('hex')}`;
  const sent: { to: string; text: string; formatted: string; msgtype: string; id: string; mentions: unknown[] }[] = [];
  const maySend = rateLimit(now, 10, 50_000);

  const wire = await startWire(({ method, url, headers, raw, json }) => {
    const [, room = '', id] = SEND.exec(url.pathname) ?? [];
    if (method !== 'PUT' || !id) return matrixRefusal(404, 'M_UNRECOGNIZED', 'Unrecognized request');
    if (headers.authorization !== `Bearer ${key}`) return matrixRefusal(401, 'M_UNKNOWN_TOKEN', 'Invalid access token');
    if (decodeURIComponent(room) !== ROOM) return matrixRefusal(403, 'M_FORBIDDEN', 'User not in room');
    const accepted = { json: { event_id: `$${id}` } };
    if (sent.some((earlier) => earlier.id === id)) return accepted;

    const { msgtype, body: text, format, formatted_body: formatted, 'm.mentions': intended } = json();
    const isHtml = format === 'org.matrix.custom.html' && !/[<>]/.test(formatted.replace(ALLOWED_TAGS, ''));
    if (!msgtype || !text || !isHtml) return matrixRefusal(400, 'M_BAD_JSON', 'Bad content');
    if (raw.length > CONTENT_BYTES) return matrixRefusal(413, 'M_TOO_LARGE', 'Event too large');
    if (!maySend()) return matrixRefusal(429, 'M_LIMIT_EXCEEDED', 'Too Many Requests', { retry_after_ms: 5000 });

    // Older apps find @room in the text whatever the event intends.
    const found = text.match(intended ? /(?<![\w/])@room\b/g : /@room\b|oncall/g) ?? [];
    sent.push({ to: ROOM, text, formatted, msgtype, id, mentions: [...Object.values(intended ?? {}), ...found] });
    return accepted;
  });
  return { ...wire, sent, key, instance: { type: 'matrix', url: wire.url, secret: key, options: { roomId: ROOM } } };
}
