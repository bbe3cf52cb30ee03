import { palettes, type Scheme } from '../palette.ts';
import { pictureStyles } from './picture.ts';
import { darkColors, elementStyles, lightColors, type BodyColors } from './theme.ts';

const themed = elementStyles({
  muted: 'var(--mp-muted)',
  subtle: 'var(--mp-subtle)',
  border: 'var(--mp-border)',
  accent: 'var(--mp-accent)',
});

const rules = {
  ...themed,
  '*': 'box-sizing:border-box;max-width:100%;min-width:0',
  '>div.mp-fill:not(:last-child)': 'margin-bottom:.85em',
  '>:first-child': 'margin-top:0',
  'div>:first-child': 'margin-top:0',
  ':last-child': 'margin-bottom:0',
  'li>ul': 'margin-bottom:0',
  'li>ol': 'margin-bottom:0',
  'p:empty': 'margin:0',
  summary: 'cursor:pointer;font-weight:600',
  '.mp-scroll>table': 'max-width:none;font-size:.925em',
  'table .mp-scroll>table': 'font-size:1em',
  // Squeezed to a phone's width, many columns would show one Chinese character a line.
  '.mp-wide>table': 'width:max-content;min-width:max-content',
  '.mp-scroll:not(.mp-wide) th': 'min-width:5.8em',
  '.mp-wide td': 'max-width:18em',
  '.mp-columns': 'white-space:pre;overflow-x:auto',
  // A transparent chart is drawn for white paper, unless its sender put another colour behind it.
  'img:not(.mp-fill *)': 'background-color:#fff',
  'img[tabindex]': 'cursor:zoom-in;outline-offset:-2px',
  // A background must reach behind floated text too.
  'div.mp-fill': 'display:flow-root',
  'p.mp-fill': 'display:flow-root',
  '.mp-fill *': '--mp-subtle:transparent',
  '.mp-fill .mp-broken': 'color:inherit',
  '.mp-broken':
    'display:inline-flex;align-items:center;gap:.6em;padding:.6em .9em;border:1px dashed var(--mp-border);' +
    'border-radius:8px;color:var(--mp-muted);font-size:.875em;vertical-align:middle',
  '.mp-broken svg': 'flex:none;width:1.4em;height:1.4em;fill:none;stroke:currentColor;stroke-width:1.6',
};

export const paletteStyles = ({ text, muted, subtle, border, accent }: BodyColors) =>
  `.mp-body{color:${text};--mp-muted:${muted};--mp-subtle:${subtle};--mp-border:${border};--mp-accent:${accent}}`;

export const layoutStyles = [
  '.mp-body{contain:paint;overflow:hidden;overflow:clip;overflow-wrap:anywhere;line-height:1.6}',
  ...Object.entries(rules).map(([selector, declarations]) => `.mp-body ${selector}{${declarations}}`),
].join('\n');

/** Styles for the fragment from `toHtml`. They follow the reader's colour scheme. */
export const bodyStyles = `${layoutStyles}
${pictureStyles}
.mp-viewer{width:100%;height:100%;max-width:none;max-height:none;padding:0;border:0;background:${palettes.dark.ground}}
.mp-viewer button{position:absolute;top:8px;right:8px;width:44px;height:44px;padding:12px;border:0;border-radius:10px;background:${palettes.dark.subtle};cursor:pointer}
.mp-viewer svg{display:block;stroke:${palettes.dark.text};stroke-width:2;stroke-linecap:round}
${paletteStyles(lightColors)}
@media (prefers-color-scheme:dark){${paletteStyles(darkColors)}
.mp-ink{color:var(--mp-dark-ink)!important}.mp-fill{background-color:var(--mp-dark-fill)!important}}`;

const variablesIn = (scheme: Scheme) =>
  Object.entries(palettes[scheme])
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');

/** Gives a page each colour of the palette, such as `--accent`, in the reader's scheme. */
export const paletteVariables = `:root{color-scheme:light dark;${variablesIn('light')}}
@media (prefers-color-scheme:dark){:root{${variablesIn('dark')}}}`;
