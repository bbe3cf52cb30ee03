import { escapeAngles, escapeHtml } from '../escape-html.ts';
import { type Body, type Element, isElement, type Node, rowsOf, words } from '../tree.ts';
import { colorsOf, pageSurface, type Surface } from './ink.ts';
import { darkColors, lightColors, mailElementStyles, type BodyColors } from './theme.ts';

type Context = {
  surface: Surface;
  /** Present when the same HTML must also serve the dark scheme. */
  darkSurface?: Surface;
  inlinesTheme?: boolean;
  parent?: string;
};

type Optional = Record<string, string | undefined>;

const voidTags = words('br hr img');

const addedAttributes: Record<string, Optional> = {
  a: { target: '_blank', rel: 'noopener noreferrer nofollow' },
  img: { loading: 'lazy', referrerpolicy: 'no-referrer' },
  pre: { tabindex: '0' },
};

/** Up to this many columns wrap to fit; more keep their width and scroll. */
const MAX_WRAPPED_COLUMNS = 3;

const mailStyles = mailElementStyles(lightColors);
const mailStylesOnFill = mailElementStyles({ ...lightColors, subtle: 'transparent' });

function serialise(values: Optional, write: (name: string, value: string) => string): string {
  let text = '';
  for (const name in values) {
    const value = values[name];
    if (value !== undefined) text += write(name, value);
  }
  return text;
}

const css = (style: Optional) => serialise(style, (property, value) => `${property}:${value};`);

const attributesOf = (values: Optional) => serialise(values, (name, value) => ` ${name}="${escapeHtml(value)}"`);

function themeStyle(selector: string, { inlinesTheme, surface, parent }: Context): string {
  if (!inlinesTheme) return '';
  const styles = surface.fill ? mailStylesOnFill : mailStyles;
  const declarations = styles[`${parent} ${selector}`] ?? styles[selector];
  return declarations ? `${declarations};` : '';
}

function scrolling(table: Element, html: string, context: Context): string {
  const isWide = rowsOf(table).some((cells) => cells.length > MAX_WRAPPED_COLUMNS);
  const style = themeStyle('.mp-scroll', context) || undefined;
  const attributes = { class: isWide ? 'mp-scroll mp-wide' : 'mp-scroll', tabindex: '0', style };
  return `<div${attributesOf(attributes)}>${html}</div>`;
}

/** Columns, as from `df -h`, line up only if they scroll instead of wrapping. */
function writePlainText({ plainText, children }: Element, context: Context): string {
  const look = plainText === 'columns' ? { class: 'mp-text mp-columns', tabindex: '0' } : { class: 'mp-text' };
  const style = themeStyle('.mp-text', context) || undefined;
  return `<div${attributesOf({ ...look, style })}>${write(children, context)}</div>`;
}

function writeElement(node: Element, context: Context): string {
  if (node.plainText) return writePlainText(node, context);
  const { tag } = node;
  const { surface, ink, fill } = colorsOf(node, context.surface);
  const dark = context.darkSurface && colorsOf(node, context.darkSurface);
  const colors = ink && {
    color: ink,
    'background-color': fill,
    '--mp-dark-ink': dark?.ink,
    '--mp-dark-fill': dark?.fill,
  };
  const look = {
    class: ink && (fill ? 'mp-ink mp-fill' : 'mp-ink'),
    style: themeStyle(tag, context) + css(colors ? { ...node.style, ...colors } : node.style) || undefined,
  };
  const start = `<${tag}${attributesOf(node.attributes)}${attributesOf(addedAttributes[tag] ?? {})}${attributesOf(look)}>`;
  if (voidTags.has(tag)) return start;

  const inner = { surface, darkSurface: dark?.surface, inlinesTheme: context.inlinesTheme, parent: tag };
  const html = `${start}${write(node.children, inner)}</${tag}>`;
  return tag === 'table' ? scrolling(node, html, context) : html;
}

function write(nodes: Node[], context: Context): string {
  let html = '';
  for (const node of nodes) html += isElement(node) ? writeElement(node, context) : escapeAngles(node);
  return html;
}

const framed = (html: string) => `<div class="mp-body">${html}</div>`;

/** A safe fragment for a page that includes `bodyStyles`. The same HTML serves light and dark. */
export const toHtml = ({ nodes }: Body) =>
  framed(write(nodes, { surface: pageSurface(lightColors), darkSurface: pageSurface(darkColors) }));

export const toHtmlOn = ({ nodes }: Body, palette: BodyColors) =>
  framed(write(nodes, { surface: pageSurface(palette) }));

/** A safe fragment that needs no style sheet, for a light background. */
export function toEmailHtml({ nodes }: Body): string {
  const html = write(nodes, { surface: pageSurface(lightColors), inlinesTheme: true });
  return `<div style="color:${lightColors.text};line-height:1.6;overflow-wrap:anywhere">${html}</div>`;
}
