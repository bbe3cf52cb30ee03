// markdown-it rules for the places where Markdown would drop characters of an alert.
import type { StateBlock, StateCore, StateInline, Token } from 'markdown-it';
import { lineAt, pushInline } from './html-lines.ts';

export const MAX_NESTING = 20;

/** Whatever lies past the nesting limit is discarded. Just short of it, this takes each line as it is. */
export function tooDeep(state: StateBlock, line: number): boolean {
  if (state.level < MAX_NESTING - 2) return false;
  pushInline(state, `${lineAt(state, line)}\n`);
  state.line = line + 1;
  return true;
}

/** A row with more cells than its table has columns, as when one holds `ps | grep`, keeps the rest in its last. */
export function extraCells({ src, tokens }: StateCore) {
  let lines: string[] | undefined;
  let row: { line: number; cells: Token[] } | undefined;
  for (const token of tokens) {
    if (token.type === 'tr_open' && token.map) row = { line: token.map[0], cells: [] };
    if (token.type === 'th_open') row = undefined;
    if (token.type === 'inline') row?.cells.push(token);
    if (token.type !== 'tr_close' || !row) continue;

    lines ??= src.split('\n');
    const last = row.cells.at(-1);
    const written = (lines[row.line] ?? '')
      .trimEnd()
      .replace(/^[\s>]*\|?|(?<!\\)\|$/g, '')
      .split(/(?<!\\)\|/);
    if (last && written.length > row.cells.length)
      last.content = written
        .slice(row.cells.length - 1)
        .join('|')
        .trim();
    row = undefined;
  }
}

const PYTHON_NAME = /__(?:init|main)__|__[a-z]+__(?=\(|\.\w|\/)/;
const WINDOWS_PATH = /(?:(?<=\b[A-Za-z]:)|\\\\[\w.-]+)(?:\\[\w.$-]+)+/;
const TIMES = /(?<=[A-Za-z\d])\*(?=[A-Za-z\d])/;

const LITERAL = new RegExp(`${PYTHON_NAME.source}|${WINDOWS_PATH.source}|${TIMES.source}`, 'y');

/** `__init__.py`, `C:\Users\.ssh` and `2*3*4` hold no emphasis and no escapes. */
export function literals(state: StateInline, silent: boolean): boolean {
  LITERAL.lastIndex = state.pos;
  const literal = LITERAL.exec(state.src)?.[0];
  if (!literal) return false;
  if (!silent) state.pending += literal;
  state.pos += literal.length;
  return true;
}
