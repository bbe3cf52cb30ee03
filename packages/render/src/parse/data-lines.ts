// A line of a crontab, a diff or a script can start like a list, a quote or a heading. Such a line gets a mark in
// front of its sign, which hides the sign from the block rules and is taken out again once they have run.
import type { StateCore } from 'markdown-it';
import type { Survey } from './survey.ts';

/** A control character, so no body has one of its own. */
const MARK = '\x01';

type Surroundings = { above: string; below: string; isIndented: boolean; survey: Survey };

const BLOCK_SIGN = /^\s*(?:[-+*_=>#~]|\d+[.)](?:\s|$))/;
const CONTAINER = /^(?:>\s*|(?:[-+*]|\d+[.)])\s+)/;
const MAX_CONTAINERS_IN_A_LINE = 4;

const ONLY_SIGNS = /^([-*_=+])(?:\s|\1)*$/;
const SCHEDULE = /^\*\s+(?:\*[\s/]|(?:[\d*,/?-]+\s+){2})/;

function isRule(signs: string, { above, below, survey }: Surroundings) {
  if (!survey.isMarkedUp && /^[a-z]\w*:(?: |$)/.test(below)) return false;
  if (/^-{3,}$/.test(signs) && /^\s*(?:#+ |$)/.test(above)) return true;
  return survey.isMarkedUp && /^(?:([-*_])(?: ?\1){2}|={3,})$/.test(signs);
}

function isComment(text: string, { above, below, isIndented }: Surroundings) {
  if (isIndented || above.trim() || below.startsWith('#')) return true;
  return /^# [a-z\d*/]/.test(text) && (/^[^-\s]/.test(below) || /^# of | [-/*]\S|^# [a-z]+ [a-z]+ \S/.test(text));
}

function isQuote(text: string, { above, below, survey }: Surroundings) {
  if (!survey.hasQuote) return false;
  if (text === '>') return /^\s*>/.test(above) || /^\s*>/.test(below);
  return survey.isMarkedUp ? !/^>(?:>>|[=\d])/.test(text) : /^>(?: +[^\d\s]| \d\. |[^ -~])/.test(text);
}

function isData(text: string, around: Surroundings): boolean {
  const { isMarkedUp, hasList, hasTildeFence } = around.survey;
  if (ONLY_SIGNS.test(text)) return !isRule(text, around);
  switch (text.charAt(0)) {
    case '*':
      return !hasList || SCHEDULE.test(text) || text.startsWith('* - ');
    case '-':
      return !hasList || text.startsWith('- - ');
    case '+':
      return !isMarkedUp;
    case '>':
      return !isQuote(text, around);
    case '#':
      return /(?:^| )#+$/.test(text) || (!isMarkedUp && text.startsWith('# ') && isComment(text, around));
    case '~':
      return !hasTildeFence || !/^~~~\w*$/.test(text);
    default:
      return /^\d+[.)](?:$| \d+[.)](?: |$))/.test(text);
  }
}

function markLine(line: string, isInDiff: boolean, around: Surroundings): string {
  let start = line.search(/\S/);
  for (let depth = 0; depth < MAX_CONTAINERS_IN_A_LINE; depth++) {
    const text = line.slice(start).trimEnd();
    if (isInDiff || isData(text, around)) break;
    const container = CONTAINER.exec(text);
    if (!container) return line;
    start += container[0].length;
  }
  return line.slice(0, start) + MARK + line.slice(start);
}

/** A hunk's head, or lines that come and go with opposite signs. */
function isDiff(text: string) {
  const [, indent] = /^( *)\+(?!\d)/m.exec(text) ?? [];
  if (indent !== undefined && `\n${text}`.includes(`\n${indent}-`)) return true;
  return /^@@ -\d/m.test(text) || (/^< /m.test(text) && /^> /m.test(text));
}

function markSection(text: string, survey: Survey): string {
  let isInDiff: boolean | undefined;
  return text
    .split('\n')
    .map((line, index, lines) => {
      if (!BLOCK_SIGN.test(line)) return line;
      isInDiff ??= isDiff(text);
      const [above = '', below = ''] = [lines[index - 1], lines[index + 1]];
      return markLine(line, isInDiff, { above, below, isIndented: line.startsWith(' '), survey });
    })
    .join('\n');
}

export function markDataLines(text: string, survey: Survey): string {
  // Among real Markdown, a diff reaches no further than a blank line or a fence.
  const sections = survey.isMarkedUp ? text.split(/\n(?=\n|```)/) : [text];
  return sections.map((section) => markSection(section, survey)).join('\n');
}

export function removeMarks({ src, tokens }: StateCore) {
  if (src.includes(MARK)) for (const token of tokens) token.content = token.content.replaceAll(MARK, '');
}
