import { escapeHtml } from '@multipush/render';
import { shorten } from './shared/fit.ts';
import { link, plain } from './shared/html.ts';

const MARKUP = new RegExp(
  [
    /```(?<block>[^]+?)```\n?/,
    /`(?<code>[^`\n]+)`/,
    /<(?<target>(?:https?:|mailto:|[@#!])[^<>|\s]+)(?:\|(?<label>[^<>]*))?>/,
    // A bare address is matched so that its underscores are left alone.
    /https?:\/\/[^\s<>*`]+/,
    /(?<![\w*])(?<stars>\*\*?)(?<b>[^*\s][^*\n]*)(?<!\s)\k<stars>(?![\w*])/,
    /(?<!\w)_(?<i>[^_\s][^_\n]*)(?<!\s)_(?!\w)/,
    /(?<![\w~])~(?<s>[^~\s][^~\n]*)(?<!\s)~(?![\w~])/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** Slack has these three escapes and no others. */
export const unescapeSlack = (text: string) =>
  text.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');

function writeMarkup({ 0: written, groups = {} }: RegExpExecArray) {
  const { block, code, target, label } = groups;
  if (block) return `<pre>${escapeHtml(unescapeSlack(block).replace(/^\n|\n$/g, ''))}</pre>`;
  if (code) return `<code>${escapeHtml(unescapeSlack(code))}</code>`;
  if (target) {
    const shown = unescapeSlack(label || target.replace(/^!/, '@'));
    return link(shown, unescapeSlack(target)) || plain(shown);
  }
  const tag = ['b', 'i', 's'].find((name) => groups[name]);
  return tag ? `<${tag}>${mrkdwnToHtml(groups[tag])}</${tag}>` : plain(unescapeSlack(written));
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
