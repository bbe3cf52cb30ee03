import { type Handler, Parser } from 'htmlparser2';
import { blockTags, type Element, element, type Node, type Properties } from '../tree.ts';
import { safeAttributes } from './attributes.ts';
import { settle, tagWithin } from './structure.ts';
import { safeStyle } from './style.ts';
import { droppedTags, keptTag } from './tags.ts';

/** Deeper elements give up their tags and keep their text. */
const MAX_DEPTH = 48;

/** A newline in Markdown. It breaks the line only between two pieces of text, never beside a block. */
export const SOFT_BREAK = '<br data-soft="">';

/** What holds inside one open tag of the input, whether or not the tag was kept. */
type Scope = { kept?: Element; isDropped: boolean; keepsSpace: boolean };

/** Builds a new tree from what is allowed. No piece of the input is ever passed on as markup. */
export class TreeBuilder implements Partial<Handler> {
  readonly root = element('div');
  private readonly ancestors = [this.root];
  private readonly outerScopes: Scope[] = [];
  private readonly styles = new Map<string, Properties>();
  private scope: Scope = { isDropped: false, keepsSpace: false };
  private position: 'lineStart' | 'afterSpace' | 'afterWord' | 'afterSoftBreak' = 'lineStart';

  onopentag(name: string, given?: Properties) {
    const style = given ? safeStyle(name, given, this.styles) : {};
    this.outerScopes.push(this.scope);
    this.scope = {
      isDropped: this.scope.isDropped || droppedTags.has(name) || style.display === 'none',
      keepsSpace: this.scope.keepsSpace || name === 'pre' || 'white-space' in style,
      kept: undefined,
    };
    const known = keptTag(name);
    if (!known || this.scope.isDropped) return;
    if (known === 'br') return given && 'data-soft' in given ? this.breakSoftly() : this.breakLine();

    const tag = tagWithin(known, this.ancestors);
    const attributes = given ? safeAttributes(tag, given) : {};
    if (tag === 'img' && !attributes.src) return this.ontext(attributes.alt ?? '');
    if (tag !== 'img' && this.ancestors.length > MAX_DEPTH) return blockTags.has(tag) ? this.breakSoftly() : undefined;
    this.open({
      tag: tag === 'a' && !attributes.href ? 'span' : tag,
      attributes,
      style,
      children: [],
      hasBlocks: false,
    });
  }

  onclosetag() {
    const { kept } = this.scope;
    this.scope = this.outerScopes.pop() ?? this.scope;
    if (!kept) return;
    this.ancestors.pop();
    settle(kept);
    if (blockTags.has(kept.tag)) this.position = 'lineStart';
  }

  ontext(given: string) {
    if (this.scope.isDropped) return;
    let text = given;
    if (!this.scope.keepsSpace) {
      text = text.replace(/[ \t\n\r\f]{2,}|[\t\n\r\f]/g, ' ');
      if (this.position !== 'afterWord' && text.startsWith(' ')) text = text.slice(1);
    }
    if (!text) return;
    if (this.position === 'afterSoftBreak') this.breakLine();
    this.append(text);
    this.position = text.endsWith(' ') ? 'afterSpace' : 'afterWord';
  }

  private open(kept: Element) {
    if (blockTags.has(kept.tag)) this.position = 'lineStart';
    if (this.position === 'afterSoftBreak') this.breakLine();
    if (kept.tag === 'img') this.position = 'afterWord';
    this.append(kept);
    this.ancestors.push(kept);
    this.scope.kept = kept;
  }

  breakSoftly() {
    if (this.position !== 'lineStart') this.position = 'afterSoftBreak';
  }

  private breakLine() {
    this.append(element('br'));
    this.position = 'lineStart';
  }

  private append(node: Node) {
    const { children } = this.ancestors.at(-1) ?? this.root;
    const last = children.at(-1);
    if (typeof node === 'string' && typeof last === 'string') children[children.length - 1] = last + node;
    else children.push(node);
  }
}

/** Signs that are text must already be escaped in `html`. */
export function sanitise(html: string): Node[] {
  const builder = new TreeBuilder();
  new Parser(builder).end(html);
  return builder.root.children;
}
