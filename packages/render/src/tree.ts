export type Source = {
  content: string;
  contentType: 'markdown' | 'html' | 'text';
  /** The title shown above the body. A first line that only repeats it is left out. */
  title?: string;
};

export type Properties = Record<string, string>;

export type Element = {
  tag: string;
  attributes: Properties;
  style: Properties;
  children: Node[];
  /** Whether a block lies anywhere inside. */
  hasBlocks?: boolean;
  /** Set on the one paragraph of a `text` body. */
  plainText?: 'lines' | 'columns';
};

/** Text is decoded and its white space is already collapsed, so every space and newline left in it counts. */
export type Node = string | Element;

/** A sanitised message body. Only this package looks inside. */
export type Body = {
  readonly nodes: Node[];
  /** The start of `nodes`, larger than `size` unless it is all of them. A long body is parsed only that far. */
  opening(size: number): { nodes: Node[]; isWhole: boolean };
};

export const words = (list: string) => new Set(list.trim().split(/\s+/));

export const blockTags = words(`
  blockquote caption dd details div dl dt h1 h2 h3 h4 h5 h6 hr li ol p pre summary table tbody td tfoot th thead tr ul`);

export const element = (tag: string, children: Node[] = [], attributes: Properties = {}): Element => ({
  tag,
  attributes,
  style: {},
  children,
  hasBlocks: false,
});

export const isElement = (node: Node) => typeof node !== 'string';

const headingTags = words('h1 h2 h3 h4 h5 h6');

export const isHeading = (tag: string) => headingTags.has(tag);

export const holdsBlock = (node: Node) => isElement(node) && (node.hasBlocks || blockTags.has(node.tag));

export function textOf(node: Node): string {
  if (!isElement(node)) return node;
  return node.tag === 'br' ? '\n' : node.children.map(textOf).join('');
}

/** Each UTF-16 unit of text and each empty element, such as an image, counts as one. */
export const sizeOf = (nodes: Node[]): number =>
  nodes.reduce((size, node) => size + (isElement(node) ? Math.max(1, sizeOf(node.children)) : node.length), 0);

/** The cells of a table, row by row. */
export const rowsOf = (table: Element): Element[][] =>
  table.children
    .filter(isElement)
    .flatMap((group) => (group.tag === 'caption' ? [] : group.children.filter(isElement)))
    .map((row) => row.children.filter(isElement));
