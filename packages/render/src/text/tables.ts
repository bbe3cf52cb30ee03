import { type Element, isElement, type Node, textOf } from '../tree.ts';
import { writeLine } from './inline.ts';
import type { Writer } from './runs.ts';

/** A longer heading is too much to repeat on every row. */
const MAX_LABEL_LENGTH = 32;

/** The heading of each column, if the table is a plain grid with a row of them on top. */
export function headingsOf([first = [], ...rest]: Element[][]): Element[] | undefined {
  const isPlain = (cells: Element[]) =>
    cells.length <= first.length && cells.every(({ attributes }) => !attributes.colspan && !attributes.rowspan);
  return first.length > 0 && first.every(({ tag }) => tag === 'th') && isPlain(first) && rest.every(isPlain)
    ? first
    : undefined;
}

export function writePipeTable(rows: Element[][], writer: Writer): string {
  const [headings = [], ...rest] = rows.map((cells) =>
    cells.map((cell) => writeLine(cell.children, writer).replaceAll('|', '\\|')),
  );
  return [headings, headings.map(() => '---'), ...rest].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

const isFilled = (cell: Element) => cell.children.some((child) => isElement(child) || child.trim());

/** A line a row, such as `Host: db1, Used: 91%`, which stays readable however it wraps. */
export function tableAsLines(rows: Element[][]): Node[] {
  const labels = headingsOf(rows)?.map((heading) => textOf(heading).trim());
  const isLabelled =
    labels?.every(({ length }) => length <= MAX_LABEL_LENGTH) && rows.slice(1).some((cells) => cells.some(isFilled));

  const prefixes = isLabelled ? labels?.map((label) => label && `${label}: `) : undefined;
  const nodes: Node[] = [];
  for (const cells of rows.slice(isLabelled ? 1 : 0)) {
    let separator = '';
    cells.forEach((cell, column) => {
      if (!isFilled(cell)) return;
      nodes.push(separator + (prefixes?.[column] ?? ''));
      for (const child of cell.children) nodes.push(child);
      separator = isLabelled ? ', ' : ' | ';
    });
    if (separator) nodes.push('\n');
  }
  return nodes;
}
