import { useState } from 'react';
import { useParams } from 'react-router';

/**
 * The item that a `Split` shows. The address names it, and no other stands in for one that is gone.
 * An address that names none shows the first, which stays open when another moves above it.
 */
export function useCurrent<Item extends { id: string }>(items: Item[] | undefined) {
  const { id } = useParams();
  const [shownId, setShownId] = useState<string>();
  const wanted = items?.find((item) => item.id === (id ?? shownId));
  const current = id ? wanted : (wanted ?? items?.[0]);
  if (current?.id !== shownId) setShownId(current?.id);
  return { current, isGone: Boolean(id && items && !current) };
}
