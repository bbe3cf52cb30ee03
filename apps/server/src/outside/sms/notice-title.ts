import { isIPv6 } from 'node:net';
import { singleLine } from '@multipush/contract/text';
import { clip } from '@multipush/render';

// A link ends at the first character outside ASCII, since Chinese puts no space after it.
const URLS = /[a-z]{0,10}:\/\/[!-~]*/gi;
const IPV4 = /\d{1,3}(?:\.\d+){3,}(?::\d+)?/g;
const DOMAINS = /(?<![\w-])(?:www\.)?([\w-]+)(?:\.[\w-]+){0,8}\.[a-z]{2}[\w.-]*(?::\d[\w.-]*)?(?:\/[!-~]*)?/gi;
const MOBILE = /(?<!\d)(?:\+?86[ -]?)?1[3-9]\d[ -]?\d{4}[ -]?(\d{4})(?!\d)/g;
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

/** 【】 would pass for a second sign name. Carriers block contact details, so a mobile number keeps only its end. */
const cleaned = (title: string) => withoutLinks(title.replace(/[【】]/g, ' ')).replace(MOBILE, '尾号$1');

/** A title that a template variable accepts. An empty value is refused. */
export const noticeTitle = (title: string, max: number) => clip(cleaned(title), { max, unit: 'utf16' }) || '-';

/** For the strictest templates: words alone, with no sign and no ellipsis. */
export const plainTitle = (title: string, max: number) =>
  cleaned(title)
    .normalize('NFKC')
    .match(/(?:\d\.(?=\d)|[a-z\d\u4e00-\u9fff])+/gi)
    ?.join(' ')
    .slice(0, max)
    .trim() || '新消息';
