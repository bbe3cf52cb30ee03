import type { FastifyRequest } from 'fastify';
import { NewPost } from '@multipush/contract/posts';
import { invalidField, parseInput } from '../../http/api-error.ts';
import { asText, readSendFields } from '../send/fields.ts';

const MAX_WARNINGS = 10;

const isSendAt = (name: string) => /^send[\s_-]?at$/i.test(name);

// As `date` prints it, with or without seconds, and with the space that a form makes of an unescaped +.
const LOOSE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:[.,]\d+)?)? ?(?:Z|([ +-])(\d\d):?(\d\d)?)$/i;

function toIsoTime(typed: string) {
  const [matched, day, time, seconds = ':00', sign, hours = '00', minutes = '00'] = LOOSE_TIME.exec(typed) ?? [];
  return matched ? `${day}T${time}${seconds.replace(',', '.')}${sign === '-' ? '-' : '+'}${hours}:${minutes}` : typed;
}

/** The one field of a post that a send lacks. */
function sendAtAmong(strays: [name: string, value: unknown][]) {
  const given = strays.flatMap(([name, value]) => (isSendAt(name) ? asText(value ?? '').trim() || [] : []));
  const [sendAt, another] = new Set(given.map(toIsoTime));
  if (another) throw invalidField('sendAt', 'was given twice, with different values');
  return sendAt;
}

/** Reads a post as leniently as a send, and names what it had to ignore. */
export async function readPost(request: FastifyRequest) {
  const { fields, strays } = await readSendFields(request);
  const sendAt = sendAtAmong(strays);
  const warnings = [...Object.keys(fields), ...strays.map(([name]) => name)]
    .filter((name) => name !== 'token' && !isSendAt(name) && !Object.hasOwn(NewPost.shape, name))
    .slice(0, MAX_WARNINGS)
    .map((name) => `ignored the field "${name.slice(0, 100)}", which a post does not take`);
  return { post: parseInput(NewPost, { ...fields, sendAt }), warnings: warnings.length > 0 ? warnings : undefined };
}
