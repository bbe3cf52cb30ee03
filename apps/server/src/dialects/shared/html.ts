// We compose bodies in HTML because, unlike Markdown, it has an escape that is exact wherever the text lands.
import { limits } from '@multipush/contract/limits';
import { printable } from '@multipush/contract/text';
import { escapeHtml } from '@multipush/render';

const WEB_ADDRESS = /(https?:\/\/[\w./?%&=#:+~@,;-]*[\w/=#-])/;

/** Only a web address becomes a link. */
export const link = (label: string, url = '') =>
  /^https?:\/\/\S/i.test(url) ? `<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>` : '';

/** What is left is still too long for a message, so it is shortened, with a note, just as the whole would be. */
function withoutUnseenMiddle(whole: string) {
  if (whole.length <= 3 * limits.content) return whole;
  const text = printable(whole);
  return text.slice(0, 2 * limits.content) + text.slice(2 * limits.content).slice(-limits.content / 4);
}

/** Text that reads exactly as it was written, with its addresses made into links. */
export const plain = (text = '') =>
  withoutUnseenMiddle(text)
    .split(WEB_ADDRESS)
    .map((part, index) => (index % 2 ? link(part, part) : escapeHtml(part).replace(/\r?\n/g, '<br>')))
    .join('');

export const linkOrText = (label?: string, url?: string) => link(label ?? url ?? '', url) || plain(label);

const within = (tag: string) => (html: string) => html && `<${tag}>${html}</${tag}>`;

export const bold = within('b');
export const asLines = (lines: string[]) => lines.filter(Boolean).join('<br>');
export const paragraph = (...lines: string[]) => within('p')(asLines(lines));
export const list = (items: string[]) => within('ul')(items.map(within('li')).join(''));
export const inRow = (items: string[]) => items.filter(Boolean).join(' · ');
export const fact = (name: string, value?: string) => (value ? plain(`${name}: ${value}`) : '');
