// markdown-it rules for the blocks in which Markdown would drop or change characters of an alert.
import type { StateBlock, StateCore, Token } from 'markdown-it';
import { lineAt, pushInline } from './html-lines.ts';

export const MAX_NESTING = 20;

/** Whatever lies past the nesting limit is discarded. Just short of it, this takes each line as it is. */
export function tooDeep(state: StateBlock, line: number): boolean {
  if (state.level < MAX_NESTING - 2) return false;
  pushInline(state, `${lineAt(state, line)}\n`);
  state.line = line + 1;
  return true;
}

function barsInside(row: string): number {
  let count = 0;
  for (let at = row.indexOf('|', 1); at > 0 && at < row.length - 1; at = row.indexOf('|', at + 1)) count++;
  return count;
}

/** A row with more cells than its table has columns, as when one holds `ps | grep`, keeps the rest in its last. */
export function extraCells({ src, tokens }: StateCore) {
  let lines: string[] | undefined;
  let columns = 0;
  tokens.forEach(({ type, map }, index) => {
    if (type === 'table_open') columns = 0;
    if (type === 'th_open') columns++;
    if (type !== 'tr_open' || !map || columns === 0) return;

    const row = (lines ??= src.split('\n'))[map[0]]?.trim() ?? '';
    if (barsInside(row) < columns) return;
    const rest = row
      .replace(/^[\s>]*\|?|(?<!\\)\|$/g, '')
      .split(/(?<!\\)\|/)
      .slice(columns - 1);
    // A cell is three tokens, with its content in the middle.
    const last = tokens[index + 3 * columns - 1];
    if (last && rest.length > 1) last.content = rest.join('|').trim();
  });
}

/** A first number this large is a status code or a year. */
const MAX_LIST_START = 99;

/** Whether a list's own count shows what was written. Numbering every item `1.` is a way to ask for that count. */
function isCounted(items: Token[]): boolean {
  const start = Number(items[0]?.info);
  if (start > MAX_LIST_START || items[0]?.markup !== '.') return false;
  return items.every(({ info }, index) => info === String(start + index)) || items.every(({ info }) => info === '1');
}

/** Lines such as `404. Not found⏎500. Error` are not renumbered: they become lines of text again. */
export function writtenNumbers({ tokens }: StateCore) {
  const lists: Token[][] = [];
  const uncounted = new Set<Token>();
  for (const token of tokens) {
    const isList = token.tag === 'ol' || token.tag === 'ul';
    if (isList && token.nesting > 0) lists.push([]);
    if (isList || token.tag === 'li') lists.at(-1)?.push(token);
    const list = isList && token.nesting < 0 && lists.pop();
    if (list && token.tag === 'ol' && !isCounted(list.filter(({ info }) => info)))
      for (const part of list) uncounted.add(part);
  }
  if (uncounted.size === 0) return;

  let numbers = '';
  for (const token of tokens) {
    if (uncounted.has(token)) {
      token.tag = 'div';
      if (token.level === 0 && token.nesting > 0) token.attrSet('style', 'margin-bottom:.85em');
      if (token.info) numbers += `${token.info}${token.markup} `;
    } else if (token.content) {
      token.content = numbers + token.content;
      numbers = '';
    }
  }
}

/** Words after an opening fence that name no language are the first line of its code. */
export function fenceWords({ tokens }: StateCore) {
  for (const token of tokens) {
    if (token.type === 'fence' && !/^[\w+#-]*$/.test(token.info.trim()))
      token.content = `${token.info.trim()}\n${token.content}`;
  }
}

/** A paragraph that is laid out with spaces, such as a stack trace, keeps them. */
export function spacing({ src, tokens }: StateCore) {
  let lines: string[] | undefined;
  tokens.forEach((open, index) => {
    if (open.type !== 'paragraph_open') return;
    const [text, close] = [tokens[index + 1], tokens[index + 2]];
    if (!text || !close || !open.map || text.content.includes('</')) return;

    if (open.level === 0 && text.content.includes('\n')) {
      const first = (lines ??= src.split('\n'))[open.map[0]] ?? '';
      text.content = first.slice(0, first.search(/[^ ]/)) + text.content;
    }
    if (!/^ |\t| {2}\S/m.test(text.content)) return;
    open.attrSet('style', 'white-space:pre-wrap');
    // The paragraphs of a tight list have no tags.
    if (open.hidden) for (const token of [open, close]) Object.assign(token, { tag: 'span', hidden: false });
  });
}

/** A task list's boxes become characters, which every channel can show. */
export function taskBoxes({ tokens }: StateCore) {
  tokens.forEach((item, index) => {
    const token = item.type === 'list_item_open' && tokens[index + 2];
    if (!token || token.type !== 'inline' || !/^\[[x ]\] /i.test(token.content)) return;
    // The box stands in for a bullet, but not for a number.
    if (!item.info) item.attrSet('style', 'list-style:none');
    token.content = token.content.replace(/^\[x\] /i, '☑ ').replace(/^\[ \] /, '☐ ');
  });
}
