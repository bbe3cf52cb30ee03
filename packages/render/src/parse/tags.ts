import { escapeAngles } from '../escape-html.ts';
import { blockTags, words } from '../tree.ts';

const inlineTags = words('a abbr br code em img kbd mark q rp rt ruby s small span strong sub sup u');

const synonyms = new Map(
  Object.entries({
    strong: 'b',
    em: 'i cite dfn var',
    s: 'del strike',
    u: 'ins',
    code: 'samp tt',
    span: 'bdi bdo big button font label nobr time',
    div: 'address article aside center fieldset figcaption figure footer form header hgroup legend main nav section',
  }).flatMap(([tag, names]) => names.split(' ').map((name) => [name, tag] as const)),
);

/** Removed with all that they hold. */
export const droppedTags = words('iframe noembed noframes script select style svg template textarea title');

/** Removed, while what they hold stays. */
const unwrappedTags = words(`
  area audio base body canvas col colgroup embed head html input link marquee math meta noscript o:p object optgroup
  option param picture source track video wbr`);

/** Without attributes or an end tag, these are likelier a placeholder, as in `usage: cp <source> <label>`. */
const everydayWords = words('address article big button code form header label main section summary table time var');

const skeletonTags = words('body col colgroup head html wbr');

/** The tag that stands for `name` in the sanitised tree, if any does. */
export const keptTag = (name: string) => (blockTags.has(name) || inlineTags.has(name) ? name : synonyms.get(name));

export const startsBlock = (name: string) =>
  blockTags.has(keptTag(name) ?? '') || droppedTags.has(name) || unwrappedTags.has(name);

const TAG = /<(\/?)([a-z][a-z\d:-]*)((?:[\s/][^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*)*)?)>/;

export type MarkupTest = (name: string, attributes: string) => boolean;

export const isKnown = (name: string) =>
  keptTag(name) !== undefined || droppedTags.has(name) || unwrappedTags.has(name);

/** The elements that have an end tag somewhere in `source`. */
export function closedTags(source: string): Set<string> {
  const written = new Set(source.match(/<\/[a-z][a-z\d:]*(?=\s*>)/gi));
  return new Set([...written].map((tag) => tag.slice(2).toLowerCase()).filter(isKnown));
}

/** Tells tags from text that only looks like one: `<module>`, `List<Object>`, `a<b and c>d`. */
export function markupTest(closed: Set<string>): MarkupTest {
  return (written, attributes) => {
    const name = written.toLowerCase();
    if (closed.has(name)) return true;
    if (!isKnown(name)) return false;
    // Left open, it would take the rest of the message with it.
    if (droppedTags.has(name)) return false;
    if (attributes.includes('=')) return true;
    if (/[^\s/]/.test(attributes)) return false;
    if (/^(?:BR|HR|LI)$/.test(written)) return true;
    return written === name && (keptTag(name) ? !everydayWords.has(name) : skeletonTags.has(name));
  };
}

const SIGN = new RegExp(`${TAG.source}|<!doctype[^<>]*>|<!--|<|&(?=\\w+=)`, 'gi');

/** Escapes each `<` that starts no markup, and the `&` of `&region=`, so that the HTML parser keeps them as text. */
export function escapeStraySigns(html: string, isMarkup: MarkupTest): string {
  const lastCommentEnd = html.lastIndexOf('-->');
  return html.replace(SIGN, (match, _slash, name: string | undefined, attributes: string, offset: number) => {
    if (name) return isMarkup(name, attributes) ? match : match.replaceAll('<', '&lt;');
    if (match === '<!--') return offset < lastCommentEnd ? match : '&lt;!--';
    return match.length === 1 ? escapeAngles(match) : '';
  });
}
