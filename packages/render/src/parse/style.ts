import parseDeclarations from 'inline-style-parser';
import { firstColor } from '../color.ts';
import { type Properties, words } from '../tree.ts';

/** Nothing here can lift content out of the flow, fade it, or make it scroll. */
const keptProperties = words(`
  align-items align-self box-shadow clear column-gap display flex flex-basis flex-direction flex-grow flex-shrink
  flex-wrap float font font-family font-size font-style font-variant font-weight gap grid-template-columns height
  justify-content letter-spacing line-height list-style list-style-type max-width min-height object-fit row-gap
  text-align text-decoration text-indent text-transform vertical-align white-space width word-break word-spacing`);

const BOX_PROPERTY = /^(?:margin|padding|border)(?!-image)[a-z-]*$/;

/** The few functions that load nothing, and quoted font names. */
const HARMLESS_PART = /\b(?:rgba?|hsla?|repeat)\([\w\s.,%/]*\)|"[^"'\\\n();]*"|'[^"'\\\n();]*'/gi;
const PLAIN_VALUE = /^[\w\s#%.,/\u0080-\uffff-]*$/;

/** A negative length pulls text over its neighbours. A viewport length grows with a frame that grows to fit it. */
const UNRULY_LENGTH = /-[\d.]|\d(?:[dls]?v|cq)(?:[whib]|min|max)/i;

const DISPLAY = /^(?:none|inline|table-cell|table-row|(?:inline-)?(?:block|flex|grid|table))$/;

const MAX_VALUE_LENGTH = 200;

const fontSizes = ['0.7em', '0.85em', '1em', '1.15em', '1.5em', '2em', '3em'];

function declarationsOf(css: string): [string, string][] {
  try {
    return parseDeclarations(css)
      .filter((item) => item.type === 'declaration')
      .map(({ property, value }) => [property.toLowerCase(), value.replace(/!important$/i, '').trim()]);
  } catch {
    // The text matters more than a style with a typing mistake in it.
    return [];
  }
}

function keep(style: Properties, property: string, value: string | undefined) {
  if (!value || value.length > MAX_VALUE_LENGTH) return;
  if (/^(?:color|background(?:-color|-image)?)$/.test(property)) {
    // Contrast can be promised only on a flat colour, so a gradient becomes its first.
    const color = firstColor(value);
    if (color) style[property === 'color' ? 'color' : 'background-color'] = color;
    return;
  }
  if (!keptProperties.has(property) && !BOX_PROPERTY.test(property)) return;
  if (!PLAIN_VALUE.test(value.replace(HARMLESS_PART, ' ')) || UNRULY_LENGTH.test(value)) return;
  if (property === 'display' && !DISPLAY.test(value)) return;
  // Lines always wrap and boxes always grow, or text would be cut off or spill over what follows.
  if (property === 'height') style['min-height'] = value;
  else if (property !== 'white-space') style[property] = value;
  else if (value.startsWith('pre')) style[property] = 'pre-wrap';
}

function readStyle(css: string, known: Map<string, Properties>): Properties {
  let style = known.get(css);
  if (!style) {
    known.set(css, (style = {}));
    for (const [property, value] of declarationsOf(css)) keep(style, property, value);
  }
  return style;
}

/**
 * The harmless part of an element's inline style, with old attributes such as `bgcolor` folded in.
 * A body repeats a few styles on every row, so those already read are kept in `known`.
 */
export function safeStyle(name: string, attributes: Properties, known: Map<string, Properties>): Properties {
  const style: Properties = {};
  if (name === 'font') {
    keep(style, 'color', attributes.color);
    keep(style, 'font-family', attributes.face);
    keep(style, 'font-size', fontSizes[Number(attributes.size) - 1]);
  }
  if (name !== 'table') keep(style, 'text-align', name === 'center' ? 'center' : attributes.align);
  keep(style, 'background-color', name === 'mark' ? '#fff1a8' : attributes.bgcolor);
  return attributes.style ? Object.assign(style, readStyle(attributes.style, known)) : style;
}
