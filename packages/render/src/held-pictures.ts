import { clean } from './parse/parse-body.ts';
import { isWebUrl } from './parse/urls.ts';
import { type Body, element, type Element, isElement, type Node, type Source } from './tree.ts';

/** A quick look that parses nothing. */
export const mayNamePictures = ({ content, contentType }: Source) =>
  contentType !== 'text' && /!\[|<img/i.test(clean(content));

/** A tracking pixel or a spacer, which nobody misses. */
const isSpeck = ({ attributes: { width = '', height = '' } }: Element) => parseInt(width) <= 2 || parseInt(height) <= 2;

/**
 * Has each picture fetched from where `addressOf` says, and puts a link in place of one that it gives no address.
 * `held` lists those that are not fetched from their own hosts.
 */
export function holdPictures(body: Body, addressOf: (url: string) => string | undefined) {
  const held = new Set<string>();

  function hold(node: Node, isInLink: boolean): Node[] {
    if (!isElement(node)) return [node];
    const { tag, attributes, children } = node;
    if (tag !== 'img')
      return [{ ...node, children: children.flatMap((child) => hold(child, isInLink || tag === 'a')) }];

    const { src = '', alt } = attributes;
    if (!isWebUrl(src)) return [node];
    if (!URL.canParse(src)) return alt ? [alt] : [];
    const { href, hostname } = new URL(src);
    const address = addressOf(href);
    if (address === href) return [{ ...node, attributes: { ...attributes, src: href } }];
    if (isSpeck(node)) return [];
    held.add(href);
    if (address) return [{ ...node, attributes: { ...attributes, src: address, 'data-original': href } }];
    const [label, look] = [[alt || hostname], { class: 'mp-broken' }];
    return [isInLink ? element('span', label, look) : element('a', label, { ...look, href })];
  }

  const nodes = body.nodes.flatMap((node) => hold(node, false));
  return { body: { nodes, opening: () => ({ nodes, isWhole: true }) } satisfies Body, held: [...held] };
}
