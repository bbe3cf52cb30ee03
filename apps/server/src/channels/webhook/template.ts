// A template is parsed before any message is seen, so a message can only ever be a value in it.
import { escapeHtml, toText } from '@multipush/render';
import { invalidField } from '../../http/api-error.ts';
import { bodyOf, type Letter } from '../letter.ts';

type Fill = (letter: Letter) => string;

export const FORM_TYPE = 'application/x-www-form-urlencoded';

export const answerOf = ({ isAnswer, question }: Letter) => (isAnswer ? question?.answer : undefined);

const VALUES = new Map<string, (letter: Letter) => string | boolean | null | undefined>([
  ['title', ({ title }) => title],
  ['content', ({ content }) => content],
  ['text', (letter) => toText(bodyOf(letter))],
  ['contentType', ({ contentType }) => contentType],
  ['url', ({ url }) => url],
  ['priority', ({ priority }) => priority],
  ['tags', ({ tags }) => tags?.join(',')],
  ['key', ({ key }) => key],
  ['resolved', ({ resolved }) => Boolean(resolved)],
  ['id', ({ messageId }) => messageId],
  ['timestamp', ({ createdAt }) => createdAt.toISOString()],
  ['pageUrl', ({ pageUrl }) => pageUrl()],
  ['fileUrl', ({ files }) => files?.find(({ url }) => url)?.url],
  ['answer.action', (letter) => answerOf(letter)?.action],
  ['answer.text', (letter) => answerOf(letter)?.text],
]);

const PLACEHOLDER = /\{\{([^{}]*)\}\}/;
const STRING_OR_PLACEHOLDER = /("(?:[^"\\]|\\.)*"?|\{\{[^{}"]*\}\})/s;

const fault = (rule: string) => invalidField('options.body', rule);
const inName = () => fault('may have placeholders in values, but not in names');

function valueNamed(name: string): (letter: Letter) => string | boolean {
  const param = /^params\.(.+)/s.exec(name.trim())?.[1];
  if (param) return ({ params }) => (Object.hasOwn(params, param) && params[param]) || '';
  const read = VALUES.get(name.trim());
  if (!read) throw fault(`has an unknown placeholder: {{${name.slice(0, 40)}}}`);
  return (letter) => read(letter) ?? '';
}

/** `pieces` come from splitting at a pattern, so every other one is literal. */
function interleave(pieces: string[], parse: (piece: string, following: string) => Fill): Fill {
  const fills = pieces.map((piece, index): Fill => (index % 2 ? parse(piece, pieces[index + 1] ?? '') : () => piece));
  return (letter) => fills.map((fill) => fill(letter)).join('');
}

const parseText = (template: string, encode = (value: string) => value) =>
  interleave(template.split(PLACEHOLDER), (name) => {
    const read = valueNamed(name);
    return (letter) => encode(String(read(letter)));
  });

/** It keeps the template's own text, since writing it anew would round a long number. */
function parseJson(template: string) {
  const pieces = template.split(STRING_OR_PLACEHOLDER);
  try {
    JSON.parse(pieces.map((piece, index) => (index % 2 && piece.startsWith('{') ? '""' : piece)).join(''));
  } catch {
    throw fault('must be valid JSON; for other text, add a Content-Type header');
  }
  return interleave(pieces, (piece, following) => {
    if (PLACEHOLDER.test(piece) && following.trimStart().startsWith(':')) throw inName();
    if (piece.startsWith('"')) return parseText(piece, (value) => JSON.stringify(value).slice(1, -1));
    const read = valueNamed(piece.slice(2, -2));
    return (letter) => JSON.stringify(read(letter));
  });
}

function parseForm(template: string): Fill {
  const fields = Array.from(new URLSearchParams(template.replace(/\r?\n(?=[\w.[\]-]+=)/g, '&')), ([name, value]) => {
    if (name.includes('{{')) throw inName();
    // Some services take JSON in a field, as in payload={"text":"…"}.
    return { name, fill: /^\[?\s*\{\s*"/.test(value) ? parseJson(value) : parseText(value) };
  });
  return (letter) =>
    new URLSearchParams(fields.map(({ name, fill }): [string, string] => [name, fill(letter)])).toString();
}

function typeOf(template: string) {
  if (/^(\[|\{(?!\{))/.test(template)) return 'application/json';
  if (/^[^\s=&<]+=/.test(template)) return FORM_TYPE;
  return template.startsWith('<') ? 'application/xml; charset=utf-8' : 'text/plain; charset=utf-8';
}

function parseAs(type: string, template: string) {
  if (/json/i.test(type)) return parseJson(template);
  if (type.toLowerCase().startsWith(FORM_TYPE)) return parseForm(template);
  if (/xml|html/i.test(type)) return parseText(template, escapeHtml);
  if (/^text\/(plain|markdown)/i.test(type)) return parseText(template);
  throw fault('needs a Content-Type of JSON, a form, XML or plain text');
}

/** Each may stand for 50,000 characters. */
const MOST_WHOLE_TEXTS = 4;

/** Throws what is wrong with the template, as the refusal of its field. */
export function parseTemplate(template: string, type = typeOf(template)) {
  if ((template.match(/\{\{\s*(content|text)\s*\}\}/g)?.length ?? 0) > MOST_WHOLE_TEXTS)
    throw fault(`may hold {{content}} and {{text}} ${MOST_WHOLE_TEXTS} times in all`);
  return { type, fill: parseAs(type, template) };
}

/** A value for each param that a template names, so that a test shows where it lands. */
export const sampleParamsFor = (template = '') =>
  Object.fromEntries(
    Array.from(template.matchAll(/\{\{\s*params\.([^{}]+)\}\}/g), ([, name = '']) => [
      name.trim(),
      `sample-${name.trim()}`,
    ]),
  );
