// markdown-it rules for the places inside a line where Markdown would drop characters of an alert.
import type { StateInline } from 'markdown-it';
import { surveyOf, tagAt } from './survey.ts';

function matchAt(pattern: RegExp, { src, pos, posMax }: StateInline) {
  pattern.lastIndex = pos;
  const match = pattern.exec(src)?.[0];
  return pattern.lastIndex <= posMax ? match : undefined;
}

/** Works something out once for a paragraph, however many of its signs ask. */
function perParagraph<Value>(find: (text: string) => Value) {
  const found = new WeakMap<StateInline, Value>();
  return (state: StateInline) => {
    const value = found.get(state) ?? find(state.src);
    found.set(state, value);
    return value;
  };
}

const lastLabelEnd = perParagraph((text) => text.lastIndexOf('](', text.lastIndexOf(')')));

const SQL_NAME =
  /\b(?:select (?:[^`\n]{0,200}[,(.] ?)?`\w+`(?:[,)]| as | from)|select [^]{1,200}?\sfrom `|(?:insert into|delete from|(?:alter|create|drop) table|(?:foreign|primary|unique) key) \(?`|update `\w+` set)|\w`\.`\w/i;

const SHELL_COMMAND =
  /^(?:[$#] )?(?:sudo )?(?:cat|cd|chmod|chown|cp|curl|docker|echo|export|find|for \w+ in|git|grep|if \[+|kill|kubectl|ls|mkdir|mv|mysqldump|pg_dump|rm|rsync|scp|ssh|tar) |\bCMD \(/m;

const hasOwnBackticks = perParagraph((text) => SQL_NAME.test(text) || SHELL_COMMAND.test(text));

const CODE_SPAN = /``|(?<![a-z\d=]|\w[-_./])`[^`\n]+`(?![a-z\d])/iy;
const EMPTY_CALL = /!?\[[^[\]]*\]\(\s*\)/y;
const SPACE_ENTITY = /&(?:nb|em|en)sp;/y;

function isPlainSign(state: StateInline): boolean {
  const { src, pos, env } = state;
  switch (src.charAt(pos)) {
    case '[':
      // A log is full of brackets. Where no link can end, this spares each of them the search for one.
      return (!env.references && pos >= lastLabelEnd(state)) || matchAt(EMPTY_CALL, state) !== undefined;
    case '!':
      return matchAt(EMPTY_CALL, state) !== undefined;
    case '`':
      return !matchAt(CODE_SPAN, state) || hasOwnBackticks(state);
    case '<':
      return tagAt(src, pos, surveyOf(state)) === undefined;
    case '&':
      return !surveyOf(state).isMarkedUp && !matchAt(SPACE_ENTITY, state);
    default:
      return false;
  }
}

/** Takes as text a sign that only looks like the start of a link, a code span, a tag or an entity. */
export function plainSigns(state: StateInline, silent: boolean): boolean {
  if (!isPlainSign(state)) return false;
  if (!silent) state.pending += state.src.charAt(state.pos);
  state.pos++;
  return true;
}

const ESCAPED_PAIR = /(?<![!-')-~]|\\\S{0,99})((?:\\[*_~`]){1,3})[^\s\\][^\\\n]*\1(?![\w\\])/;
const ESCAPED_LINE_START = /^\\[-+*>#](?=[ #])|(?<=^\d+)\\[.)](?= )/;
const ESCAPED = new RegExp(`${ESCAPED_PAIR.source}|${ESCAPED_LINE_START.source}`, 'my');

/** A backslash is an escape only where it holds off markup, as in `\*a\*`. In a path or a pattern it is text. */
export function escapes(state: StateInline, silent: boolean): boolean {
  const escaped = state.src[state.pos] === '\\' && matchAt(ESCAPED, state);
  if (!escaped) return false;
  if (!silent) state.pending += escaped.replaceAll('\\', '');
  state.pos += escaped.length;
  return true;
}

/** Unlike CommonMark's, it leaves the next line its indentation. */
export function newline(state: StateInline, silent: boolean): boolean {
  if (state.src[state.pos] !== '\n') return false;
  if (!silent) {
    state.pending = state.pending.trimEnd();
    state.push('softbreak', 'br', 0);
  }
  state.pos++;
  return true;
}
