import { isIPv6 } from 'node:net';
import { singleLine } from '@multipush/contract/text';
import { clip } from '@multipush/render';

// Each ends at the first character outside ASCII, since Chinese puts no space after a link.
const URLS = /\b[a-z]{2,10}:\/\/[!-~]*/gi;
const DOTTED_NAMES = /(?<![\w-])[\w-]+(?:\.[\w-]+)+(?::\d+)?(?:\/[!-~]*)?/g;
const COLON_GROUPS = /[\w:]+/g;

const isHost = (name: string) => /^(\d{1,3}(\.\d{1,3}){3}\b|[^:/]*\.[a-z]{2})/i.test(name);

/** Mainland carriers refuse a message that holds a URL, a domain or an IP address. */
export const withoutLinks = (text: string) =>
  singleLine(
    singleLine(text)
      .replace(URLS, ' ')
      // "db1.example.com is down" still says which machine as "db1 is down".
      .replace(DOTTED_NAMES, (name) => (isHost(name) ? name.replace(/^(?:\d+|www)\..*|\..*/, '') : name))
      .replace(COLON_GROUPS, (word) => (isIPv6(word) ? ' ' : word)),
  );

/** A title that a template variable accepts. 【】 would pass for a second sign name, and an empty value is refused. */
export const noticeTitle = (title: string, max: number) =>
  clip(withoutLinks(title.replace(/[【】]/g, ' ')), { max, unit: 'utf16' }) || '-';
