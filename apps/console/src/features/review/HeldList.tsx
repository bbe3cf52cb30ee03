import { Button } from '@mantine/core';
import { type Held, useHeldList } from '@multipush/client/review/use-held-list';
import { useReviewWords } from '@multipush/client/review/words';
import type { ComponentType } from 'react';
import { EmptyState, type EmptyStateProps } from '../../ui/EmptyState.tsx';

interface Props<Item> {
  items: Item[];
  versionOf: (item: Item) => string;
  card: ComponentType<Held<Item>>;
  empty: EmptyStateProps;
}

/** Cards that neither move nor change until the reviewer asks. */
export function HeldList<Item extends { id: string }>({ items, versionOf, card: Card, empty }: Props<Item>) {
  const t = useReviewWords();
  const { held, catchUp } = useHeldList(items, versionOf);
  if (held.length === 0) return <EmptyState {...empty} />;
  return (
    <>
      {held.map((entry) => (
        <Card key={entry.item.id} {...entry} />
      ))}
      {catchUp && (
        <Button variant="subtle" mx="auto" onClick={catchUp}>
          {t('catchUp')}
        </Button>
      )}
    </>
  );
}
