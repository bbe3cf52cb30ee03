import { type Flavor, flavors } from '../flavors/index.ts';
import { fits, largest, type Limit } from '../limit.ts';
import { linkify } from '../parse/markdown.ts';
import { isWebUrl } from '../parse/urls.ts';
import { type Body, element, type Node } from '../tree.ts';
import { writeText } from './blocks.ts';
import { cut, sizeOf } from './cut.ts';
import type { Writer } from './runs.ts';

type Message = { title?: string; body: Body; url?: string | null; params?: Record<string, string> };

type ComposeOptions = {
  flavor: Flavor;
  limit: Limit;
  /** The page with the whole message, linked when this one is cut. */
  fullUrl: string;
  labels: { full: string; open: string };
  /** False writes no address at all. */
  links?: boolean;
};

const TITLE_LEVEL = 3;

const paragraphs = (...texts: string[]) => texts.filter(Boolean).join('\n\n');

function contentOf({ title, body, params = {} }: Message, { syntax }: Writer): Node[] {
  const heading = element(`h${Math.min(syntax.headings ?? TITLE_LEVEL, TITLE_LEVEL)}`, [title ?? '']);
  const lines = Object.entries(params).map(([name, value]) => `${name}: ${value}`);
  return [heading, ...body.nodes, element('p', linkify(lines.join('\n')))];
}

function writeLink(label: string, href: string | null | undefined, writer: Writer): string {
  if (!href || writer.links === 'none') return '';
  return writeText(
    [writer.syntax.link && isWebUrl(href) ? element('a', [label], { href }) : `${label}: ${href}`],
    writer,
  );
}

/** Writes a whole message in one provider's markup. The result is always within the limit. */
export function compose(message: Message, { flavor, limit, fullUrl, labels, links = true }: ComposeOptions): string {
  const writer: Writer = { syntax: flavors[flavor], links: links ? 'all' : 'none' };
  const content = contentOf(message, writer);
  const write = (size: number, ending: string) => paragraphs(writeText(cut(content, size), writer), ending);
  const open = writeLink(labels.open, message.url, writer);

  // Growing from the limit's own size keeps the work in proportion to the result, not to the body.
  const wholeSize = sizeOf(content);
  let size = Math.max(limit.max, 1);
  while (size < wholeSize && fits(write(size, ''), limit)) size *= 2;
  if (2 * size >= wholeSize) {
    const whole = write(Infinity, open);
    if (fits(whole, limit)) return whole;
  }

  const full = writeLink(labels.full, fullUrl, writer);
  const both = paragraphs(open, full);
  // The full page has the jump link too, so that one gives way first when links would crowd out the text.
  const endings = fits(both, { ...limit, max: limit.max / 2 })
    ? [both]
    : [full, links ? writeText([fullUrl], writer) : ''];
  const ending = endings.find((text) => fits(text, limit)) ?? '';
  return write(
    largest(Math.min(size, wholeSize), (n) => fits(write(n, ending), limit)),
    ending,
  );
}

/** Makes text safe for a field that the provider reads in this flavor. */
export function escapeText(text: string, flavor: Flavor): string {
  const { escape, defuse } = flavors[flavor];
  const escaped = escape?.(text, true) ?? text;
  return defuse?.(escaped) ?? escaped;
}

export const toText = ({ nodes }: Body) => writeText(nodes, { syntax: flavors.text, links: 'all' });
