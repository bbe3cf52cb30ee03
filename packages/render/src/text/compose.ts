import { type Flavor, flavors } from '../flavors/index.ts';
import { fits, type Limit, measure } from '../limit.ts';
import { linkify } from '../parse/markdown.ts';
import { isWebUrl } from '../parse/urls.ts';
import { type Body, element, sizeOf } from '../tree.ts';
import { writeText } from './blocks.ts';
import { cut } from './cut.ts';
import { type Draft, fill } from './fill.ts';
import type { Writer } from './runs.ts';
import type { Syntax } from './syntax.ts';

type Message = {
  title?: string;
  body: Body;
  url?: string | null;
  params?: Record<string, string>;
  /** A link to what the message asks of its reader. */
  action?: { label: string; url: string };
  files?: { label: string; href: string | null }[];
};

type ComposeOptions = {
  flavor: Flavor;
  limit: Limit;
  /** The page with the whole message, linked when this one is cut. */
  fullUrl: string;
  labels: { full: string; open: string };
  /** False writes no address at all. */
  links?: boolean;
};

/** What the links at the end leave for a whole message, and for one that is cut. */
type Rooms = { whole: Limit; cut: Limit };

const TITLE_LEVEL = 3;

const paragraphs = (...texts: string[]) => texts.filter(Boolean).join('\n\n');

function writeLink(label: string, href: string | null | undefined, writer: Writer): string {
  if (!href || writer.links === 'none') return '';
  return writeText(
    [writer.syntax.link && isWebUrl(href) ? element('a', [label], { href }) : `${label}: ${href}`],
    writer,
  );
}

function writeWithin(rooms: Rooms, { title, body, params = {}, files = [] }: Message, writer: Writer): Draft {
  const heading = element(`h${Math.min(writer.syntax.headings ?? TITLE_LEVEL, TITLE_LEVEL)}`, [title ?? '']);
  const lines = Object.entries(params).map(([name, value]) => `${name}: ${value}`);
  const facts = element('p', linkify(lines.join('\n')));
  const attached = files.map(({ label, href }) => element('p', [href ? element('a', [label], { href }) : label]));
  const contentUpTo = (size: number) => [heading, ...body.opening(size).nodes, facts, ...attached];

  const { text, isWhole, size } = fill(rooms.cut, (most) => {
    const content = contentUpTo(most);
    const kept = cut(content, most);
    return { text: writeText(kept, writer), isWhole: kept === content };
  });
  if (isWhole) return { text, isWhole: fits(text, rooms.whole) };

  // A short rest may fit where the link to the full page would go.
  const spare = rooms.whole.max - measure(text, rooms.whole.unit);
  if (!body.opening(size).isWhole || sizeOf(contentUpTo(size)) > size + 2 * spare) return { text, isWhole };
  const whole = writeText(contentUpTo(size), writer);
  return fits(whole, rooms.whole) ? { text: whole, isWhole: true } : { text, isWhole };
}

/** Twenty robots of one kind differ only in their links, so they share the text before those. */
const draftsByBody = new WeakMap<Body, Map<string, Draft>>();

function shared(body: Body, key: string, write: () => Draft): Draft {
  const drafts = draftsByBody.get(body) ?? new Map<string, Draft>();
  const draft = drafts.get(key) ?? write();
  draftsByBody.set(body, drafts.set(key, draft));
  return draft;
}

/** Writes a whole message in one provider's markup. The result is always within the limit. */
export function compose(message: Message, { flavor, limit, fullUrl, labels, links = true }: ComposeOptions): string {
  const writer: Writer = { syntax: flavors[flavor], links: links ? 'all' : 'none' };
  const { action, url } = message;
  const open = paragraphs(
    action ? writeLink(action.label, action.url, writer) : '',
    writeLink(labels.open, url, writer),
  );
  const full = writeLink(labels.full, fullUrl, writer);
  const both = paragraphs(open, full);
  // The full page has those links too, so they give way first when links would crowd out the text.
  const endings = fits(both, { ...limit, max: limit.max / 2 })
    ? [both]
    : [full, links ? writeText([fullUrl], writer) : ''];
  const ending = endings.find((text) => fits(text, limit)) ?? '';

  const roomBefore = (end: string) => ({ ...limit, max: limit.max - measure(end && `\n\n${end}`, limit.unit) });
  const rooms = { whole: roomBefore(open), cut: roomBefore(ending) };
  const key = JSON.stringify([flavor, links, rooms, message.title, message.params, message.files]);
  const { text, isWhole } = shared(message.body, key, () => writeWithin(rooms, message, writer));
  return paragraphs(text, isWhole ? open : ending);
}

/** Makes text safe for a field that the provider reads in this flavor. */
export function escapeText(text: string, flavor: Flavor): string {
  const { escape, defuse }: Syntax = flavors[flavor];
  const escaped = escape?.(text, { isAlone: true, startsLine: true }) ?? text;
  return defuse?.(escaped) ?? escaped;
}

export const toText = ({ nodes }: Body) => writeText(nodes, { syntax: flavors.text, links: 'all' });
