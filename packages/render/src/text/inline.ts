import { sealUrl } from '../parse/urls.ts';
import type { Node } from '../tree.ts';
import { PLAIN, type Run, runsOf, type Writer } from './runs.ts';
import { isFlagged } from './signs.ts';
import type { Syntax, Wrap } from './syntax.ts';

/** Outermost first. */
const layers = ['bold', 'italic', 'strike', 'href'] as const;

const WORD = /[\p{L}\p{N}]/u;

/** Markers work only within one line and tight against their text. */
const wrapLines = (text: string, wrap: Wrap) => text.replace(/\S(?:[^\n]*\S)?/g, (line) => wrap(line));

function groupsBy(runs: Run[], layer: (typeof layers)[number]) {
  const groups: { value: string | boolean | undefined; runs: Run[] }[] = [];
  for (const run of runs) {
    const last = groups.at(-1);
    if (last && last.value === run.format[layer]) last.runs.push(run);
    else groups.push({ value: run.format[layer], runs: [run] });
  }
  return groups;
}

const BETWEEN_WORDS = /([ \t\n]+)/;

function withFlaggedWordsAsCode(text: string, escaped: string, { code }: Syntax): string {
  // A backtick of the text's own would pair with ours.
  if (!code || !isFlagged(escaped) || text.includes('`')) return escaped;
  const words = text.split(BETWEEN_WORDS);
  return escaped
    .split(BETWEEN_WORDS)
    .map((written, index) => (isFlagged(written) && code(words[index] ?? '')) || written)
    .join('');
}

function writeRun({ text, format, startsLine }: Run, syntax: Syntax, isAlone: boolean): string {
  // Code that goes as text has no marker before it, and so may start a line.
  const place = { isAlone, startsLine: format.code ?? startsLine };
  const escape = (raw: string) => withFlaggedWordsAsCode(raw, syntax.escape?.(raw, place) ?? raw, syntax);
  if (format.src && syntax.image) return syntax.image(escape(text), sealUrl(format.src));
  return format.code ? wrapLines(text, (line) => syntax.code?.(line) ?? escape(line)) : escape(text);
}

function writeRuns(runs: Run[], syntax: Syntax, depth = 0): string {
  const layer = layers[depth];
  if (!layer) return runs.map((run) => writeRun(run, syntax, false)).join('');
  if (!runs.some(({ format }) => format[layer])) return writeRuns(runs, syntax, depth + 1);

  const written = groupsBy(runs, layer).map(({ value, runs: group }, index, groups) => {
    const inner = writeRuns(group, syntax, depth + 1);
    if (!value) return inner;
    const text = group.map((run) => run.text).join('');
    if (layer === 'href') {
      const url = sealUrl(String(value));
      const address = text === url && syntax.address?.(url);
      const link = address || wrapLines(inner, (label) => syntax.link?.(label, url) ?? label);
      // Right after an exclamation mark, a Markdown link is an image.
      return link.startsWith('[') && groups[index - 1]?.runs.at(-1)?.text.endsWith('!') ? ` ${link}` : link;
    }
    const gap = (edge = '', neighbour = '') =>
      edge.trim() && WORD.test(neighbour) && syntax.needsSpace?.(edge) ? ' ' : '';
    const before = gap(inner[0], groups[index - 1]?.runs.at(-1)?.text.at(-1));
    const after = gap(inner.at(-1), groups[index + 1]?.runs[0]?.text[0]);
    return before + wrapLines(inner, (line) => syntax[layer]?.(line) ?? line) + after;
  });
  return written.join('');
}

/** Writes inline content as lines, with no blank one at either end. */
export function writeLines(nodes: Node[], writer: Writer, startsLine = true): string[] {
  const runs = runsOf(nodes, writer, startsLine);
  const [first] = runs;
  const isAlone = first && runs.length === 1 && first.format === PLAIN;
  const text = (isAlone ? writeRun(first, writer.syntax, true) : writeRuns(runs, writer.syntax)).trimEnd();
  if (!text.includes('\n')) return text ? [text] : [];
  const lines = text.split('\n').map((line) => line.trimEnd());
  return lines.slice(lines.findIndex(Boolean));
}

/** For a heading or a cell, whose own marker starts the line. */
export const writeLine = (nodes: Node[], writer: Writer) =>
  writeLines(nodes, writer, false).filter(Boolean).join(' ').trim();

export function writeParagraph(nodes: Node[], writer: Writer): string {
  const { lineBreak, indent } = writer.syntax;
  let text = writeLines(nodes, writer).join('\n');
  if (indent) text = text.replace(/^[ \t]+/gm, (space) => indent.repeat(space.replaceAll('\t', '    ').length));
  return lineBreak ? text.replace(/\n+/g, (newlines) => (newlines.length > 1 ? '\n\n' : lineBreak)) : text;
}
