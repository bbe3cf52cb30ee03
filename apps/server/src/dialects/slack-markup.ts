import { decodeEntities, escapeHtml } from '@multipush/render';
import { shorten } from './shared/fit.ts';
import { bold, link, plain } from './shared/html.ts';

// Markers stand around whole words, so those of `张*三`, `/*/*.log` and `COUNT(*)` are text. So is one after U+034F,
// which is how senders such as Healthchecks escape it.
const EMPHASIS =
  /(?<![\p{L}\p{N}/\\.=%]|\w_|\u034f)(?!~\/|(?<=["'])\*["'])(?<marker>\*\*?|_|~~?)(?<!\*{3}|(?<=\*)\k<marker>|__)(?<inner>(?![\s*),.])(?:(?!\k<marker>).){1,2000})(?<![\s(/\\]|\u034f)\k<marker>(?!\k<marker>|\.?[a-zA-Z\d/\\@])/u;

const MARKUP = new RegExp(
  [
    /```(?<block>[^]+?)```\n?/,
    /(?<![\w=]|\w`\.)`(?<code>[^`\n]+)`(?![a-zA-Z\d]|\.`)/,
    /<(?<target>(?:https?:|mailto:|[@#!](?=\w))[^<>|\s]+)(?:\|(?<label>[^<>]*))?>/,
    // Mattermost's headings and links. Further down, a single # is likelier a comment.
    /(?:(?<=^|\n)#{2,6}|^#(?! of )) +(?<heading>[^\n]*[^\s#])(?=[ \r]*(?:\n|$))/,
    /\[(?<words>[^[\]\n]+)\]\((?<address>https?:\/\/[^\s()]+)\)/,
    // A bare address is matched so that its underscores are left alone.
    /https?:\/\/[^\s<>*`]+/,
    EMPHASIS,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gu',
);

const TAGS: Partial<Record<string, string>> = { '*': 'b', _: 'i', '~': 's' };

/** Slack has three entities, but senders escape with their HTML library, which writes more. */
export const unescapeSlack = (text: string) => decodeEntities(text).replace(/\u034f(?=[*_~`])/g, '');

function writeMarkup({ 0: written, groups = {} }: RegExpExecArray) {
  const { block, code, target, label, heading, words, address, marker = '', inner = '' } = groups;
  if (block) return `<pre>${escapeHtml(unescapeSlack(block).replace(/^\n|\n$/g, ''))}</pre>`;
  if (code) return `<code>${escapeHtml(unescapeSlack(code))}</code>`;
  if (target) {
    const shown = unescapeSlack(label || target.replace(/^!/, '@'));
    return link(shown, unescapeSlack(target)) || plain(shown);
  }
  if (heading) return bold(mrkdwnToHtml(heading.replace(/^[# ]+ /, '')));
  if (words && address) return link(unescapeSlack(words), unescapeSlack(address));
  const tag = /[\p{L}\p{N}\p{Extended_Pictographic}]/u.test(inner) && TAGS[marker.charAt(0)];
  return tag ? `<${tag}>${mrkdwnToHtml(inner)}</${tag}>` : plain(unescapeSlack(written));
}

/** Slack's markup only looks like Markdown: `*bold*`, `_italic_`, `~struck~`, `<https://example.com|label>`. */
export function mrkdwnToHtml(written = ''): string {
  const text = shorten(written, 'text');
  let html = '';
  let done = 0;
  for (const match of text.matchAll(MARKUP)) {
    html += plain(unescapeSlack(text.slice(done, match.index))) + writeMarkup(match);
    done = match.index + match[0].length;
  }
  return html + plain(unescapeSlack(text.slice(done)));
}
