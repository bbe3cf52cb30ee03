// A message is cut as a tree and then written, so every fence, tag and marker is closed by the writer as usual.
import { ELLIPSIS, graphemePrefix } from '../limit.ts';
import { isElement, type Node, textOf } from '../tree.ts';

/** Half an address leads to the wrong place, so one of ordinary length is kept or left out whole. */
const MAX_WHOLE_ADDRESS = 200;

/** The start of `nodes`, up to `size`, with an ellipsis where the rest was. If all fits, it is `nodes` itself. */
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
    if (room >= 0) return node;
    const { href } = node.attributes;
    if (href === undefined || href !== textOf(node)) return { ...node, children };
    return href.length > MAX_WHOLE_ADDRESS ? children.map(textOf).join('') : ELLIPSIS;
  }

  function take(children: Node[]): Node[] {
    let count = 0;
    for (const node of children) {
      const kept = takeNode(node);
      if (room < 0) return [...children.slice(0, count), kept];
      count++;
    }
    return children;
  }

  return size > 0 ? take(nodes) : [];
}
