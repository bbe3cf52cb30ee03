// A message is cut as a tree and then written, so every fence, tag and marker is closed by the writer as usual.
import { ELLIPSIS, graphemePrefix } from '../limit.ts';
import { isElement, type Node, textOf } from '../tree.ts';

/** Half an address leads to the wrong place, so one of ordinary length is kept or left out whole. */
const MAX_WHOLE_ADDRESS = 200;

/** Each UTF-16 unit of text and each element counts as one. */
export const sizeOf = (nodes: Node[]): number =>
  nodes.reduce((size, node) => size + (isElement(node) ? 1 + sizeOf(node.children) : node.length), 0);

/** The start of `nodes`, up to `size`. Text that is cut short ends with an ellipsis. */
export function cut(nodes: Node[], size: number): Node[] {
  let room = size;

  function takeText(text: string): string {
    const kept = text.length <= room ? text : graphemePrefix(text, room).trimEnd() + ELLIPSIS;
    room -= text.length;
    return kept;
  }

  function takeNode(node: Node): Node {
    if (!isElement(node)) return takeText(node);
    const children = take(node.children);
    const { href } = node.attributes;
    const isBrokenAddress = room < 0 && href !== undefined && href === textOf(node);
    room -= 1;
    if (!isBrokenAddress) return { ...node, children };
    return href.length > MAX_WHOLE_ADDRESS ? children.map(textOf).join('') : ELLIPSIS;
  }

  function take(children: Node[]): Node[] {
    const kept: Node[] = [];
    for (const node of children) {
      if (room <= 0) break;
      kept.push(takeNode(node));
    }
    return kept;
  }

  return take(nodes);
}
