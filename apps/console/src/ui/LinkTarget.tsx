import type { ReactNode } from 'react';
import { useLocation } from 'react-router';

const READER_EVENTS = ['pointerdown', 'wheel', 'keydown'];

/** Until the reader takes over, since what loads above would push it out of sight again. */
function keepInSight(target: HTMLDivElement) {
  const observer = new ResizeObserver(() => target.scrollIntoView());
  function stop() {
    observer.disconnect();
    for (const type of READER_EVENTS) removeEventListener(type, stop);
  }
  target.focus({ preventScroll: true });
  observer.observe(target.parentElement ?? target);
  for (const type of READER_EVENTS) addEventListener(type, stop);
  return stop;
}

/** A part of a long page that a link ending in `#name` leads to. */
export function LinkTarget({ name, children }: { name: string; children: ReactNode }) {
  const isSought = useLocation().hash === `#${name}`;
  return (
    <div
      ref={isSought ? keepInSight : undefined}
      tabIndex={isSought ? -1 : undefined}
      style={{ scrollMarginTop: 16, outline: 'none' }}
    >
      {children}
    </div>
  );
}
