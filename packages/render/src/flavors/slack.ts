import { escapeAngles } from '../escape-html.ts';
import type { Place, Syntax } from '../text/syntax.ts';
import { between, fixedFence, widen } from './common-mark.ts';

/** Slack has no escape for its markers. One acts only at the start of a word, with a partner later in the line. */
const disarmMarkers = widen(/(?<![a-z\d])([*_~`])(?= ?\1|\S.*?\1)/gi);

/** At the start of a line, even `&gt;` makes a quote. */
const disarmQuotes = (text: string, startsLine: boolean) => widen(startsLine ? /^>/gm : /(?<=\n)>/g)(text);

export const disarmMarkup = (text: string, { startsLine }: Place) => disarmQuotes(disarmMarkers(text), startsLine);

/** Slack's mrkdwn. Escaping disarms `<!channel>`; the bare forms act only where Slack is left to find them. */
export const slack: Syntax = {
  escape: (text, place) => escapeAngles(disarmMarkup(text, place)),
  defuse: widen(/(?<![\w/])@(?=(?:channel|everyone|here)\b)/g),
  bold: between('*'),
  italic: between('_'),
  strike: between('~'),
  needsSpace: () => true,
  link: (label, url) => `<${escapeAngles(url)}|${label}>`,
  address: (url) => `<${escapeAngles(url)}>`,
  code: (code) => between('`')(escapeAngles(widen(/`/g)(code))),
  codeBlock: (code) => fixedFence(escapeAngles(code)),
};

/** With `mrkdwn` off, Slack still reads its angle brackets. */
export const slackText: Syntax = { escape: escapeAngles, defuse: slack.defuse };
