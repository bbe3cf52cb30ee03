import { clip, graphemePrefix } from '../limit.ts';
import { belowTitle, parseBody } from '../parse/parse-body.ts';
import type { Source } from '../tree.ts';
import { writeText } from './blocks.ts';
import type { Writer } from './runs.ts';

const wordsOnly: Writer = { syntax: { rule: '', quote: (text) => text }, links: 'labels' };

/** Callers may pass only this much of a body, so content of this length may stop in the middle of its markup. */
const EXCERPT_LENGTH = 600;

/** A body with no readable text this far in is not searched further. */
const MAX_SEARCHED_LENGTH = 16 * EXCERPT_LENGTH;

/** A line with none of this reads the same in every content type, and so needs no parsing. */
const POSSIBLE_MARKUP = /^(?:[-+>#=\s]|\d+[.)](?: |$)|$)|[\p{Cc}<&*`~\\|]|\][(:[]|(?<![a-z\d])_|_(?![a-z\d])/iu;

const oneLine = (text: string) => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

const clipTo = (text: string, max: number) => clip(text, { max, unit: 'characters' });

/** Removes or finishes the markup that a cut left open, which would otherwise show as text. */
function mend({ content, contentType }: Source): string {
  if (contentType === 'text') return content;
  const html = content
    .replace(/(?<!\w )<(style|script|title|svg)[\s>][^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)/gi, '')
    .replace(/<\/?(?:[a-z][a-z\d]*(?:\s+[\w-]*(?:=[^<>]*)?)?)?$/i, '')
    // An attribute marks these as tags although their end tags were cut off.
    .replace(/(^|>|\n)<(article|code|form|header|main|section|summary|table)(?=>)/g, '$1<$2 title=""');
  if (contentType === 'html') return html;

  const text = html.replace(/!?\[([^[\]]*)\]\([^()[\]\s]*$/, '$1').trimEnd();
  const lastLine = text.slice(text.lastIndexOf('\n') + 1);
  const unclosed = ['`', '**'].find((marker) => !lastLine.includes('```') && lastLine.split(marker).length % 2 === 0);
  if (!unclosed) return text;
  const at = text.lastIndexOf(unclosed);
  return text.slice(0, at) + text.slice(at + unclosed.length);
}

function wordsOf(start: Source, mayBeCut: boolean) {
  if (!start.content.split('\n').some((line) => line && POSSIBLE_MARKUP.test(line))) return start.content;
  return writeText(parseBody(mayBeCut ? { ...start, content: mend(start) } : start).nodes, wordsOnly);
}

/** The readable text at the start of a body. It reads further only while markup leaves too little of it. */
function openingText({ content, contentType }: Source, isEnough: (text: string) => boolean): string {
  for (let length = EXCERPT_LENGTH; ; length *= 4) {
    const start = { content: graphemePrefix(content, length), contentType };
    const text = wordsOf(start, content.length >= EXCERPT_LENGTH).trim();
    if (length >= Math.min(content.length, MAX_SEARCHED_LENGTH) || isEnough(text)) return text;
  }
}

/** One line of plain text for an inbox row or a notification. */
export function preview(source: Source, max = 140): string {
  const body = { content: belowTitle(source), contentType: source.contentType };
  return clipTo(oneLine(openingText(body, (text) => oneLine(text).length > 2 * max)), max);
}

const firstLine = (text: string) => text.split(/\r?\n/, 1)[0] ?? '';

function firstReadableLine(source: Source, max: number): string {
  const line = firstLine(openingText(source, (text) => text.includes('\n') || text.length > 2 * max));
  return source.contentType === 'text' ? line : line.replace(/^(?:(?:•|\d+\.) )+/, '');
}

/** The first line that has readable text, without its markers; empty if there is none. */
export function titleOf(source: Source, max: number): string {
  const written = firstLine(source.content.slice(0, Math.max(EXCERPT_LENGTH, 4 * max)));
  if (!POSSIBLE_MARKUP.test(written)) return clipTo(oneLine(written), max);

  // Only tags, tables and link references depend on the lines that follow.
  const alone = /[<|]|\]\[/.test(written) ? '' : firstReadableLine({ ...source, content: written }, max);
  return clipTo(oneLine(alone || firstReadableLine(source, max)), max);
}
