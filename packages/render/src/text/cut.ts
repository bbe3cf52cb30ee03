// A message is cut as a tree and then written, so every fence, tag and marker is closed by the writer as usual.
import { ELLIPSIS, graphemePrefix } from '../limit.ts';
import { isElement, type Node, textOf } from '../tree.ts';

/** Half an address leads to the wrong place, so one of ordinary length is kept or left out whole. */
const MAX_WHOLE_ADDRESS = 200;

/** Each UTF-16 unit of text and each empty element, such as an image, counts as one. */
export const sizeOf = (nodes: Node[]): number =>
  nodes.reduce((size, node) => size + (isElement(node) ? Math.max(1, sizeOf(node.children)) : node.length), 0);

/** The start of `nodes`, up to `size`, with an ellipsis where the rest was. */
export function cut(nodes: Node[], size: number): Node[] {
  let room = size;

  function takeNode(node: Node): Node {
    if (!isElement(node)) {
      const kept = node.length <= room ? node : graphemePrefix(node, room).trimEnd() + ELLIPSIS;
      room -= node.length;
      return kept;
    }
    if (node.children.length === 0) return --room < 0 ? ELLIPSIS : node;

    const children = take(node.children);
    const { href } = node.attributes;
    if (room >= 0 || href === undefined || href !== textOf(node)) return { ...node, children };
    return href.length > MAX_WHOLE_ADDRESS ? children.map(textOf).join('') : ELLIPSIS;
  }

  function take(children: Node[]): Node[] {
    const kept: Node[] = [];
    for (const node of children) {
      kept.push(takeNode(node));
      if (room < 0) break;
    }
    return kept;
  }

  return size > 0 ? take(nodes) : [];
}
