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

const PYTHON_NAME = /__(?:init|main)__|__[a-z]+__(?=\(|\.\w|\/)/y;

/** `__init__.py` in a traceback is not bold. */
export function pythonName(state: StateInline, silent: boolean): boolean {
  PYTHON_NAME.lastIndex = state.pos;
  const name = PYTHON_NAME.exec(state.src)?.[0];
  if (!name) return false;
  if (!silent) state.pending += name;
  state.pos += name.length;
  return true;
}
