import { type Body, element, type Node, sizeOf, type Source } from '../tree.ts';
import { VERBATIM } from './html-lines.ts';
import { linkify, markdownParser } from './markdown.ts';
import { sanitise } from './sanitise.ts';
import { closedTags, escapeStraySigns, markupTest } from './tags.ts';

type Parser = (from: number, to: number) => Node[];

/** A longer line is prose or a log, which reads better wrapped. */
const LONGEST_ROW = 160;

function hasColumns(text: string) {
  const lines = text.split('\n');
  const isRow = (line: string) => /\S(?: {2,}|\t+)\S|^[|│].*[|│]$/.test(line);
  return lines.every(({ length }) => length <= LONGEST_ROW) && lines.filter(isRow).length > 1;
}

export const parsers: Record<Source['contentType'], (source: string) => Parser> = {
  markdown: markdownParser,
  html(source) {
    const isMarkup = markupTest(closedTags(source));
    return (from, to) => sanitise(escapeStraySigns(source.slice(from, to), isMarkup));
  },
  text: (source) => (from, to) => {
    const text = source.slice(from, to).trimEnd();
    return [{ ...element('p', linkify(text)), plainText: hasColumns(text) ? 'columns' : 'lines' }];
  },
};

// oxlint-disable-next-line no-control-regex -- terminal colour codes and other control characters
const UNPRINTABLE = /\x1b\[[\d;?]*[a-z]|[\0-\x08\x0b\x0c\x0e-\x1f\x7f]/gi;

export const clean = (content: string) =>
  content
    .replace(UNPRINTABLE, '')
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n');

// Not a line that the next one underlines or makes a table's head.
const FIRST_LINE = /^(?:#{1,6} )?(.{1,400})(?:\n(?![ |:=-]{2,}(?:\n|$))|$)/;

/** Where a body starts to be shown, which is after a first line that only repeats the title. */
export function startBelow(title: string | undefined, text: string): number {
  const [line, words] = (title && text.slice(0, 500).includes(title) && FIRST_LINE.exec(text)) || [];
  // A title cannot be tapped, so a line with an address stays.
  return line && words?.trim() === title && !line.includes('://') ? line.length : 0;
}

/** The end of a line or, in a very long one, of an element or a word, if there is one near. */
const PAUSE = /.{0,500}\n|.{0,500}?(?:<\/\w+>|\s(?!"))|/y;

// Either can be long, and is text until its end is read.
const TAG = /<[a-z][^<>]*>/iy;
const LINK_ADDRESS = /\]\(\w+:[^\s，。]*/y;

function endOf(pattern: RegExp, start: number, text: string): number {
  pattern.lastIndex = start;
  return start >= 0 && pattern.test(text) ? pattern.lastIndex : start;
}

/** The first place from `position` on where parsing can stop and leave what came before unchanged. */
function stopAfter(position: number, text: string): number {
  const pause = endOf(PAUSE, position, text);
  const [tagStart, addressStart] = [text.lastIndexOf('<', pause - 1), text.lastIndexOf('](', pause - 1)];
  let stop = Math.max(pause, endOf(TAG, tagStart, text), endOf(LINK_ADDRESS, addressStart, text));
  if (tagStart < 0) return stop;
  for (const { 0: verbatim, index } of text.matchAll(VERBATIM)) {
    if (index >= stop) break;
    stop = Math.max(stop, index + verbatim.length);
  }
  return stop;
}

/** Less than this is not worth a parse of its own. */
const SMALLEST_STEP = 800;

/** The last words before a stop may belong to markup that ends after it, so this many are parsed and not used. */
const UNSURE_SIZE = 100;

/** Nothing is parsed until it is asked for, and then little more than that. */
export function parseBody({ content, contentType, title }: Source): Body {
  const text = clean(content);
  const from = startBelow(title, text);
  const parse = parsers[contentType](text);
  let [to, size] = [text.slice(from).trim() ? from : text.length, 0];
  let nodes: Node[] = [];

  function opening(wanted: number) {
    while (to < text.length && size < wanted + UNSURE_SIZE) {
      const length = to - from;
      const likelyLength = ((wanted + UNSURE_SIZE) * (length + 1)) / (size + 1);
      const position = from + Math.ceil(Math.max(1.15 * likelyLength, 1.5 * length, SMALLEST_STEP));
      to = position + SMALLEST_STEP < text.length ? stopAfter(position, text) : text.length;
      nodes = parse(from, to);
      size = sizeOf(nodes);
    }
    return { nodes, isWhole: to === text.length };
  }

  return {
    opening,
    get nodes() {
      return opening(Infinity).nodes;
    },
  };
}
