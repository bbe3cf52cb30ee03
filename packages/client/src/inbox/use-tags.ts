import { listTags } from '@multipush/contract/finding';
import { distinctTags } from '@multipush/contract/tags';
import { useStore } from 'zustand';
import { useRouteQuery } from '../api/queries.ts';
import { useInbox } from './context.ts';

/** The tags to filter or mute by, with any that are in use already. The synced rows add the newest, and serve offline. */
export function useTags(inUse: (string | undefined)[]) {
  const recent = useRouteQuery('alerting', listTags, {}).data?.items;
  const synced = useStore(useInbox().store, ({ items }) => items)?.flatMap(({ tags }) => tags);
  return distinctTags([recent, synced, inUse].flat().filter((tag) => tag !== undefined));
}

const TAGS_ON_ROW = 3;

/** What a row has room for, such as `#db`, `#prod` and `+3`. */
export function tagLabels(tags: string[] = [], most = TAGS_ON_ROW) {
  const labels = tags.map((tag) => `#${tag}`);
  return labels.length > most ? [...labels.slice(0, most - 1), `+${labels.length - most + 1}`] : labels;
}
