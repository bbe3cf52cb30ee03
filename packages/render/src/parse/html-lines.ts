// CommonMark stops reading Markdown from a line that starts with a tag to the next blank line, so
// `<h3>Disk</h3>⏎**91%**⏎db1` would show its asterisks on one line. This rule takes only the lines that are HTML.
import type { StateBlock } from 'markdown-it';
import { surveyOf, tagAt } from './survey.ts';
import { escapeStraySigns, startsBlock } from './tags.ts';

/** Comments and elements whose content is not Markdown. The second or third group is empty while one is open. */
export const VERBATIM = /<(pre|script|style|textarea)(?=[\s>])[^]*?(<\/\1>|$)|<!--[^]*?(-->|$)/gi;

const missingEndsByState = new WeakMap<StateBlock, Set<string>>();

export const lineAt = (state: StateBlock, line: number) =>
  state.src.slice((state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0), state.eMarks[line]);

const indentAt = (state: StateBlock, line: number) => (state.sCount[line] ?? 0) - state.blkIndent;

function opensHtml(state: StateBlock, line: number): boolean {
  const start = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
  const name = state.src[start] === '<' ? tagAt(state.src, start, surveyOf(state)) : undefined;
  return name !== undefined && (name === '' || startsBlock(name));
}

/** What would close the verbatim element, comment or tag that `text` leaves open. */
function awaitedEnd(text: string): string | undefined {
  const [verbatim, name, endTag, commentEnd] = [...text.matchAll(VERBATIM)].at(-1) ?? [];
  if (verbatim && !endTag && !commentEnd) return name ? `</${name.toLowerCase()}>` : '-->';
  return text.startsWith('<') && !text.includes('>') ? '>' : undefined;
}

/** The line that closes whatever `start` leaves open, or `start` itself. */
function closingLine(state: StateBlock, start: number, end: number): number {
  const awaited = awaitedEnd(lineAt(state, start));
  const missingEnds = missingEndsByState.get(state);
  if (!awaited || missingEnds?.has(awaited)) return start;
  for (let line = start + 1; line < end; line++) {
    if (lineAt(state, line).toLowerCase().includes(awaited)) return line;
  }
  // Searching again for each of a thousand unclosed tags would take quadratic time.
  missingEndsByState.set(state, new Set(missingEnds).add(awaited));
  return start;
}

export function pushInline(state: StateBlock, content: string) {
  Object.assign(state.push('inline', '', 0), { content, children: [] });
}

export function htmlLines(state: StateBlock, start: number, end: number, silent: boolean): boolean {
  const isCode = indentAt(state, start) >= 4 && state.tokens.at(-1)?.type !== 'html_block';
  if (isCode || !opensHtml(state, start)) return false;
  if (silent) return true;

  const continues = (line: number) =>
    !state.isEmpty(line) && indentAt(state, line) >= (lineAt(state, line).startsWith('<') ? 0 : 1);
  state.line = start;
  do state.line = closingLine(state, state.line, end) + 1;
  while (state.line < end && continues(state.line));

  const html = state.getLines(start, state.line, state.blkIndent, false);
  let done = 0;
  for (const { 0: verbatim, index } of html.matchAll(VERBATIM)) {
    pushInline(state, html.slice(done, index));
    state.push('html_block', '', 0).content = escapeStraySigns(verbatim, surveyOf(state).isMarkup);
    done = index + verbatim.length;
  }
  pushInline(state, html.slice(done));
  state.push('html_block', '', 0).content = '\n';
  return true;
}
