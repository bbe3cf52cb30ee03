import { palettes, type Scheme } from '../palette.ts';

export type BodyColors = Record<'text' | 'muted' | 'background' | 'subtle' | 'border' | 'accent', string>;

const colorsIn = (scheme: Scheme): BodyColors => ({ ...palettes[scheme], background: palettes[scheme].surface });

export const lightColors = colorsIn('light');
export const darkColors = colorsIn('dark');

export const FONTS = `-apple-system,system-ui,'Segoe UI',Roboto,'PingFang SC','Microsoft YaHei','Noto Sans CJK SC',sans-serif`;
const MONOSPACE = 'font-family:ui-monospace,SFMono-Regular,Menlo,Consolas,monospace';

/** The look of each element, by selector. Pages get it as a style sheet, and mail gets it inlined. */
export function elementStyles({
  muted,
  subtle,
  border,
  accent,
}: Omit<BodyColors, 'text' | 'background'>): Record<string, string> {
  const block = 'margin:0 0 .85em';
  const heading = (size: number) => `margin:1.25em 0 .5em;font-size:${size}em;font-weight:600;line-height:1.3`;
  const cell = `padding:.45em .75em;border:1px solid ${border}`;
  const code = `padding:.15em .35em;border-radius:5px;font-size:.875em;${MONOSPACE}`;
  return {
    p: block,
    h1: heading(1.4),
    h2: heading(1.25),
    h3: heading(1.1),
    h4: heading(1),
    h5: heading(0.9),
    h6: heading(0.85),
    a: `color:${accent};text-decoration:underline;text-underline-offset:.18em`,
    strong: 'font-weight:600',
    ul: `${block};padding-left:1.5em`,
    ol: `${block};padding-left:2em`,
    li: 'margin:.2em 0',
    dl: block,
    dt: 'font-weight:600',
    dd: 'margin:0 0 .4em 1em',
    details: block,
    blockquote: `${block};padding:0 0 0 .9em;border-left:3px solid ${border};color:${muted}`,
    hr: `margin:1.25em 0;border:0;border-top:1px solid ${border}`,
    code: `${code};background-color:${subtle}`,
    kbd: `${code};border:1px solid ${border}`,
    mark: 'padding:0 .15em;border-radius:3px',
    pre: `${block};padding:.85em 1em;border-radius:8px;background-color:${subtle};overflow-x:auto;font-size:.85em;line-height:1.5;${MONOSPACE}`,
    'pre code': 'padding:0;background:none;font:inherit',
    '.mp-text': `margin:0;font-size:.9em;${MONOSPACE};white-space:pre-wrap`,
    img: 'max-width:100%;height:auto;border-radius:6px;vertical-align:middle',
    '.mp-scroll': `${block};overflow-x:auto`,
    table: 'border-collapse:collapse;overflow-wrap:break-word;font-variant-numeric:tabular-nums',
    caption: 'padding-bottom:.4em;text-align:left;font-weight:600',
    th: `${cell};background-color:${subtle};font-weight:600;text-align:left`,
    td: cell,
  };
}

/** Many mail clients cannot scroll a block, and a squeezed column would show one Chinese character a line. */
export function mailElementStyles(colors: BodyColors): Record<string, string> {
  const { pre, td, ...others } = elementStyles(colors);
  return { ...others, pre: `${pre};white-space:pre-wrap`, td: `${td};min-width:4em` };
}
