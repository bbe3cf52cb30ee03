import { clip, graphemePrefix } from '../limit.ts';
import { clean, parsers, startBelow } from '../parse/parse-body.ts';
import type { Source } from '../tree.ts';
import { writeText } from './blocks.ts';
import type { Writer } from './runs.ts';

const wordsOnly: Writer = { syntax: { rule: '', quote: (text) => text }, links: 'labels' };

/** Callers may pass only this much of a body, so content of this length may stop in the middle of its markup. */
export const EXCERPT_LENGTH = 600;

/** A body with no readable text this far in, its style sheets and embedded images aside, is not searched further. */
const MAX_SEARCHED_LENGTH = 16 * EXCERPT_LENGTH;

/** A line with none of this reads the same in every content type, and so needs no parsing. */
const POSSIBLE_MARKUP = /^(?:[-+>#=\s]|\d+[.)](?: |$)|$)|[\p{Cc}<&*`~\\|]|\][(:[]|(?<![a-z\d])_|_(?![a-z\d])/iu;

const UNREAD =
  /<(?<!\w <)(style|script|title|svg)[\s>][^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)|(;base64,)(?<=["(]data:image\/\w+;base64,)[\w+/=]+/gi;

const oneLine = (text: string) => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

const clipTo = (text: string, max: number) => clip(text, { max, unit: 'characters' });

/** An excerpt without the markup that its cut left open, and the end tags that the cut presumably took. */
function mend(excerpt: string, contentType: Source['contentType']) {
  const html = excerpt.replace(UNREAD, '$2').replace(/<\/?(?:[a-z][a-z\d]*(?:\s+[\w-]*(?:=[^<>]*)?)?)?$/i, '');
  const names = html.match(/(?<=(?:^|>)\s{0,40}<)[a-z][a-z\d]*(?=[\s>])/gm) ?? [];
  return {
    text: contentType === 'html' ? html : html.replace(/!?\[([^[\]]*)\]\([^()[\]\s]*$/, '$1'),
    rest: [...new Set(names)].map((name) => `\n</${name}>`).join(''),
  };
}

function wordsOf({ content, contentType, title }: Source, mayBeCut: boolean) {
  const excerpt = clean(content);
  if (contentType === 'text' || !excerpt.split('\n').some((line) => line && POSSIBLE_MARKUP.test(line)))
    return excerpt.slice(startBelow(title, excerpt));
  const { text, rest } = mayBeCut ? mend(excerpt, contentType) : { text: excerpt, rest: '' };
  const from = startBelow(title, text);
  return from < text.length ? writeText(parsers[contentType](text + rest)(from, text.length), wordsOnly) : '';
}

/** The readable text at the start of a body. It reads further only while markup leaves too little of it. */
function openingText(source: Source, isEnough: (text: string) => boolean, tidy = (text: string) => text.trim()) {
  const { content: whole, contentType, title } = source;
  let content = whole;
  for (let length = EXCERPT_LENGTH; ; length *= 4) {
    const start = { content: graphemePrefix(content, length), contentType, title };
    const text = tidy(wordsOf(start, whole.length >= EXCERPT_LENGTH));
    if (length >= Math.min(content.length, MAX_SEARCHED_LENGTH) || isEnough(text)) return text;
    if (length === EXCERPT_LENGTH && contentType !== 'text') content = whole.replace(UNREAD, '$2');
  }
}

/** One line of plain text for an inbox row or a notification. */
export const preview = (source: Source, max = 140) =>
  clipTo(
    openingText(source, (text) => clipTo(text, max + 20) !== text, oneLine),
    max,
  );

const firstLine = (text: string) => text.split(/\r?\n/, 1)[0] ?? '';

/** The first line that has readable text, without its markers; empty if there is none. */
export function titleOf({ content, contentType }: Source, max: number): string {
  const written = firstLine(content.slice(0, Math.max(EXCERPT_LENGTH, 4 * max)));
  if (!POSSIBLE_MARKUP.test(written)) return clipTo(oneLine(written), max);

  function firstReadableLine(start: string): string {
    const isEnough = (text: string) => text.includes('\n') || text.length > 2 * max;
    const line = firstLine(openingText({ content: start, contentType }, isEnough));
    return contentType === 'text' ? line : line.replace(/^(?:(?:•|1\.) )+/, '');
  }
  // Only these depend on the lines that follow.
  const alone = /^\s*(?:[-+>~]|[*#] |\*{3}|_{3})|[<|&]|\][[:]/.test(written) ? '' : firstReadableLine(written);
  return clipTo(oneLine(alone || firstReadableLine(content)), max);
}
