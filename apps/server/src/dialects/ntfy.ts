import type { FastifyRequest } from 'fastify';
import { LinkedFile } from '@multipush/contract/attachments';
import { NTFY_TRIGGERS, NtfyMessage, ntfyRoutes } from '@multipush/contract/dialects/ntfy';
import { limits } from '@multipush/contract/limits';
import { Priority } from '@multipush/contract/message';
import { clip, titleOf, type Source } from '@multipush/render';
import { holdsSendToken } from '../features/tokens/tokens.ts';
import { fileUrlOf } from '../files/describe.ts';
import { linkedFile, type FileHandle } from '../files/handles.ts';
import { cleanName } from '../files/identify.ts';
import { ApiError } from '../http/api-error.ts';
import { readQuery, readText } from '../http/body.ts';
import { readCredential } from '../http/credential.ts';
import { decodeText, isRecord, parseJson } from '../http/decode.ts';
import type { Fields } from '../http/forms.ts';
import { declaredLength, openBody } from '../http/receive.ts';
import { HOUR, SECOND } from '../outside/clock.ts';
import type { Parts } from '../parts.ts';
import type { Upload } from '../send/uploads.ts';
import { readActions } from './ntfy-actions.ts';
import { readDelay } from './ntfy-delay.ts';
import { unixTime, type Dialect, type Send } from './shared/dialect.ts';
import { loadEmoji } from './shared/emoji.ts';
import { notApplied } from './shared/fit.ts';
import { formReader, LOSSY, pickFields, readHeader, readPath } from './shared/read.ts';
import { TEXT_START_BYTES, textOrFile } from './shared/text-or-file.ts';

type Needs = Pick<Parts, 'db' | 'clock' | 'settings' | 'vault' | 'send' | 'withUpload'>;

const ALIASES: Record<Exclude<keyof NtfyMessage, 'topic'>, string[]> = {
  title: ['t'],
  message: ['m'],
  priority: ['prio', 'p'],
  tags: ['tag', 'ta'],
  click: [],
  markdown: ['md'],
  actions: ['action'],
  attach: ['a'],
  filename: ['file', 'f'],
  sequence_id: ['sequence-id', 'sid'],
  delay: ['at', 'in'],
  email: ['e-mail', 'mail', 'e'],
  call: [],
  template: ['tpl'],
};

const namesOf = (...options: (keyof typeof ALIASES)[]) => options.flatMap((option) => [option, ...ALIASES[option]]);

const ROLES = {
  texts: namesOf('title', 'message', 'click', 'attach', 'actions'),
  others: [...Object.entries(ALIASES).flat(2), 'auth', 'icon', 'cache', 'firebase', 'unifiedpush', 'up'],
};

const LEVELS: Record<Priority, string[]> = {
  low: ['1', 'min', '2', 'low'],
  normal: ['3', 'default'],
  high: ['4', 'high'],
  urgent: ['5', 'max', 'urgent'],
};

/** What ntfy would answer. Our messages do not expire then, but acme.sh looks for the field. */
const CACHE_SECONDS = (12 * HOUR) / SECOND;
const MAX_TAGS = 1000;
const MAX_EMOJI = 5;
/** The ntfy command reads no more of a reply than this, and fails on JSON that is cut off. */
const MAX_REPLY_BYTES = 4096;

const CODES_BY_FIELD: Partial<Record<string, number>> = { delay: 40004, priority: 40007, since: 40008, topic: 40009 };
const CODES: Partial<Record<string, number>> = { send_time_passed: 40005, send_time_too_far: 40006 };

const priorityOf = (level = '') => Priority.options.find((ours) => LEVELS[ours].includes(level.trim().toLowerCase()));

/** Node gives a header one character a byte. */
async function decodeHeader(value: string) {
  const text = decodeText(Buffer.from(value, 'latin1'), LOSSY);
  return text.includes('=?') ? (await import('postal-mime')).decodeWords(text) : text;
}

async function readOptions(request: FastifyRequest, query: Fields) {
  const options: Record<string, string | undefined> = {};
  for (const [option, aliases] of Object.entries(ALIASES)) {
    const names = [option, ...aliases];
    // Browsers and proxies add a Priority header of their own, such as "u=1, i".
    const isMeant = (value?: string) => (option === 'priority' ? priorityOf(value) : value);
    const header = names.flatMap((name) => [readHeader(request, `x-${name}`), readHeader(request, name)]).find(isMeant);
    options[option] = header ? await decodeHeader(header) : names.map((name) => query[name]?.toString()).find(isMeant);
  }
  options.message = options.message?.replaceAll('\\n', '\n');
  return options;
}

