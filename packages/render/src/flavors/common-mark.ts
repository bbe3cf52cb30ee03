import type { Place, Syntax, Wrap } from '../text/syntax.ts';

/** Characters at the places where Markdown would act on them. `a_b`, `2 * 3` and `[ok]` are not among them. */
const ACTIVE = new RegExp(
  [
    /\\(?=[!-/:-@[-`{-~]|$)/,
    /[*_`~]+/,
    /\((?<=\].)|:(?<=\].)(?! \S{1,99} [^\s("'])/,
    /<(?=[a-zA-Z/!?]|$)/,
    /&(?=#?\w{1,32};)/,
    /#(?<= #)(?=#*$)/,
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
export function escapeWith(protect: Wrap, protectListMarker?: Wrap) {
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

/** The full-width twin of an ASCII sign. It reads the same, and no provider takes it for markup. */
export const fullWidth: Wrap = (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0);

/** Not the brackets and colons that Chinese is full of, unless they follow a `]`. */
const countTwins = (text: string) => text.match(/[＊＿｀～＼＜＞＆＃＝｜－＠｛［］]|\][（：]/g)?.length ?? 0;

/** Whether `written` has full-width twins in place of signs that `exact` has. */
export const isWidened = (written: string, exact = '') => countTwins(written) > countTwins(exact);

export const widen =
  (signs: RegExp): Wrap =>
  (text) =>
    text.replace(signs, fullWidth);

export const between =
  (marker: string): Wrap =>
  (text) =>
    marker + text + marker;

const backticksAround = (code: string, least: number) =>
  '`'.repeat((code.match(/`+/g) ?? []).reduce((most, { length }) => Math.max(most, length + 1), least));

/** For providers that end a block at any three backticks, however long its fence. */
export const fixedFence: Wrap = (code) => `\`\`\`\n${code.replace(/`(?=``)|(?<=``)`/g, fullWidth)}\n\`\`\``;

/** A bracket without its partner would end the label early. */
const balanced: Wrap = (label) =>
  label.replace(/\[[^[\]]*\]|[[\]]/g, (match) => (match.length > 1 ? match : fullWidth(match)));

export const commonMark = {
  escape: escapeWith((sign) => `\\${sign}`),
  lineBreak: '  \n',
  indent: '\u00a0',
  bold: between('**'),
  italic: between('*'),
  needsSpace: (edge) => !WORD.test(edge),
  link: (label, url) => `[${balanced(label)}](${url})`,
  image: (label, url) => `![${balanced(label)}](${url})`,
  code: (code) => between(backticksAround(code, 1))(code.includes('`') ? ` ${code} ` : code),
  codeBlock: (code) => between(backticksAround(code, 3))(`\n${code}\n`),
  headings: 6,
  bullet: '-',
  rule: '---',
} satisfies Syntax;

const percentEncode = escapeWith((sign) => `%${sign.charCodeAt(0).toString(16).toUpperCase()}`);

/** For providers that document no way to escape, where a backslash might simply show. */
export const unescapable = {
  ...commonMark,
  escape: escapeWith(fullWidth, (marker) => commonMark.indent + marker),
  address: (url) => commonMark.link(percentEncode(url, { isAlone: false, startsLine: false }), url),
} satisfies Syntax;

export const markdown: Syntax = { ...commonMark, address: (url) => `<${url}>` };
