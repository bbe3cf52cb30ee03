import { flag } from '../text/signs.ts';
import type { Place, Syntax, Wrap } from '../text/syntax.ts';

/** Characters at the places where Markdown would act on them. `a_b`, `2 * 3` and `[ok]` are not among them. */
const ACTIVE = new RegExp(
  [
    /\\(?=[!-/:-@[-`{-~]|$)/,
    /[*_`~]+/,
    /\((?<=\].)|:(?<=\].)(?! \S{1,99} [^\s("'])/,
    /<(?=[a-zA-Z/!?]|$)/,
    /&(?=#?\w{1,32};)/,
    /#(?<![^\n ]#)(?=#*$)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gm',
);

/** The sign that would make its line a quote, a heading, a rule or the second line of a table. */
const BLOCK_SIGN = /^( {0,3})(>|#(?=#{0,5}(?: |$))|=(?=[= ]*$)|(?=[ |:]*-)[-|:](?=[ |:-]*$))/gm;

/** A provider would redraw the signs of a diff as bullets, and count `404.` and `500.` as 404 and 405. */
const LIST_MARKER = /^( {0,3}\d{1,9}(?=[.)])| {0,3}(?=[-+]))(.)(?=\s|$)/gm;

const WORD = /[\p{L}\p{N}]/u;
const NO_BREAK_SPACE = '\u00a0';

/** Whether a run of emphasis or code markers at `offset` can do nothing. */
function isInert(markers: string, offset: number, text: string, isAlone: boolean): boolean {
  const [before = '', after = ''] = [text[offset - 1], text[offset + markers.length]];
  if (/^_+$/.test(markers) && WORD.test(before) && WORD.test(after)) return true;
  if (!/^[*_`~]$/.test(markers)) return false;
  if (markers !== '`' && before === ' ' && after === ' ') return true;
  const hasPartner = text.includes(markers, offset + 1) || text.indexOf(markers) < offset;
  return isAlone && !hasPartner && (markers !== '*' || (before + after).trim() !== '');
}

/** An escape that applies `protect` to a character only where Markdown would act on it. */
function escapeWith(protect: Wrap, protectListMarker?: Wrap) {
  return (text: string, { isAlone, startsLine }: Place) => {
    const escaped = text.replace(ACTIVE, (match, offset: number) =>
      isInert(match, offset, text, isAlone) ? match : match.replace(/./g, protect),
    );
    if (!startsLine && !text.includes('\n')) return escaped;
    const atLineStart = (rewrite?: Wrap) => (match: string, lead: string, sign: string, offset: number) =>
      offset > 0 || startsLine ? (rewrite?.(match) ?? lead + protect(sign)) : match;
    return escaped.replace(BLOCK_SIGN, atLineStart()).replace(LIST_MARKER, atLineStart(protectListMarker));
  };
}

export const between =
  (marker: string): Wrap =>
  (text) =>
    marker + text + marker;

const backticksAround = (code: string, least: number) =>
  '`'.repeat((code.match(/`+/g) ?? []).reduce((most, { length }) => Math.max(most, length + 1), least));

export const fenced: Wrap = (code) => between(backticksAround(code, 3))(`\n${code}\n`);

/** For providers that end a block at any three backticks, however long its fence. */
export const fixedFence = (code: string) => (code.includes('```') ? undefined : fenced(code));

/** CommonMark, with a provider's own way to keep a sign from being markup. */
export function commonMarkWith(protect: Wrap, protectListMarker?: Wrap) {
  function link(label: string, url: string) {
    // A bracket without its partner would end the label early.
    const balanced = label.replace(/\[[^[\]]*\]|[[\]]/g, (match) => (match.length > 1 ? match : protect(match)));
    return `[${balanced}](${url.replaceAll('(', '%28').replaceAll(')', '%29')})`;
  }
  return {
    escape: escapeWith(protect, protectListMarker),
    lineBreak: '  \n',
    indent: NO_BREAK_SPACE,
    bold: between('**'),
    italic: between('*'),
    needsSpace: (edge) => !WORD.test(edge),
    link,
    image: (label, url) => `!${link(label, url)}`,
    code: (code) => between(backticksAround(code, 1))(code.includes('`') ? ` ${code} ` : code),
    codeBlock: fenced,
    headings: 6,
    bullet: '-',
    rule: '---',
  } satisfies Syntax;
}

export const backslashed: Wrap = (sign) => `\\${sign}`;

export const markdown = { ...commonMarkWith(backslashed), address: (url) => `<${url}>` } satisfies Syntax;

/** For providers that document no way to escape, where a backslash might simply show. */
export const unescapable = commonMarkWith(flag, (marker) => marker.replace(/\S/, `${NO_BREAK_SPACE}$&`));