async function readMessage(
  { send }: Needs,
  request: FastifyRequest,
  query: Fields,
  upload: Upload,
): Promise<NtfyMessage> {
  const { topic, sequence } = readPath(request);
  const options = await readOptions(request, query);
  if (sequence && !NTFY_TRIGGERS.includes(sequence)) options.sequence_id = sequence;
  if (!topic) {
    const json = parseJson(readText(request, LOSSY));
    if (!isRecord(json)) throw new ApiError('invalid_json', { message: 'the body must be a JSON object' });
    return pickFields(NtfyMessage, options, json);
  }
  const userId = await send.ownerOf(readCredential(request) ?? topic);
  upload.expect(declaredLength(request) ?? 0);
  const label = { name: options.attach ? undefined : options.filename, type: request.headers['content-type'] };
  const opened = await openBody(request, userId, TEXT_START_BYTES);
  const body = await textOrFile(opened, label, (...file) => upload.add(userId, ...file));
  return NtfyMessage.parse({ ...options, topic, message: [options.message, body].filter(Boolean).join('\n\n') });
}

/** As in ntfy's apps, a tag that names an emoji goes before the title. */
async function withEmoji(title: string | undefined, tags: string[] | undefined, body: Source) {
  const emoji = tags
    ?.map(await loadEmoji())
    .filter(Boolean)
    .slice(0, MAX_EMOJI)
    .join('');
  return emoji ? `${emoji} ${title ?? titleOf(body, limits.title - emoji.length - 1)}` : title;
}

function attachmentOf(needs: Needs, { id, name, type, size, state, url }: FileHandle) {
  if (id && state === 'stored') return { name, type, size, url: fileUrlOf(needs, { id, name }) };
  return url && url.length <= MAX_REPLY_BYTES / 4 ? { name, url } : undefined;
}

/** ntfy's reply repeats the message. Where that is too much, only the start of its text is repeated. */
function replyOf(receipt: object, echo: { message?: string; [option: string]: unknown }) {
  const whole = { ...receipt, ...echo };
  if (Buffer.byteLength(JSON.stringify(whole)) <= MAX_REPLY_BYTES) return whole;
  return { ...receipt, message: clip(echo.message ?? '', { max: MAX_REPLY_BYTES / 2, unit: 'jsonBytes' }) };
}

async function publish(needs: Needs, request: FastifyRequest, send: Send, upload: Upload) {
  const { reading, straysIn } = formReader(ROLES);
  const query = readQuery(request, reading);
  const options = await readMessage(needs, request, query, upload);
  const { topic, title, message, click, delay, email, call, template } = options;
  const link = options.attach
    ? LinkedFile.safeParse({ url: options.attach, name: cleanName(options.filename) }).data
    : undefined;
  const [file = link && linkedFile(link)] = upload.files;
  const content = message ?? (file ? '' : 'triggered');
  const token = readCredential(request) ?? topic;
  const topicName = topic === token || holdsSendToken(topic ?? '') ? undefined : topic;
  const isMarkdown = /^(1|yes|true)$/i.test(options.markdown ?? '') || request.mediaType === 'text/markdown';
  const body: Source = { content, contentType: isMarkdown ? 'markdown' : 'text' };
  const tags = options.tags?.split(',', MAX_TAGS).map((tag) => tag.trim());
  const { actions, hasLeftOut } = readActions(options.actions);
  const url = click ?? actions?.find((action) => action.url)?.url;
  const later = delay ? await readDelay(needs, delay, token) : undefined;

  const { id, sendAt, stored } = await send({
    ...body,
    ...later,
    actions,
    token,
    title: await withEmoji(title ?? (content ? undefined : file?.name), tags, body),
    url,
    priority: priorityOf(options.priority),
    files: file?.id ? upload.files : undefined,
    attachments: link && [link],
    key: options.sequence_id && `ntfy:${topic === token ? '' : topic}:${options.sequence_id}`,
    tags: [topicName, ...(tags ?? [])],
    params: {
      topic: topicName,
      tags: tags?.join(', '),
      attachment: link ? undefined : (options.attach ?? (file ? undefined : options.filename)),
      ...straysIn(query),
      ...notApplied({ email, call, template, actions: hasLeftOut }),
    },
  });
  const time = sendAt ? Math.floor(Date.parse(sendAt) / SECOND) : unixTime(needs.clock);
  const receipt = { id, time, expires: time + CACHE_SECONDS, event: 'message', topic: topic ?? '' };
  return replyOf(
    { ...receipt, attachment: file && attachmentOf(needs, file) },
    { title, message: stored.content, tags, click, sequence_id: options.sequence_id },
  );
}

export const ntfyErrorOf = ({ status, code, field = '', message }: ApiError) => ({
  code: CODES_BY_FIELD[field] ?? CODES[code] ?? status * 100 + 1,
  http: status,
  error: message,
});

export const ntfy = (needs: Needs): Dialect => ({
  routes: ntfyRoutes,
  tokenOf: (request) => readCredential(request) ?? readPath(request).topic,
  streamsBody: (request) => readPath(request).topic !== undefined,
  answer: (request, send) => needs.withUpload((upload) => publish(needs, request, send, upload)),
  refusal: (error) => ({ body: ntfyErrorOf(error) }),
});
