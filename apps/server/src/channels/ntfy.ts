import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { MB } from '@multipush/contract/attachments';
import { DAY, HOUR, MINUTE } from '../outside/clock.ts';
import { readJson } from '../outside/http/replies.ts';
import type { Failure } from '../outside/outcome.ts';
import type { AdapterNeeds, InstanceChannel, InstanceTarget } from './channel.ts';
import { storedFilesOf, withCopy, withFilesOrLinks, type StoredFile } from './files.ts';
import { textOf, type TextFormat } from './letter.ts';
import { tapLinkOf, titleAndBody } from './notification.ts';
import { formatField } from './robot-fields.ts';
import { callRobot, common, type Protocol } from './robot.ts';

export const NTFY_PRIORITIES = { low: 2, normal: 3, high: 4, urgent: 5 };

/** What its server takes unless it is set otherwise. */
const FILE_BYTES = 15 * MB;
/** Its JSON may take 8 KB. */
const LONGEST_FILE_URL = 2048;

const Accepted = z.object({ event: z.literal('message') });
const Refused = z.object({ code: z.number(), error: z.string() });

const protocol: Protocol = {
  name: 'ntfy',
  read(reply) {
    const said = readJson(reply, Refused);
    if (said) return { accepted: false, code: said.code, text: said.error };
    return readJson(reply, Accepted) && { accepted: true, code: reply.status };
  },
  refusals: [
    { codes: [40101], kind: 'rejected', reason: 'wrong_credential' },
    { codes: [40301], kind: 'rejected', reason: 'not_permitted' },
    { codes: [42908], kind: 'rejected', reason: 'quota_spent' },
    { status: 429, ...common.throttling, afterMs: MINUTE },
  ],
};

function topicAt(address: string) {
  const { origin, pathname, search } = new URL(address);
  const [, path = '', topic] = /^(.*)\/([\w-]{1,64})\/?$/.exec(pathname) ?? [];
  // The query may hold `auth`.
  return { server: `${origin}${path}/${search}`, topic };
}

/** Past 4,096 bytes, ntfy turns a message into a file. */
const formatOf = ({ options }: InstanceTarget): TextFormat => ({
  flavor: options.format === 'text' ? 'text' : 'markdown',
  limit: { max: 4000, unit: 'jsonBytes' },
  without: ['title', 'url'],
});

const asEncodedWord = (text: string) => `=?UTF-8?B?${Buffer.from(text).toString('base64')}?=`;

/** With a file for the body, the fields go in headers, encoded as in mail. */
function headersFor(file: StoredFile, fields: Record<string, string | number | boolean | undefined>) {
  const headers: Record<string, string> = { 'content-length': String(file.size) };
  for (const [name, value] of Object.entries({ ...fields, filename: file.name }))
    if (value) headers[`x-${name}`] = typeof value === 'string' ? asEncodedWord(value) : String(value);
  return headers;
}

/** ntfy.sh bans an address that goes on publishing past its daily quota, so that refusal is repeated here for a while. */
function publisher(needs: AdapterNeeds): InstanceChannel['send'] {
  const spentQuotas = new LRUCache<string, { failure: Failure; until: number }>({ max: 1000 });

  return async (target, letter, signal) => {
    const { server, topic } = topicAt(target.url);
    const account = `${server} ${target.secret ?? ''}`;
    const now = needs.clock.now();
    const spent = spentQuotas.get(account);
    if (spent && now < spent.until) return spent.failure;

    const format = formatOf(target);
    const { title, body: message } = titleAndBody(letter.title, textOf(letter, format));
    // A title that stands in for the body is plain text.
    const markdown = format.flavor === 'markdown' && title !== undefined;
    const fields = { title, message, markdown, priority: NTFY_PRIORITIES[letter.priority], click: tapLinkOf(letter) };
    const headers = target.secret ? { authorization: `Bearer ${target.secret}` } : undefined;
    const linked = letter.files?.find(({ url }) => url && url.length <= LONGEST_FILE_URL);
    const json = { topic, ...fields, attach: linked && withCopy(linked, letter.addressOf).url, filename: linked?.name };
    // A message has one file. In a header, ntfy would take the \n of C:\new for a line break.
    const uploads = message.includes('\\n') ? [] : storedFilesOf(letter, FILE_BYTES).slice(0, 1);

    const outcome = await withFilesOrLinks(uploads, ([file]) => {
      if (!file) return callRobot(needs, protocol, target, { url: server, headers, json, signal });
      const url = server.replace(/\?|$/, `${topic}$&`);
      const upload = { headers: { ...headers, ...headersFor(file, fields) }, body: file.read() };
      return callRobot(needs, protocol, target, { url, ...upload, signal });
    });

    if (outcome.kind === 'rejected' && outcome.reason.code === 'quota_spent') {
      // The quota is renewed at midnight UTC, or sooner by a better plan.
      spentQuotas.set(account, { failure: outcome, until: now + Math.min(HOUR, DAY - (now % DAY)) });
    }
    return outcome;
  };
}

export const ntfy = (needs: AdapterNeeds): InstanceChannel => ({
  type: 'ntfy',
  setup: 'instances',
  icon: 'bell',
  name: { en: 'ntfy', zh: 'ntfy' },
  description: {
    en: 'Publishes to a topic on ntfy.sh or on your own ntfy server.',
    zh: '发布到 ntfy.sh 或自建 ntfy 服务器上的主题。',
  },
  fields: [
    {
      name: 'url',
      kind: 'url',
      required: true,
      label: { en: 'Topic URL', zh: '主题地址' },
      placeholder: 'https://ntfy.sh/my-topic',
      hint: {
        en: 'The topic that you subscribe to in the ntfy app. Anyone who guesses an open topic can read it.',
        zh: '你在 ntfy 应用中订阅的主题。未加保护的主题，任何猜到名称的人都能看到。',
      },
      check: (url) => (topicAt(url).topic ? undefined : 'must end with the topic, as in https://ntfy.sh/my-topic'),
    },
    {
      name: 'secret',
      kind: 'secret',
      required: false,
      label: { en: 'Access token', zh: '访问令牌' },
      placeholder: 'tk_…',
      hint: {
        en: "Needed for a protected topic. Create one under Account in ntfy's web app.",
        zh: '主题受保护时必填，可在 ntfy 网页版的“账户”中创建。',
      },
    },
    formatField(
      { markdown: { en: 'Markdown', zh: 'Markdown' }, text: { en: 'Plain text', zh: '纯文本' } },
      {
        en: 'Choose Plain text if your ntfy app shows Markdown as raw symbols.',
        zh: '若你的 ntfy 应用不能渲染 Markdown，请选“纯文本”。',
      },
    ),
  ],
  format: formatOf,
  // ntfy sustains one request in five seconds from an IP address, whatever the topic and, on most plans, the token.
  paces: ({ url }) => [{ key: `ntfy:${new URL(url).origin}`, calls: 12, perMs: MINUTE }],
  send: publisher(needs),
});
