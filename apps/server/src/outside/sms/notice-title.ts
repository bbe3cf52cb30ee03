import { isIPv6 } from 'node:net';
import { hostOf } from '@multipush/contract/hosts';
import { singleLine } from '@multipush/contract/text';
import { clip } from '@multipush/render';

// A link ends at the first character outside ASCII, since Chinese puts no space after it.
const URLS = /[a-z]{0,10}:\/\/[!-~]*/gi;
const IPV4 = /\d{1,3}(?:\.(\d+)){3,}(?::\d+)?/g;
const DOMAINS = /(?<![\w-])(?:www\.)?([\w-]+)(?:\.[\w-]+){0,8}\.[a-z]{2}[\w.-]*(?::\d[\w.-]*)?(?:\/[!-~]*)?/gi;
const MOBILE = /(?<!\d)(?:\+?86[ -]?)?1[3-9]\d[ -]?\d{4}[ -]?(\d{4})(?!\d)/g;
const MAYBE_IPV6 = /[\w:]+/g;

/** Signs without which a number says something else. The hyphen of `节点-1` is none. */
const SIGNS = [
  [/(?:<=|≤)(?= ?-?\d)/g, '不超过'],
  [/(?:>=|≥)(?= ?-?\d)/g, '不低于'],
  [/(?:!=|≠)(?= ?-?\d)/g, '不等于'],
  [/<(?= ?-?\d)/g, '小于'],
  [/(?<![-=])>(?= ?-?\d)/g, '大于'],
  [/(?<=^|[ :=(于过])[-−](?=\d)|(?<![a-z\d°]|\d ?度)[-−](?=[\d.]+ ?[°度])/gi, '负'],
  [/°C/g, '度'],
] as const;

/** Mainland carriers refuse URLs, domains and IP addresses. Of each stays the part that tells one machine from another. */
export const withoutLinks = (text: string) =>
  singleLine(
    singleLine(text)
      .replace(URLS, (url) => ` ${hostOf(url).replace(/[[\]]/g, '')} `)
      .replace(IPV4, ' IP尾号$1 ')
      .replace(DOMAINS, '$1 ')
      .replace(MAYBE_IPV6, (word) =>
        isIPv6(word) ? word.replace(/.*:(\w*)/, (_, end) => end && `IP尾号${end}`) : word,
      ),
  );

/** 【】 would pass for a second sign name. Carriers block contact details, so a mobile number keeps only its end. */
const cleaned = (title: string) => withoutLinks(title.replace(/[【】]/g, ' ')).replace(MOBILE, '尾号$1');

/** A title that a template variable accepts. An empty value is refused. */
export const noticeTitle = (title: string, max: number) => clip(cleaned(title), { max, unit: 'utf16' }) || '-';

function wordsOf(title: string) {
  // Right after a bracket, a hyphen only joins.
  const text = cleaned(title.replace(/】-(?![\d.]+ ?[°℃度])/g, ' ')).normalize('NFKC');
  const spoken = SIGNS.reduce((said, [sign, word]) => said.replace(sign, word), text);
  return spoken.match(/(?:\d\.(?=\d)|[a-z\d\u4e00-\u9fff])+/gi)?.join(' ') ?? '';
}

/** For the strictest templates: words alone, with no sign and no ellipsis. Short of room, what happened outranks where. */
export function plainTitle(title: string, max: number) {
  const whole = wordsOf(title);
  const words = whole.length <= max ? whole : wordsOf(title.replace(URLS, ' ').replace(IPV4, ' ')) || whole;
  // The start of a number is another number.
  const cutsNumber = /^[\d.]{2}$/.test(words.slice(max - 1, max + 1));
  const kept = words.slice(0, max);
  return (cutsNumber ? kept.replace(/[\d.]+$/, '') : kept).trim() || '新消息';
}
