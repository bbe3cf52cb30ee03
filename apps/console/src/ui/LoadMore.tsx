import { Button, Center } from '@mantine/core';
import { useInViewport } from '@mantine/hooks';
import { useEffect, useEffectEvent } from 'react';
import { useShellWords } from '../shell/words.ts';

const ASK_AGAIN_MS = 300;

interface Pages {
  error: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Ends a long list. Scrolling to it presses it. */
export function LoadMore({ query }: { query: Pages }) {
  const t = useShellWords();
  const { ref, inViewport } = useInViewport();
  const isDue = inViewport && query.hasNextPage && !query.isFetchingNextPage && !query.error;
  const onSeen = useEffectEvent(() => query.fetchNextPage());

  // It asks until a page is on its way, since a list that is being refreshed ignores the request.
  useEffect(() => {
    if (!isDue) return;
    onSeen();
    const timer = setInterval(() => onSeen(), ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isDue]);

  if (!query.hasNextPage) return null;
  return (
    <Center ref={ref} p="sm">
      <Button variant="subtle" loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
        {t('loadMore')}
      </Button>
    </Center>
  );
}
