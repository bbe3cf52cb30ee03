import { limits } from '@multipush/contract/limits';
import { clip } from '@multipush/render';
import { isRecord } from '../../http/decode.ts';
import { SHORTENED, type Incoming } from '../shared/fit.ts';
import { bold, list, paragraph, plain } from '../shared/html.ts';
import { tellGitLabEvent } from './gitlab.ts';
import { inSnakeCase, inWords, outcomeIn } from './outcome.ts';

const TITLE_NAMES = ['title', 'subject', 'summary'];
const KIND_NAMES = ['event', 'event_name', 'event_type', 'object_kind', 'name'];
/** Vaguer than a text's first line, but they tell more than an id does. */
const LAST_RESORTS = [/\.(?:title|subject|summary)$/i, /^(?:type|job|task|service|\w+_name)$/i];
const TEXT_NAMES = ['message', 'content', 'text', 'body', 'description', 'msg'];
const LINK_NAMES = ['html_url', 'web_url', 'url', 'link', 'ruleurl'];
export const LIFTED_NAMES = [...TITLE_NAMES, ...TEXT_NAMES, ...LINK_NAMES];

const MAX_FIELDS = 300;
const LONGEST_KEY = { max: 80, unit: 'characters' } as const;

function* leavesOf(value: unknown, path: string, keys?: string[]): Generator<[path: string, text: string]> {
  if (value == null || value === '') return;
  if (typeof value !== 'object') return yield [path, typeof value === 'string' ? value : JSON.stringify(value)];
  if (Array.isArray(value) && value.every((item) => typeof item !== 'object'))
    return yield* leavesOf(value.join(', '), path);
  for (const key of keys ?? (Array.isArray(value) ? value.keys() : Object.keys(value))) {
    yield* leavesOf(Reflect.get(value, key), (path && `${path}.`) + clip(String(key), LONGEST_KEY));
  }
}

/** A list that is too long keeps only its start and its end, so what lies far from both need not be written. */
function nearEitherEnd(leaves: [path: string, text: string][]) {
  let before = 0;
  let after = leaves.reduce((sum, [, text]) => sum + text.length, 0);
  return leaves.filter(([, text]) => {
    after -= text.length;
    const isNear = before <= 2 * limits.content || after <= limits.content / 4;
    before += text.length;
    return isNear;
  });
}

/** Any JSON as HTML, one value a line, as in `order.total: 42`. With `keys`, only those of an object. */
export function listFields(value: unknown, keys?: string[]) {
  if (typeof value === 'string') return paragraph(plain(value));
  const leaves = leavesOf(value, '', keys)
    .take(MAX_FIELDS + 1)
    .toArray();
  const lines = nearEitherEnd(leaves.slice(0, MAX_FIELDS)).map(
    ([path, text]) => (path && `${bold(plain(path))}: `) + plain(text),
  );
  return list(lines) + (leaves.length > MAX_FIELDS ? paragraph(`${SHORTENED} to the first ${MAX_FIELDS} values]`) : '');
}

function withOutcome(kind: string | undefined, payload: unknown) {
  if (!kind) return undefined;
  const outcome = inWords(outcomeIn(payload));
  return kind.toLowerCase().includes(outcome) ? kind : `${kind} ${outcome}`;
}

function anyNameIn(payload: unknown, keys: string[]) {
  const leaves = leavesOf(payload, '', keys).take(MAX_FIELDS).toArray();
  return LAST_RESORTS.map((name) => leaves.find(([path]) => name.test(inSnakeCase(path)))?.[1]).find(Boolean);
}

/** Lifts out the fields that usually hold a title, a text and a link, and lists all the others. */
export function describeJson(payload: unknown): Incoming {
  if (typeof payload === 'string') return { content: payload, contentType: 'text' };
  if (!isRecord(payload)) return { content: listFields(payload), contentType: 'html' };

  // A very wide object is slow to copy, so this works on its keys.
  const keys = Object.keys(payload);
  const inLowerCase = keys.map((key) => key.toLowerCase());
  const lifted: string[] = [];
  const lift = (names: string[], shape = /\S/) => {
    for (const key of names.flatMap((name) => keys[inLowerCase.lastIndexOf(name)] ?? [])) {
      const value = payload[key];
      if (typeof value !== 'string' || !shape.test(value)) continue;
      lifted.push(key);
      return value;
    }
  };

  const [text, url] = [lift(TEXT_NAMES), lift(LINK_NAMES, /^https?:\/\/\S/)];
  const title =
    lift(TITLE_NAMES) ?? withOutcome(lift(KIND_NAMES) ?? (text ? undefined : anyNameIn(payload, keys)), payload);
  const story = tellGitLabEvent(payload) ?? { title, url };
  const others = keys.filter((key) => !lifted.includes(key));
  const content = story.content ?? paragraph(plain(text)) + listFields(payload, others);
  return { ...story, content, contentType: 'html' };
}
