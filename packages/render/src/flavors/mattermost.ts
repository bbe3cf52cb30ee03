import { flagging } from '../text/signs.ts';
import type { Syntax } from '../text/syntax.ts';
import { backslashed, between, commonMarkWith } from './common-mark.ts';

/** Outside code, any word that starts with @ may be someone's name. */
const flagNames = flagging(/(?<![a-z\d])@(?!\s)/gi);

/**
 * What opens Slack's `<!channel>`, `<@id>` or `<url|label>`, or may do so with the text after it. Mattermost rewrites
 * these before it reads the Markdown, so only an entity keeps them: a backslash does not, and nor does code.
 */
const SLACK_TAG = /<(?=@|!(?:all|channel|here)|[^\n<>|]*(?:\||$))/g;

const hasSlackTag = (text: string) => text.search(SLACK_TAG) >= 0;

const commonMark = commonMarkWith((sign) => (sign === '<' ? '&lt;' : backslashed(sign)));

export const mattermost: Syntax = {
  ...commonMark,
  escape: (text, place) => flagNames(commonMark.escape(text, place).replace(SLACK_TAG, '&lt;')),
  code: (code) => (hasSlackTag(code) ? undefined : commonMark.code(code)),
  codeBlock: (code) => (hasSlackTag(`${code}\n`) ? undefined : commonMark.codeBlock(code)),
  lineBreak: undefined,
  strike: between('~~'),
  tables: Infinity,
};
