import type { Properties } from '../tree.ts';
import { isImageUrl, isLinkUrl } from './urls.ts';

type Check = (value: string) => boolean;

const anything: Check = () => true;
const matches =
  (pattern: RegExp): Check =>
  (value) =>
    pattern.test(value);

const size = matches(/^\d{1,4}(?:%|px)?$/);
const span = matches(/^[1-9]\d?$/);
const cell = { colspan: span, rowspan: span };
const common = { title: anything, dir: matches(/^(?:ltr|rtl|auto)$/), lang: matches(/^[a-z-]{2,12}$/i) };

const checksByTag: Record<string, Record<string, Check>> = {
  a: { href: isLinkUrl },
  img: { src: isImageUrl, alt: anything, width: size, height: size },
  ol: { start: matches(/^\d{1,9}$/), type: matches(/^[1ai]$/i) },
  details: { open: anything },
  td: cell,
  th: cell,
};

const commonChecks = Object.entries(common);
const checks = new Map(
  Object.entries(checksByTag).map(([tag, own]) => [tag, [...Object.entries(own), ...commonChecks]]),
);

export function safeAttributes(tag: string, given: Properties): Properties {
  const kept: Properties = tag === 'img' ? { alt: '' } : {};
  if (Object.keys(given).length === 0) return kept;
  for (const [name, isSafe] of checks.get(tag) ?? commonChecks) {
    const value = given[name]?.replace(/\s+/g, ' ').trim();
    if (value !== undefined && isSafe(value)) kept[name] = value;
  }
  return kept;
}
