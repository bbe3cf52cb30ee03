import type { InboxItem } from '@multipush/contract/inbox';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useInbox } from './context.ts';
import { useFindingWords } from './finding-words.ts';

/** The synced row tells whether a message is starred. Without one, the last choice shows until `item` has caught up. */
export function useStar({ id, isStarred: known }: InboxItem) {
  const t = useFindingWords();
  const inbox = useInbox();
  const synced = useStore(inbox.store, ({ items }) => items?.find((row) => row.id === id)?.isStarred);
  const [chosen, choose] = useState<boolean>();
  if (chosen !== undefined && chosen === known) choose(undefined);
  const isStarred = synced ?? chosen ?? known;

  return {
    isStarred,
    label: t(isStarred ? 'unstar' : 'star'),
    toggle: () => {
      choose(!isStarred);
      void inbox.setStar(id, !isStarred);
    },
  };
}
