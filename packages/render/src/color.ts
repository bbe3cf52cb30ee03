import { type Colord, colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import names from 'colord/plugins/names';
import { largest } from './limit.ts';

extend([a11y, names]);

const MIN_CONTRAST = 4.5;

/** Alert templates written for WeCom's robots use these as colours. */
const wecomColors = new Map(Object.entries({ info: 'green', comment: 'gray', warning: 'orangered' }));

/** The first visible colour in a CSS value, as hex. */
export function firstColor(value: string): string | undefined {
  for (const word of value.match(/(?:rgba?|hsla?|url)\([^()]*\)|#?[\w-]+/gi) ?? []) {
    const color = colord(wecomColors.get(word) ?? word);
    if (color.isValid() && color.alpha() > 0) return color.toHex();
  }
  return undefined;
}

/** The opaque colour that shows when `color` is painted on `ground`. */
export function paint(color: string, ground: string): string {
  const [top, under] = [colord(color).toRgb(), colord(ground).toRgb()];
  const mix = (channel: 'r' | 'g' | 'b') => top[channel] * top.a + under[channel] * (1 - top.a);
  return colord({ r: mix('r'), g: mix('g'), b: mix('b') }).toHex();
}

/** The colour of the same hue, and nearest in lightness, that can be read on each of `grounds`. */
export function readable(color: string, grounds: [string, ...string[]]): string {
  const surfaces = grounds.map((ground) => colord(ground));
  const isReadable = (ink: Colord) => surfaces.every((surface) => ink.contrast(surface) >= MIN_CONTRAST);
  const wanted = colord(paint(color, grounds[0]));
  if (isReadable(wanted)) return wanted.toHex();

  const { h, s, l } = wanted.toHsl();
  const shade = (lightness: number) => colord(colord({ h, s, l: lightness }).toRgb());
  const darkens = isReadable(shade(0));
  const fromExtreme = (distance: number) => shade(darkens ? distance : 100 - distance);
  // Going at least as far as the mirrored lightness turns black text white, not the dimmest grey that passes.
  return fromExtreme(largest(Math.round(darkens ? 100 - l : l), (n) => isReadable(fromExtreme(n)))).toHex();
}
