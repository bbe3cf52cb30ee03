import { type Element, element, holdsBlock, isElement, isHeading, type Node, rowsOf } from '../tree.ts';
import { writeLine, writeLines, writeParagraph } from './inline.ts';
import type { Writer } from './runs.ts';
import { isFlagged } from './signs.ts';
import { headingsOf, tableAsLines, writePipeTable } from './tables.ts';

type Context = Writer & { isQuoted: boolean; listDepth: number; written: { tables: number } };

/** Two `line` blocks in a row, such as `<div>`s, need no blank line between them; nor does a list inside an item. */
type Block = { text: string; kind?: 'line' | 'list' };

/** Deeper lists stop indenting, or the margin would crowd out the text. */
const MAX_LIST_DEPTH = 5;

const quoteLines = (text: string) => text.replace(/^/gm, '> ').replace(/^> $/gm, '>');

function writeHeading({ tag, children }: Element, context: Context): string {
  const level = Number(tag[1]);
  if (level > (context.syntax.headings ?? 0)) return writeLine([element('strong', children)], context);
  const text = writeLine(children, context);
  return text && `${'#'.repeat(level)} ${text}`;
}

function writeList({ tag, attributes, children }: Element, context: Context): string {
  const inner = { ...context, listDepth: context.listDepth + 1 };
  const { bullet, lineBreak = '\n' } = context.syntax;
  return children
    .map((item) => writeBlocks([item], inner))
    .map((text, index) => {
      const marker = tag === 'ol' ? `${Number(attributes.start ?? 1) + index}. ` : `${bullet ?? '•'} `;
      const margin = inner.listDepth < MAX_LIST_DEPTH ? ' '.repeat(Math.max(marker.length, bullet ? 4 : 0)) : '';
      return text && marker + text.replace(/\n(?!\n)/g, `\n${margin}`);
    })
    .filter(Boolean)
    .join(bullet ? '\n' : lineBreak);
}

function writeQuote({ children }: Element, context: Context): string {
  const text = writeBlocks(children, { ...context, isQuoted: true });
  // Telegram refuses a quote inside a quote, and few of the others draw one.
  return !text || context.isQuoted ? text : (context.syntax.quote ?? quoteLines)(text);
}

function writeCode({ children }: Element, context: Context): string {
  const code = writeLines(children, { syntax: {}, links: context.links }).join('\n');
  return code && (context.syntax.codeBlock?.(code) ?? writeParagraph([code], context));
}

function tableBlocks(table: Element, context: Context): Block[] {
  const rows = rowsOf(table);
  const isGrid = headingsOf(rows) !== undefined;
  // Mail templates lay whole pages out in tables.
  if (!isGrid && rows.flat().some((cell) => cell.children.some(holdsBlock))) return blocksOf(table.children, context);

  const captions = table.children.filter((child) => isElement(child) && child.tag === 'caption');
  const usesPipes = isGrid && context.written.tables++ < (context.syntax.tables ?? 0);
  const text = usesPipes ? writePipeTable(rows, context) : writeParagraph(tableAsLines(rows), context);
  return [...blocksOf(captions, context), { text }];
}

function elementBlocks(node: Element, context: Context): Block[] {
  if (isHeading(node.tag)) return [{ text: writeHeading(node, context) }];
  switch (node.tag) {
    case 'p':
      return [{ text: writeParagraph(node.children, context) }];
    case 'ul':
    case 'ol':
      return [{ text: writeList(node, context), kind: 'list' }];
    case 'blockquote':
      return [{ text: writeQuote(node, context) }];
    case 'pre':
      return [{ text: writeCode(node, context) }];
    case 'hr':
      return [{ text: context.syntax.rule ?? '———' }];
    case 'table':
      return tableBlocks(node, context);
    case 'a':
      // The address follows once, however many blocks the link holds.
      return blocksOf([element('div', node.children), element('a', [], node.attributes)], context);
    default:
      return blocksOf(node.children, context);
  }
}

/** A block, or the inline nodes between two. */
type Piece = Element | Node[];

function pieceBlocks(piece: Piece, context: Context): Block[] {
  const { syntax, links, listDepth, isQuoted } = context;
  const blocks: Block[] = Array.isArray(piece)
    ? [{ text: writeParagraph(piece, context), kind: 'line' }]
    : elementBlocks(piece, context);
  // Few providers take a block of code inside a list or a quote, so there the flag is left for the whole of that.
  if (!syntax.codeBlock || listDepth > 0 || isQuoted || !blocks.some(({ text }) => isFlagged(text))) return blocks;
  const code = syntax.codeBlock(writeText([piece].flat(), { syntax: {}, links }));
  return code ? [{ text: code }] : blocks;
}

function blocksOf(nodes: Node[], context: Context): Block[] {
  const pieces: Piece[] = [];
  for (const node of nodes) {
    const last = pieces.at(-1);
    if (isElement(node) && holdsBlock(node)) pieces.push(node);
    else if (Array.isArray(last)) last.push(node);
    else pieces.push([node]);
  }
  return pieces.flatMap((piece) => pieceBlocks(piece, context));
}

function writeBlocks(nodes: Node[], context: Context): string {
  const separator = (before: Block, after: Block) => {
    if (before.kind === 'line' && after.kind === 'line') return context.syntax.lineBreak ?? '\n';
    return after.kind === 'list' && context.listDepth > 0 ? '\n' : '\n\n';
  };
  return blocksOf(nodes, context)
    .filter(({ text }) => text)
    .map((block, index, blocks) => {
      const before = blocks[index - 1];
      return before ? separator(before, block) + block.text : block.text;
    })
    .join('');
}

/** The one writer behind every flavor. */
export function writeText(nodes: Node[], writer: Writer): string {
  const text = writeBlocks(nodes, { ...writer, isQuoted: false, listDepth: 0, written: { tables: 0 } });
  return writer.syntax.defuse?.(text) ?? text;
}
