// Most senders never chose Markdown. Where a sign could be markup or data, the rules added here keep the sign.
import MarkdownIt, { type StateCore, type Token } from 'markdown-it';
import { element, type Node } from '../tree.ts';
import { extraCells, fenceWords, MAX_NESTING, spacing, taskBoxes, tooDeep, writtenNumbers } from './block-rules.ts';
import { markDataLines, removeMarks } from './data-lines.ts';
import { emphasis } from './emphasis.ts';
import { htmlLines } from './html-lines.ts';
import { escapes, newline, plainSigns } from './inline-rules.ts';
import { referencesIn, usedDefinition } from './references.ts';
import { sanitise, SOFT_BREAK, TreeBuilder } from './sanitise.ts';
import { survey } from './survey.ts';
import { isImageUrl, isLinkUrl } from './urls.ts';

const INLINE_SIGN = /[\n\\`*~[<&]|_(?<![a-z\d]_)|:\/\/|mailto:/i;

/** Most cells and items are plain words, and starting the inline parser costs more than all else about them. */
function plainWords({ tokens }: StateCore) {
  for (const token of tokens) if (token.type === 'inline' && !INLINE_SIGN.test(token.content)) token.type = 'text';
}

const markdown = new MarkdownIt({ html: true, linkify: true, maxNesting: MAX_NESTING });
markdown.disable(['html_block', 'autolink', 'strikethrough']);
markdown.block.ruler.before('table', 'too_deep', tooDeep);
markdown.block.ruler.before('code', 'html_lines', htmlLines, { alt: ['paragraph', 'blockquote'] });
markdown.block.ruler.at('reference', usedDefinition);
const afterBlocks = { extraCells, removeMarks, fenceWords, taskBoxes, writtenNumbers, spacing, plainWords };
for (const [name, rule] of Object.entries(afterBlocks)) markdown.core.ruler.before('inline', name, rule);
markdown.inline.ruler.at('newline', newline);
markdown.inline.ruler.at('escape', escapes);
markdown.inline.ruler.at('emphasis', emphasis);
markdown.inline.ruler.before('backticks', 'plain_signs', plainSigns);
markdown.inline.ruler2.enableOnly('fragments_join');
markdown.renderer.rules.softbreak = () => SOFT_BREAK;
// `main.py` and `deploy.sh` are files, not sites.
markdown.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
markdown.validateLink = (url) => isLinkUrl(url) || isImageUrl(url);
// Addresses stay as written: percent-encoding would triple the size of a Chinese one.
markdown.normalizeLink = markdown.normalizeLinkText = (url) => url;

const hasHtml = (tokens: Token[]): boolean =>
  tokens.some(
    ({ type, children }) => type === 'html_block' || type === 'html_inline' || (children && hasHtml(children)),
  );

const attributesOf = ({ attrs }: Token) =>
  attrs ? Object.fromEntries(attrs.map(([name, value]) => [name, String(value)])) : undefined;

/** Markdown without HTML is well nested already, so it need not be written as HTML and read back. */
function build(tokens: Token[], builder: TreeBuilder) {
  for (const token of tokens) {
    if (token.hidden) continue;
    if (token.nesting > 0) builder.onopentag(token.tag, attributesOf(token));
    else if (token.nesting < 0) builder.onclosetag();
    else if (token.type === 'text') builder.ontext(token.content);
    else if (token.type === 'inline') build(token.children ?? [], builder);
    else if (token.type === 'softbreak') builder.breakSoftly();
    else if (token.type === 'image') {
      const alt = markdown.renderer.renderInlineAsText(token.children ?? [], markdown.options, {});
      builder.onopentag('img', { ...attributesOf(token), alt });
      builder.onclosetag();
    } else {
      const tags = token.block && token.tag === 'code' ? ['pre', 'code'] : [token.tag];
      tags.forEach((tag) => builder.onopentag(tag));
      builder.ontext(token.content);
      tags.forEach(() => builder.onclosetag());
    }
  }
  return builder.root.children;
}

/** Gives a parser for the stretches of `source` that start at its first or second line. */
export function markdownParser(source: string) {
  const whole = { survey: survey(source), references: referencesIn(source, markdown) };
  return (from: number, to: number): Node[] => {
    const text = markDataLines(source.slice(0, to), whole.survey);
    // Short rows are padded with empty cells, of which 5,000 characters could otherwise ask for 100,000.
    const env = { ...whole, tableCellBudget: 200 + source.length / 8 };
    const tokens = markdown.parse(from > 0 ? text.slice(text.indexOf('\n') + 1) : text, env);
    return hasHtml(tokens)
      ? sanitise(markdown.renderer.render(tokens, markdown.options, env))
      : build(tokens, new TreeBuilder());
  };
}

/** A paragraph for a Markdown body of our own, which reads exactly as `text`. */
export function literalMarkdown(text: string): string {
  const signs = /https?:\/\/[^\s<]+|[\\`*~[<&]|(?<![a-z\d])_|^[-+>#=|]|(?<=^\d+)[.)](?= )/gim;
  const escaped = text.replace(signs, (sign) => (sign.length > 1 ? sign : `&#${sign.charCodeAt(0)};`));
  // Entities are read only in a body that has other markup.
  return escaped === text ? text : `<span>${escaped}</span>`;
}

export const decodeEntities = (text: string) =>
  text.replace(/&#?\w{1,31};/g, (entity) => markdown.utils.unescapeAll(entity));

/** Plain text with its addresses made into links. */
export function linkify(text: string): Node[] {
  const nodes: Node[] = [];
  let done = 0;
  for (const { index, lastIndex, raw } of markdown.linkify.match(text) ?? []) {
    if (!isLinkUrl(raw)) continue;
    nodes.push(text.slice(done, index), element('a', [raw], { href: raw }));
    done = lastIndex;
  }
  return [...nodes, text.slice(done)];
}
