import { Button, Center } from '@mantine/core';
import { useInViewport } from '@mantine/hooks';
import { useEffect, useEffectEvent } from 'react';
import { useShellWords } from '../shell/words.ts';

interface Pages {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Ends a long list. Scrolling to it presses it. */
export function LoadMore({ query }: { query: Pages }) {
  const t = useShellWords();
  const { ref, inViewport } = useInViewport();
  const onSeen = useEffectEvent(() => query.fetchNextPage());

  useEffect(() => {
    if (inViewport) onSeen();
  }, [inViewport]);

  if (!query.hasNextPage) return null;
  return (
    <Center ref={ref} p="sm">
      <Button variant="subtle" loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
        {t('loadMore')}
      </Button>
    </Center>
  );
}
