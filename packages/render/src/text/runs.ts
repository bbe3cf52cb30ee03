import { isOwnLabel, isWebUrl } from '../parse/urls.ts';
import { blockTags, element, type Element, isElement, type Node, textOf } from '../tree.ts';
import type { Syntax } from './syntax.ts';

type Format = {
  href?: string;
  src?: string;
  bold?: boolean;
  italic?: boolean;
  strike?: boolean;
  code?: boolean;
};

/** A stretch of text in one format. Chat markup nests badly, so inline elements are flattened into these. */
export type Run = { text: string; format: Format; startsLine: boolean };

export type Writer = {
  syntax: Syntax;
  /** `labels` leaves out where links and images lead; `none` also removes addresses from the text itself. */
  links: 'all' | 'labels' | 'none';
};

const marks: Record<string, 'bold' | 'italic' | 'strike' | 'code'> = {
  strong: 'bold',
  em: 'italic',
  s: 'strike',
  code: 'code',
  kbd: 'code',
};

const markOf = ({ tag, style }: Element) =>
  marks[tag] ?? (/^(?:bold|[6-9]00)/.test(style['font-weight'] ?? '') ? 'bold' : undefined);

const formatKeys = ['href', 'src', 'bold', 'italic', 'strike', 'code'] as const;

const isSame = (a: Format, b: Format) => a === b || formatKeys.every((key) => a[key] === b[key]);

export const PLAIN: Format = {};

const withoutUrls = (text: string) => text.replace(/(?:https?:\/\/|\bwww\.)[!-~]*/gi, '[…]');

/** Flattens `nodes`, keeping only the formats that the writer's syntax has. */
export function runsOf(nodes: Node[], { syntax, links }: Writer, startsLine: boolean): Run[] {
  const runs: Run[] = [];
  let added = 0;

  function add(given: string, format: Format) {
    const text = format.href ? given.replaceAll('\n', ' ') : given;
    const last = runs.at(-1);
    if (text.trim() || format.src) added += 1;
    if (last && !format.src && isSame(last.format, format)) last.text += text;
    else if (text || format.src)
      runs.push({ text, format, startsLine: format === PLAIN && (last?.text.endsWith('\n') ?? startsLine) });
  }

  function addLink(label: Node[], href: string, format: Format) {
    if (links !== 'all' || format.href) return visit(label, format);
    const start = added;
    const inner = syntax.link && isWebUrl(href) ? { ...format, href } : format;
    visit(label, inner);
    if (added === start) add(href, inner);
    else if (!inner.href && !isOwnLabel(href, label.map(textOf).join('').trim())) add(` (${href})`, format);
  }

  function addImage({ attributes: { src = '', alt = '', 'data-original': original } }: Element, format: Format) {
    if (!isWebUrl(src)) return add(alt, format);
    if (!syntax.image || links !== 'all') return addLink([alt], src, format);
    add(alt, { ...format, src });
    // The copy may never come, and a chat has no other way back to the picture.
    if (original && !format.href) visit([' ', element('a', [new URL(original).hostname], { href: original })], format);
  }

  function visit(children: Node[], format: Format) {
    for (const node of children) {
      if (!isElement(node)) add(node, format);
      else if (node.tag === 'br') add('\n', format);
      else if (node.tag === 'img') addImage(node, format);
      else if (node.tag === 'sup') visit(['^', ...node.children], format);
      else if (node.attributes.href) addLink(node.children, node.attributes.href, format);
      else if (blockTags.has(node.tag)) visit([' ', ...node.children, ' '], format);
      else {
        // A change of format inside a link would split it, and each part would repeat the address.
        const mark = format.href ? undefined : markOf(node);
        // Where the text shows its own marker, the provider's would run into it.
        const isMarked = mark && mark !== 'code' && /[*_]/.test(runs.at(-1)?.text.at(-1) ?? '');
        visit(node.children, mark && syntax[mark] && !isMarked ? { ...format, [mark]: true } : format);
      }
    }
  }

  visit(nodes, PLAIN);
  return links === 'none' ? runs.map((run) => ({ ...run, text: withoutUrls(run.text) })) : runs;
}
