import MarkdownIt, { type StateBlock } from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import { element, type Node } from '../tree.ts';
import { htmlLines, lineAt, pushInline } from './html-lines.ts';
import { SOFT_BREAK } from './sanitise.ts';
import { isImageUrl, isLinkUrl } from './urls.ts';

const MAX_NESTING = 20;

/** markdown-it discards whatever lies past its nesting limit. Just short of it, this takes each line as it is. */
function tooDeep(state: StateBlock, line: number): boolean {
  if (state.level < MAX_NESTING - 2) return false;
  pushInline(state, `${lineAt(state, line)}\n`);
  state.line = line + 1;
  return true;
}

const markdown = new MarkdownIt({ html: true, linkify: true, maxNesting: MAX_NESTING }).use(cjkFriendly);
markdown.disable('html_block');
markdown.block.ruler.before('table', 'too_deep', tooDeep);
markdown.block.ruler.before('code', 'html_lines', htmlLines, { alt: ['paragraph', 'reference', 'blockquote'] });
markdown.renderer.rules.softbreak = () => SOFT_BREAK;
// `main.py` and `deploy.sh` are files, not sites.
markdown.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
// Anything else stays text, which also keeps `[ERROR]: timeout` from vanishing as a link definition.
markdown.validateLink = (url) => isLinkUrl(url) || isImageUrl(url);
// Addresses stay as written: percent-encoding would triple the size of a Chinese one.
markdown.normalizeLink = markdown.normalizeLinkText = (url) => url;

export const markdownToHtml = (content: string) => markdown.render(content);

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
