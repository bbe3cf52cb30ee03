import type { ReactNode } from 'react';

function reveal(element: HTMLElement | null) {
  element?.scrollIntoView({ block: 'nearest' });
}

/** For the result of an action: scrolls into sight as it appears, with room for a row of buttons below. */
export const Revealed = ({ children }: { children: ReactNode }) => (
  <div ref={reveal} style={{ scrollMarginBlock: '24px 80px' }}>
    {children}
  </div>
);
