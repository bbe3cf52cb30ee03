import type { Env } from 'markdown-it';
import { words } from '../tree.ts';
import { closedTags, droppedTags, isKnown, keptTag, type MarkupTest, markupTest } from './tags.ts';

/** What only the whole of a Markdown body can tell, however little of it is parsed. */
export type Survey = {
  /** Whether the sender plainly wrote Markdown or HTML. If not, doubtful signs are text. */
  isMarkedUp: boolean;
  isMarkup: MarkupTest;
  /** Whether a `-` or `*` that starts a line is a bullet. */
  hasList: boolean;
  /** Whether a `>` that starts a line may be a quote. */
  hasQuote: boolean;
  hasTildeFence: boolean;
};

export const surveyOf = ({ env }: { env: Env }) => env.survey as Survey;

const CODE = /```[^]*?```|`[^`\n]*`/g;

/** A lesser heading, a fence, a table's second line, a bold word or a link. Logs have none of these. */
const PLAINLY_MARKDOWN =
  /^(?:#{2,6} [^#\n]*$|```|\|? ?:?-+:? ?\|[ |:-]*$)|\*\*(?<!\S..)(?:[\d.]+ ?)?[\p{L}%][^*\n]*\*\*|\]\(https?:|<br ?\/?>/mu;

const breakTags = words('br hr');
const optionalEnds = words('body col colgroup dd dt head html li p rp rt tbody td tfoot th thead tr wbr');

/** An attribute that does something here, as those of `<input class="name">` and `<img src=x>` in a log do not. */
const EFFECT = /\b(?:(?:align|color|style)\s*=|(?:href|src)\s*=\s*["']?(?:https?|data|mailto|tel):)/i;

/** XML's own `<Code>` or `<title>` is not HTML's. */
function withoutXml(text: string) {
  const end = [...text.matchAll(/<\/([a-z][\w:-]*)>/gi)].findLast(([, name = '']) => !isKnown(name.toLowerCase()));
  const start = end ? text.indexOf(`<${end[1]}`) : -1;
  return end && start >= 0 && start < end.index ? text.slice(0, start) + text.slice(end.index) : text;
}

/** Alone in a text, as in `the title is now <title>Hacked</title>`, such an element is what the text is about. */
function isQuoted(name: string, text: string) {
  if (name !== 'script' && name !== 'style') return droppedTags.has(name);
  // These two also come with Markdown, so they count only as a value, as in `?q=<script>` or `blocked: <script>`.
  return new RegExp(`(?:[="']|[:：] ?)<${name}`, 'i').test(text);
}

/** Stricter than in HTML: `cmp <a> <b>`, `missing </div>` and `<Table name=users>` are text. */
function tagsOf(source: string, isMarkdown: boolean) {
  const prose = source.includes('</') ? withoutXml(source.replace(CODE, '')) : '';
  const closed = closedTags(prose);
  const paired = new Set([...closed].filter((name) => new RegExp(`<${name}[\\s>]`, 'i').test(prose)));
  if ([...paired].every((name) => isQuoted(name, prose))) paired.clear();
  // A page that follows other words is being quoted, and its title may be all that it says.
  if (!/^\s*</.test(source)) paired.delete('title');
  const isHtml = markupTest(paired);
  const isMarkup: MarkupTest = (written, attributes) => {
    const name = written.toLowerCase();
    if (paired.has(name)) return true;
    const isAmongHtml = paired.size > 0 && (optionalEnds.has(name) || attributes.includes('='));
    const showsSomething = breakTags.has(name) || (keptTag(name) !== undefined && EFFECT.test(attributes));
    return (isAmongHtml || showsSomething || (isMarkdown && name === 'img')) && isHtml(written, attributes);
  };
  return { isMarkup, hasHtml: paired.size > 0 };
}

const TWO_ITEMS = /^[ \t>]*(?:[-*+]|\d+\.)\s[^]*?^[ \t>]*(?:[-*+]|\d+\.)\s|^[-*] \[[x ]\] /im;
/** A comment in code, a map or a list in YAML, or what a plan removes. */
const OWN_BULLETS = /\/\*\*?\n +\* |^ *(?:- [\w-]+: .*\n +[\w-]+:|[a-z]\w*:\n +- |- .*\{$)/m;

/** A sentence that is set apart, or stands under a heading. A program's `>` is followed by neither that nor Chinese. */
const WRITTEN_QUOTE = /^(?:(?<!.\n)> [A-Z][a-z ]|# .*\n+> |> ?[^\n -~]|> \d\. )/m;

export function survey(source: string): Survey {
  const isMarkdown = PLAINLY_MARKDOWN.test(source);
  const { isMarkup, hasHtml } = tagsOf(source, isMarkdown);
  const isMarkedUp = isMarkdown || hasHtml;
  return {
    isMarkup,
    isMarkedUp,
    hasList: isMarkedUp || (TWO_ITEMS.test(source) && !OWN_BULLETS.test(source)),
    hasQuote: isMarkedUp || WRITTEN_QUOTE.test(source),
    hasTildeFence: source.includes('~~~') && (source.match(/^[ >]*~~~\w*$/gm)?.length ?? 1) % 2 === 0,
  };
}

const OPENING = /<(?:!--|!doctype|\/?([a-z][a-z\d:]*)(?=[\s/>]|$)([^<>]*))/iy;

/** The name of the tag that starts at `position`: empty for a comment or doctype, and undefined for text. */
export function tagAt(text: string, position: number, { isMarkup, isMarkedUp }: Survey): string | undefined {
  OPENING.lastIndex = position;
  const [opening, name, attributes = ''] = OPENING.exec(text) ?? [];
  if (!name) return opening && isMarkedUp ? '' : undefined;
  return isMarkup(name, attributes) ? name.toLowerCase() : undefined;
}
