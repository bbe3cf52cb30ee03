import { randomBytes } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import { jsonIn, sizeOf } from './robot.ts';
import { startWire } from './wire.ts';

/** A text column in MySQL. */
const MESSAGE_BYTES = 65_535;

export const gotifyRefusal = (errorCode: number, errorDescription: string) => ({
  status: errorCode,
  json: { error: STATUS_CODES[errorCode], errorCode, errorDescription },
});

/** A server under the path /gotify, with one application. */
export async function startGotify() {
  const key = `A${randomBytes(7).toString('hex')}`;
  const sent: { to: string; text: string; priority: number; extras: object }[] = [];

  const wire = await startWire((call) => {
    if (call.url.pathname !== '/gotify/message') return gotifyRefusal(404, 'page not found');
    if ((call.url.searchParams.get('token') ?? call.headers['x-gotify-key']) !== key)
      return gotifyRefusal(401, 'you need to provide a valid access token');
    const { title, message, priority = 0, extras } = jsonIn(call) ?? {};
    if (!message) return gotifyRefusal(400, "Field 'message' is required");
    if (!Number.isInteger(priority)) return gotifyRefusal(400, 'cannot unmarshal priority');
    if (sizeOf(message) > MESSAGE_BYTES) return gotifyRefusal(500, 'Data too long for column');

    sent.push({ to: 'application', text: [title, message].filter(Boolean).join('\n\n'), priority, extras });
    return { json: { id: sent.length, appid: 1, title, message, priority, extras } };
  });
  return { ...wire, sent, key, instance: { type: 'gotify', url: `${wire.url}/gotify`, secret: key } };
}
