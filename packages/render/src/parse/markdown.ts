import MarkdownIt, { type StateCore } from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import { element, type Node } from '../tree.ts';
import { htmlLines } from './html-lines.ts';
import { extraCells, literals, MAX_NESTING, tooDeep } from './lossless-rules.ts';
import { plainBrackets } from './plain-brackets.ts';
import { SOFT_BREAK } from './sanitise.ts';
import { isImageUrl, isLinkUrl } from './urls.ts';

/** A task list's boxes become characters, which every channel can show. */
function taskBoxes({ tokens }: StateCore) {
  tokens.forEach((token, index) => {
    const item = tokens[index - 2];
    if (token.type !== 'inline' || item?.type !== 'list_item_open' || !/^\[[x ]\] /i.test(token.content)) return;
    // The box stands in for a bullet, but not for a number.
    if (!item.info) item.attrSet('style', 'list-style:none');
    token.content = token.content.replace(/^\[x\] /i, '☑ ').replace(/^\[ \] /, '☐ ');
  });
}

const markdown = new MarkdownIt({ html: true, linkify: true, maxNesting: MAX_NESTING }).use(cjkFriendly);
markdown.disable('html_block');
markdown.block.ruler.before('table', 'too_deep', tooDeep);
markdown.block.ruler.before('code', 'html_lines', htmlLines, { alt: ['paragraph', 'reference', 'blockquote'] });
markdown.core.ruler.after('block', 'extra_cells', extraCells);
markdown.core.ruler.after('block', 'task_boxes', taskBoxes);
markdown.inline.ruler.before('escape', 'literals', literals);
markdown.inline.ruler.before('link', 'plain_brackets', plainBrackets);
markdown.renderer.rules.softbreak = () => SOFT_BREAK;
// `main.py` and `deploy.sh` are files, not sites.
markdown.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
// Anything else stays text, which also keeps `[ERROR]: timeout` from vanishing as a link definition.
markdown.validateLink = (url) => isLinkUrl(url) || isImageUrl(url);
// Addresses stay as written: percent-encoding would triple the size of a Chinese one.
markdown.normalizeLink = markdown.normalizeLinkText = (url) => url;

export function markdownToHtml(content: string): string {
  // Short rows are padded with empty cells, of which 5,000 characters could otherwise ask for 100,000.
  return markdown.render(content, { tableCellBudget: 200 + content.length / 8 });
}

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
