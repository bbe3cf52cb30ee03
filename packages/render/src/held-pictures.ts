import { isWebUrl } from './parse/urls.ts';
import { type Body, element, type Element, isElement, type Node } from './tree.ts';

/** A tracking pixel or a spacer, which nobody misses. */
const isSpeck = ({ attributes: { width = '', height = '' } }: Element) => parseInt(width) <= 2 || parseInt(height) <= 2;

/** Puts a link in place of each picture that may not be fetched, and tells whose hosts those are. */
export function holdPictures(body: Body, mayFetch: (url: URL) => boolean) {
  const hosts = new Set<string>();

  function hold(node: Node, isInLink: boolean): Node[] {
    if (!isElement(node)) return [node];
    const { tag, attributes, children } = node;
    if (tag !== 'img')
      return [{ ...node, children: children.flatMap((child) => hold(child, isInLink || tag === 'a')) }];

    const { src = '', alt } = attributes;
    if (!isWebUrl(src)) return [node];
    if (!URL.canParse(src)) return alt ? [alt] : [];
    const url = new URL(src);
    if (mayFetch(url)) return [{ ...node, attributes: { ...attributes, src: url.href } }];
    if (isSpeck(node)) return [];
    hosts.add(url.hostname);
    const [label, look] = [[alt || url.hostname], { class: 'mp-broken' }];
    return [isInLink ? element('span', label, look) : element('a', label, { ...look, href: src })];
  }

  const nodes = body.nodes.flatMap((node) => hold(node, false));
  return { body: { nodes, opening: () => ({ nodes, isWhole: true }) } satisfies Body, hosts: [...hosts] };
}
