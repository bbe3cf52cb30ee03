import { paint, readable } from '../color.ts';
import type { Element } from '../tree.ts';
import type { BodyColors } from './theme.ts';

/** The colours in force at one place in a body, in one scheme. */
export type Surface = {
  palette: BodyColors;
  /** The author's nearest background, made opaque. */
  fill?: string;
  /** The text colour asked for, before any correction. */
  wanted: string;
};

export const pageSurface = (palette: BodyColors): Surface => ({ palette, wanted: palette.text });

const themeColors: Record<string, keyof BodyColors> = { a: 'accent', blockquote: 'muted' };

/** The surface inside `element`, and the colours that it must declare for its text to be readable. */
export function colorsOf({ tag, style }: Element, outer: Surface): { surface: Surface; ink?: string; fill?: string } {
  const { palette } = outer;
  const { color, 'background-color': background } = style;
  const themeColor = themeColors[tag];
  if (!color && !background && !themeColor) return { surface: outer };

  const fill = background && paint(background, outer.fill ?? palette.background);
  const wanted = color ?? (themeColor ? palette[themeColor] : outer.wanted);
  const surface = { palette, wanted, fill: fill ?? outer.fill };
  if (surface.fill) return { surface, fill, ink: readable(wanted, [surface.fill]) };
  // Code and table headings inherit the colour onto the subtle background.
  return { surface, ink: color && readable(color, [palette.background, palette.subtle]) };
}
