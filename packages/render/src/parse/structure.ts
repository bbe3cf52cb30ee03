// A browser rearranges badly nested HTML, which could close the frame early or move text onto another background.
// These rules give the tree a shape that a browser reads back unchanged.
import { blockTags, type Element, element, holdsBlock, isElement, isHeading, type Node } from '../tree.ts';

const rowGroups = ['tbody', 'thead', 'tfoot'];

const parentsOf: Record<string, string[]> = {
  li: ['ul', 'ol'],
  dd: ['dl'],
  dt: ['dl'],
  rp: ['ruby'],
  rt: ['ruby'],
  caption: ['table'],
  tbody: ['table'],
  thead: ['table'],
  tfoot: ['table'],
  tr: ['table', ...rowGroups],
  td: ['tr', 'table', ...rowGroups],
  th: ['tr', 'table', ...rowGroups],
};

/** All that each part of a table may hold. The first is put around anything else. */
const childrenOf: Record<string, [string, ...string[]]> = {
  table: ['tbody', 'thead', 'tfoot', 'caption'],
  tbody: ['tr'],
  thead: ['tr'],
  tfoot: ['tr'],
  tr: ['td', 'th'],
};

/** `tag`, or a neutral one where it cannot stand inside `ancestors`. */
export function tagWithin(tag: string, ancestors: Element[]): string {
  if (tag === 'a' && ancestors.some((ancestor) => ancestor.tag === 'a')) return 'span';
  if (isHeading(tag) && ancestors.some((ancestor) => isHeading(ancestor.tag))) return 'div';
  return parentsOf[tag]?.includes(ancestors.at(-1)?.tag ?? '') === false ? 'div' : tag;
}

function makeRoomForBlocks(parent: Element) {
  const { tag, style } = parent;
  if (tag === 'p') parent.tag = 'div';
  // An inline element's background is not painted behind the blocks inside it.
  const isInline = style.display ? style.display === 'inline' : !blockTags.has(tag);
  if (isInline && style['background-color']) style.display = 'block';
}

/** Mends an element once all its children are known. */
export function settle(parent: Element) {
  parent.hasBlocks = parent.children.some(holdsBlock);
  if (parent.hasBlocks) makeRoomForBlocks(parent);
  const allowed = childrenOf[parent.tag];
  if (!allowed || parent.children.every((child) => isElement(child) && allowed.includes(child.tag))) return;

  const children: Node[] = [];
  const wrappers: Element[] = [];
  for (const child of parent.children) {
    const wrapper = wrappers.at(-1);
    if (isElement(child) && allowed.includes(child.tag)) children.push(child);
    else if (wrapper && wrapper === children.at(-1)) wrapper.children.push(child);
    else if (isElement(child) || child.trim()) {
      const added = element(allowed[0], [child]);
      wrappers.push(added);
      children.push(added);
    }
  }
  wrappers.forEach(settle);
  parent.children = children;
}
