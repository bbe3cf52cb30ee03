// CommonMark pairs nearly any two asterisks, which eats those of `138****1234`, `*/*.log` and `COUNT(*), MAX(*)`.
// Here only two equal runs make a pair, and only where they stand as a writer would put them.
import type { StateInline, Token } from 'markdown-it';
import { surveyOf } from './survey.ts';

/** Where a run may open and close. Each pattern is tried at the run's first sign. */
type Placing = { opens: RegExp; closes: RegExp };

/** Around whole words, but not around a command's argument. */
const AROUND_WORDS: Placing = {
  opens:
    /(?<![\p{L}\p{N}\u034f!-')+-=?@\\\]^`{-}]|(?:^|\s)(?:--?[a-z]{1,20}|cat|cp|del|dir|keys|ls|mv|rm) )(.)\1*(?!\1)[^\s!#-')+-/:;=-@\\\]^{-}]/iuy,
  closes: /(?<![\s\u034f([{/\\=,-])(.)\1*(?!\1|[.,:)]*[\p{L}\p{N}/\\@=([-])/uy,
};

/** Chinese has no spaces, so these may also touch its characters. */
const AMONG_CHINESE: Placing = {
  opens: /(?<![a-z\d\\]|\u034f)..[^\s,;)\]}，。、；：！？）]/iy,
  closes: /(?<![\s([{（]|\u034f)(?:..(?![a-z\d])|(?<=:|[^ -~]))/iy,
};

const MARKERS: Record<string, Placing & { tags: string[] }> = {
  '*': { ...AROUND_WORDS, tags: ['em'] },
  '**': { ...AMONG_CHINESE, tags: ['strong'] },
  '***': { ...AROUND_WORDS, tags: ['em', 'strong'] },
  _: { ...AROUND_WORDS, tags: ['em'] },
  __: { ...AROUND_WORDS, tags: ['strong'] },
  '~~': { ...AMONG_CHINESE, tags: ['s'] },
};

const AFTER_SURNAME =
  /(?<=[王李张刘陈杨黄赵吴周徐孙马朱胡郭何林罗郑梁谢宋唐许韩冯邓曹彭曾肖田董袁潘蒋蔡余杜叶苏魏吕丁沈姚卢姜崔钟谭陆汪范廖贾夏韦邹孟熊秦邱江尹薛])\*+(?![\w*])/y;

/** Where wildcards and masks stand. Two runs that each stand in any of these places are no pair. */
const MASK = new RegExp(
  [
    /(?<=[/\\=])|(?<!\S)\*+[/\\]/, // src/**
    /(?<=[\u4e00-\u9fff])\*+[\d省市区县镇村路街号]|\*+@/, // 尾号**1234, 浙江省**市
    /(?<=(?<![\u4e00-\u9fff*]|\d ?)[\u4e00-\u9fff])\*+(?![\w*])/, // 欧**娜
    AFTER_SURNAME, // 用户张**
  ]
    .map(({ source }) => source)
    .join('|'),
  'y',
);

/** Emphasis may have one end in such a place, but not both. */
const REPEATED_PLACES = [
  /(?<=[/\\])|\*+[/\\]/y, // **/dist**/
  /(?<=\.)|\*+\./y, // com.**.dao.**
  /(?<=["'])\*+["']/y, // "user":"**","key":"**"
  /\*+[\d省市区县镇村路街号]/y, // **1234,**5678
  /(?<=[\u4e00-\u9fff])~~(?!\w)/y, // 好的~~谢谢~~
];

/** What a pair holds when it is a glob, a masked number or a name in code. */
const CONTENT_OF_DATA: Record<string, RegExp> = {
  '*': /(?:[/\\]|\w\.[a-z])[\w-]{0,99}$|^\d{3,}(?:$| .*\d{3}$)|^_.*_$/,
  '***': /^\d+(?:$| .*\d$)/,
  _: /^\w[a-z\d]*_\w*$|[/\\][\w.-]*$/i,
  __: /^\w+$/,
};

/** What may as well be a glob, two globs, a name or a banner: `*log*`, `*bak, temp*`, `_id_`, `***ERROR***`. */
const DOUBTFUL_CONTENT = /^[^\s,，:：!！]+(?:(?:, ?|，| and | or | [和或] )\S+)?$/;
const STRESSED_WORD =
  /^(?:not|never|very|really|must|only|now|immediately|important|please|emphasis|italics?|不要|必须|立即|务必|重要|注意|斜体|强调)$/i;
const AFTER_MATCHING = /(?<=(?:grep|glob|pattern|match(?:es|ing)?|exclude|contains|like|匹配|排除|包含)[:：*]{0,3} )/iy;

/** `written` shows the run's signs, and `tokens` are kept free for its tags. */
type Run = { signs: string; start: number; written: Token; tokens: Token[] };

function isAt(pattern: RegExp, text: string, position: number) {
  pattern.lastIndex = position;
  return pattern.test(text);
}

function isData(text: string, { signs, start }: Run, end: number): boolean {
  const content = text.slice(start + signs.length, end);
  if (/^[ -/:-@[-`{-~]*$/.test(content) || CONTENT_OF_DATA[signs]?.test(content)) return true;
  if (content.includes('\n') && (signs !== '**' || text[start - 1]?.trim())) return true;
  if (isAt(AFTER_SURNAME, text, start) && /[\s,，。；、]/.test(content)) return true;
  return [MASK, ...REPEATED_PLACES].some((place) => isAt(place, text, start) && isAt(place, text, end));
}

/** Such a pair is shown both ways: emphasised, and between its signs. */
function isDoubtful(state: StateInline, { signs, start }: Run): boolean {
  const content = state.src.slice(start + signs.length, state.pos);
  if (signs.length === 2 || (signs.length === 3 && !/^[A-Z]+$/.test(content))) return false;
  if (isAt(AFTER_MATCHING, state.src, start)) return true;
  return !surveyOf(state).isMarkedUp && DOUBTFUL_CONTENT.test(content) && !STRESSED_WORD.test(content);
}

/** The latest open run of each kind. The parser gives each link's label its own `delimiters`, so no pair crosses one. */
const openRuns = new WeakMap<StateInline['delimiters'], Run[]>();

function close(state: StateInline, open: Run[], signs: string): boolean {
  const index = open.findIndex((run) => run.signs === signs);
  const run = open[index];
  if (!run) return false;
  const isPair = !isData(state.src, run, state.pos);
  open.splice(index, isPair ? open.length : 1);
  if (!isPair) return false;

  const tags = MARKERS[signs]?.tags ?? [];
  run.tokens.forEach((token, depth) => {
    Object.assign(token, { type: 'emphasis', tag: tags[depth], nesting: 1 });
    // A nesting given to `push` would end the scope of the label around it.
    state.push('emphasis', tags.at(-1 - depth) ?? '', 0).nesting = -1;
  });
  const isInBold = open.some((outer) => outer.signs === '**') && state.src.startsWith('***', state.pos);
  if (!isInBold && isDoubtful(state, run)) state.pending += signs;
  else run.written.content = '';
  state.pos += signs.length;
  return true;
}

const RUN = /\*+|_+|~+/y;

export function emphasis(state: StateInline, silent: boolean): boolean {
  const { src, pos: start, delimiters } = state;
  if (silent || !isAt(RUN, src, start)) return false;
  const signs = src.slice(start, RUN.lastIndex);
  const marker = MARKERS[signs];
  const open = openRuns.get(delimiters) ?? [];

  if (marker && open.length > 0 && isAt(marker.closes, src, start)) {
    // In `**a *b***`, the last run ends two.
    const [outer, inner] = open.slice(-2).map((run) => run.signs);
    if (close(state, open, inner && outer + inner === signs ? inner : signs)) return true;
  }
  if (marker && isAt(marker.opens, src, start)) {
    const written = Object.assign(state.push('text', '', 0), { content: signs });
    const tokens = marker.tags.map(() => state.push('text', '', 0));
    openRuns.set(delimiters, [...open.filter((run) => run.signs !== signs), { signs, start, written, tokens }]);
  } else state.pending += signs;
  state.pos += signs.length;
  return true;
}
