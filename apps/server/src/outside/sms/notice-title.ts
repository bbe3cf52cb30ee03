import { isIPv6 } from 'node:net';
import { singleLine } from '@multipush/contract/text';
import { clip } from '@multipush/render';

// A link ends at the first character outside ASCII, since Chinese puts no space after it.
const URLS = /[a-z]{0,10}:\/\/[!-~]*/gi;
const IPV4 = /\d{1,3}(?:\.\d+){3,}(?::\d+)?/g;
const DOMAINS = /(?<![\w-])(?:www\.)?([\w-]+)(?:\.[\w-]+){0,8}\.[a-z]{2}[\w.-]*(?::\d[\w.-]*)?(?:\/[!-~]*)?/gi;
const MAYBE_IPV6 = /[\w:]+/g;

/** Mainland carriers refuse URLs, domains and IP addresses. A domain leaves its first label, which names the machine. */
export const withoutLinks = (text: string) =>
  singleLine(
    singleLine(text)
      .replace(URLS, ' ')
      .replace(IPV4, ' ')
      .replace(DOMAINS, '$1 ')
      .replace(MAYBE_IPV6, (word) => (isIPv6(word) ? ' ' : word)),
  );

/** A title that a template variable accepts. 【】 would pass for a second sign name, and an empty value is refused. */
export const noticeTitle = (title: string, max: number) =>
  clip(withoutLinks(title.replace(/[【】]/g, ' ')), { max, unit: 'utf16' }) || '-';
