import type { Env } from 'markdown-it';
import { words } from '../tree.ts';
import { closedTags, type MarkupTest, markupTest } from './tags.ts';

/** What only the whole of a Markdown body can tell, however little of it is parsed. */
export type Survey = {
  /** Whether the sender plainly wrote Markdown or HTML. If not, doubtful signs are text. */
  isMarkedUp: boolean;
  isMarkup: MarkupTest;
  hasTildeFence: boolean;
};

export const surveyOf = ({ env }: { env: Env }) => env.survey as Survey;

const CODE = /```[^]*?```|`[^`\n]*`/g;

/** A lesser heading, a fence, a table's second line, a bold word or a link. Logs have none of these. */
const PLAINLY_MARKDOWN =
  /^(?:#{2,6} [^#\n]*$|```|\|? ?:?-+:? ?\|[ |:-]*$)|\*\*(?<!\S..)\p{L}[^*\n]*\*\*|\]\(https?:|<br ?\/?>/mu;

const breakTags = words('br hr');
const optionalEnds = words('body col colgroup dd dt head html li p rp rt tbody td tfoot th thead tr wbr');

const LOOK = /\b(?:align|class|color|href|src|style)\s*=/i;

/** Stricter than in HTML: `cmp <a> <b>`, `missing </div>` and `<Table name=users>` are text. */
function tagsOf(source: string) {
  const prose = source.includes('</') ? source.replace(CODE, '') : '';
  const closed = closedTags(prose);
  const paired = new Set([...closed].filter((name) => new RegExp(`<${name}[\\s>]`, 'i').test(prose)));
  const isHtml = markupTest(paired);
  const isMarkup: MarkupTest = (written, attributes) => {
    const name = written.toLowerCase();
    if (paired.has(name)) return true;
    const isAmongHtml = paired.size > 0 && (optionalEnds.has(name) || attributes.includes('='));
    return (isAmongHtml || breakTags.has(name) || LOOK.test(attributes)) && isHtml(written, attributes);
  };
  return { isMarkup, hasHtml: paired.size > 0 };
}

export function survey(source: string): Survey {
  const { isMarkup, hasHtml } = tagsOf(source);
  return {
    isMarkup,
    isMarkedUp: hasHtml || PLAINLY_MARKDOWN.test(source),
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
