import type { Syntax } from '../text/syntax.ts';
import { between, commonMark, widen } from './common-mark.ts';

/** Outside code, any word that starts with @ may be someone's name. */
const disarmNames = widen(/(?<![a-z\d])@(?!\s)/gi);

/** It rewrites Slack's `<!channel>`, `<@id>` and `<url|label>` before it reads the Markdown, so in code too. */
const disarmSlackTags = widen(/<(?=@|!(?:all|channel|here)|[^\n<|>]+\|[^\n|>]+>)/g);

export const mattermost: Syntax = {
  ...commonMark,
  escape: (text, place) => commonMark.escape(disarmSlackTags(disarmNames(text)), place),
  defuse: disarmSlackTags,
  lineBreak: undefined,
  strike: between('~~'),
  tables: Infinity,
};
