import type { InboxList } from '@multipush/client/inbox/use-inbox-list';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { NavigationType, useNavigationType, useParams } from 'react-router';
import { useLoadDownTo } from './useLoadDownTo.ts';

const KEY = 'multipush.console.inbox-place';

/** Brings the list back to where it was scrolled, after Reload or Back. `ref` goes on the parent of its rows. */
export function useScrollPlace(list: InboxList) {
  const ref = useRef<HTMLDivElement>(null);
  const isReturn = useNavigationType() === NavigationType.Pop;
  const { id } = useParams();
  // An open message brings its own row into view.
  const [seq] = useState(() => (isReturn && !id && Number(sessionStorage.getItem(KEY))) || undefined);
  const index = seq ? (list.data?.findIndex((item) => item.seq <= seq) ?? -1) : -1;
  const hasReturned = useRef(false);

  useLoadDownTo(list, seq);
  useEffect(() => {
    if (index < 0 || hasReturned.current) return;
    hasReturned.current = true;
    const row = ref.current?.children[index];
    row?.scrollIntoView();
    // The rows around it get their true heights only once they have been drawn.
    requestAnimationFrame(() => requestAnimationFrame(() => row?.scrollIntoView()));
  }, [index]);

  function firstInSight() {
    const top = ref.current?.parentElement?.getBoundingClientRect().top ?? 0;
    const rows = [...(ref.current?.children ?? [])];
    return list.data?.[rows.findIndex((row) => row.getBoundingClientRect().top + row.clientHeight / 2 > top)];
  }

  const remember = useEffectEvent(() => {
    const first = firstInSight();
    // The top stays the top, so that what arrives meanwhile is in sight.
    sessionStorage.setItem(KEY, first && first !== list.data?.[0] ? String(first.seq) : '');
  });

  useLayoutEffect(() => {
    const onLeave = () => remember();
    addEventListener('pagehide', onLeave);
    return () => {
      removeEventListener('pagehide', onLeave);
      onLeave();
    };
  }, []);

  return { ref, firstInSight };
}
