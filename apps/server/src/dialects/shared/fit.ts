import { limits } from '@multipush/contract/limits';
import type { ContentType } from '@multipush/contract/message';
import type { SendRequest } from '@multipush/contract/send';
import { distinctTags, Tag, tagLimits } from '@multipush/contract/tags';
import { fitsIn, Link, printable, singleLine } from '@multipush/contract/text';
import { clip, literalMarkdown } from '@multipush/render';
import { fingerprint } from '../../vault.ts';
import { paragraph, plain } from './html.ts';

/** A message as another tool gave it, held to none of our limits. */
export interface Incoming extends Omit<SendRequest, 'params' | 'tags'> {
  tags?: (string | undefined)[];
  params?: Record<string, string | undefined>;
}

/** A log tells its cause at the start or its result at the end, so both are kept. */
const KEPT_AT_END = 10_000;
/** Every note of a cut begins so, and a message that has one keeps the whole as a file. */
export const SHORTENED = '[Shortened';
const NOTE = `${SHORTENED} here: the whole was over ${limits.content.toLocaleString('en')} characters]`;
const KEPT_AT_START = limits.content - KEPT_AT_END - 2 * NOTE.length;

const asParagraph: Record<ContentType, (text: string) => string> = {
  text: (text) => text,
  markdown: literalMarkdown,
  html: (text) => paragraph(plain(text)),
};

const clipTo = (text: string, max: number) => clip(text, { max, unit: 'characters' });

export function shorten(content: string, contentType: ContentType) {
  if (fitsIn(content, limits.content)) return content;
  const start = clipTo(content, KEPT_AT_START);
  const end = content.slice(-KEPT_AT_END);
  const endFrom = (boundary: string) => (end.includes(boundary) ? end.slice(end.indexOf(boundary)) : '');
  return contentType === 'html'
    ? start.replace(/<[^<>]*$/, '') + paragraph(NOTE) + endFrom('<')
    : `${start}\n\n${NOTE}\n${endFrom('\n')}`;
}

function sortParams(given: Incoming['params'] = {}) {
  const kept = new Map<string, string>();
  const leftOver: string[] = [];
  for (const [rawName, rawValue] of Object.entries(given)) {
    if (!rawValue) continue;
    const [name, value] = [singleLine(shorten(rawName, 'text')), printable(rawValue).trim()];
    const hasRoom = kept.size < limits.params && name && !kept.has(name);
    if (hasRoom && fitsIn(name, limits.paramName) && fitsIn(value, limits.paramValue)) kept.set(name, value);
    else leftOver.push(`${name}: ${value}`);
  }
  return { params: kept.size > 0 ? Object.fromEntries(kept) : undefined, leftOver };
}

function fitTags(given: (string | undefined)[]) {
  const tags = given.slice(0, 2 * tagLimits.perMessage).map((tag = '') => clipTo(tag.trim(), tagLimits.length));
  return distinctTags(tags.flatMap((tag) => (tag && Tag.safeParse(tag).data) || [])).slice(0, tagLimits.perMessage);
}

export const fitKey = (key: string) => (fitsIn(key, limits.key) && key === singleLine(key) ? key : fingerprint(key));

/** Makes a valid request of anything. A title, link or param that does not fit its field moves to the body. */
export function fit({ title = '', content = '', url, params: givenParams, tags, key, ...rest }: Incoming): SendRequest {
  const wholeTitle = singleLine(shorten(title, 'text'));
  const shortTitle = clipTo(wholeTitle, limits.title);
  const link = url && fitsIn(url.trim(), limits.url) ? Link.safeParse(url).data : undefined;
  const { params, leftOver } = sortParams(givenParams);
  if (url && !link) leftOver.unshift(`Link: ${url}`);

  const moved = (text: string) => text && asParagraph[rest.contentType](shorten(text, 'text'));
  const body = [shortTitle === wholeTitle ? '' : moved(wholeTitle), content, moved(leftOver.join('\n'))];
  return {
    ...rest,
    title: shortTitle || undefined,
    content: shorten(printable(body.filter(Boolean).join('\n\n')), rest.contentType),
    url: link,
    params,
    tags: tags && fitTags(tags),
    key: key && fitKey(key),
  };
}

/** A param that tells the reader which of the sender's options had no effect. */
export const notApplied = (options: Record<string, unknown>) => ({
  'not applied': Object.keys(options)
    .filter((name) => options[name])
    .join(', '),
});
