import { escapeAngles } from '../escape-html.ts';
import { breakingUp, flagging } from '../text/signs.ts';
import type { Place, Syntax } from '../text/syntax.ts';
import { between, fixedFence } from './common-mark.ts';

/** Slack has no escape for its markers. One acts only at the start of a word, with a partner later in the line. */
const flagPairs = flagging(/(?<![a-z\d])([*_~`])(?= ?\1|\S.*?\1)/gi);

/** Among other markup, that partner may be one of ours. */
const flagMarkers = flagging(/`|(?<![a-z\d ])[*_~]|(?<= )[*_~](?! )|(?<! )[*_~](?![a-z\d])/gi);

/** At the start of a line, even `&gt;` makes a quote. */
const flagQuotes = flagging(/^>/gm);

export const flagMarkup = (text: string, { isAlone }: Place) =>
  flagQuotes(isAlone ? flagPairs(text) : flagMarkers(text));

/** The colon that would make an emoji of a part of `00:ab:cd:12` or `cache:lock:7`. */
export const EMOJI_IN_WORD = /(?<=\w|\d:):(?=(?:[a-z]\w{0,40}|100|1234):)/g;
const flagEmoji = flagging(EMOJI_IN_WORD);

/** The text's own marker, as in `2*3`, could end ours early. */
const marked = (marker: string) => (text: string) => (text.includes(marker) ? text : between(marker)(text));

export const codeSpan = (code: string) => (code.includes('`') ? undefined : between('`')(code));

/** Slack's mrkdwn. Escaping disarms `<!channel>`; the bare forms act only where Slack is left to find them. */
export const slack: Syntax = {
  escape: (text, place) => escapeAngles(flagEmoji(flagMarkup(text, place))),
  defuse: breakingUp(/(?<![\w/])@(?=(?:channel|everyone|here)\b)/g),
  bold: marked('*'),
  italic: marked('_'),
  strike: marked('~'),
  needsSpace: () => true,
  link: (label, url) => `<${escapeAngles(url)}|${label}>`,
  address: (url) => `<${escapeAngles(url)}>`,
  code: (code) => codeSpan(escapeAngles(code)),
  codeBlock: (code) => fixedFence(escapeAngles(code)),
};

/** With `mrkdwn` off, Slack still reads its angle brackets. */
export const slackText: Syntax = { escape: escapeAngles, defuse: slack.defuse };
