import { z } from 'zod';
import { visibleLine } from './text.ts';

export const tagLimits = { length: 64, perMessage: 20, muted: 200 } as const;

/** A tag shows as it was written, and is the same tag in any case. */
export const tagKey = (tag: string) => tag.toLowerCase();

export const hasTag = (tags: readonly string[] | null | undefined, tag: string) =>
  tags?.some((each) => tagKey(each) === tagKey(tag)) ?? false;

/** Keeps the first spelling of each. */
export function distinctTags(tags: string[]) {
  const seen = new Set<string>();
  return tags.filter((tag) => !seen.has(tagKey(tag)) && seen.add(tagKey(tag)));
}

export const Tag = visibleLine(tagLimits.length).meta({ example: 'prod' });
export const Tags = z.array(Tag).max(tagLimits.perMessage).overwrite(distinctTags);
