import { useWindowEvent } from '@mantine/hooks';

/** By the character typed, so that they hold on any keyboard layout. */
export const shortcuts = [
  { action: 'older', keys: ['j', 'ArrowDown'], caps: ['J', '↓'] },
  { action: 'newer', keys: ['k', 'ArrowUp'], caps: ['K', '↑'] },
  { action: 'pageDown', keys: ['Space', 'PageDown'], caps: ['Space'] },
  { action: 'pageUp', keys: ['Shift+Space', 'PageUp'], caps: ['⇧ Space'] },
  { action: 'link', keys: ['o'], caps: ['O'] },
  { action: 'star', keys: ['s'], caps: ['S'] },
  { action: 'select', keys: ['x'], caps: ['X'] },
  { action: 'remove', keys: ['#', 'Delete', 'Backspace'], caps: ['#', 'Del'] },
  { action: 'close', keys: ['Escape'], caps: ['Esc'] },
  { action: 'search', keys: ['/'], caps: ['/'] },
  { action: 'readAll', keys: ['a'], caps: ['A'] },
  { action: 'help', keys: ['?'], caps: ['?'] },
] as const;

function keyOf({ key, shiftKey }: KeyboardEvent) {
  if (key === ' ') return shiftKey ? 'Shift+Space' : 'Space';
  return key.length === 1 ? key.toLowerCase() : key;
}

const POPUPS = '[role=dialog], [role=menu]';

/** The elements that have a use of their own for a key. A focused pane, or a body's frame, scrolls by itself. */
function takersOf(key: string) {
  if (key.endsWith('Space')) return 'input, textarea, select, iframe, button';
  if (/^(Arrow|Page)/.test(key)) return 'input, textarea, select, iframe, div[tabindex]';
  return 'input:not([type=radio]), textarea';
}

export function useShortcuts(handlers: Partial<Record<(typeof shortcuts)[number]['action'], () => unknown>>) {
  useWindowEvent('keydown', (event) => {
    const { target, ctrlKey, metaKey, altKey } = event;
    const key = keyOf(event);
    // The Escape that closes a dialog arrives here when that has already left the page.
    const isTaken = target instanceof Element && (target.matches(takersOf(key)) || target.closest(POPUPS));
    if (ctrlKey || metaKey || altKey || isTaken || document.querySelector(POPUPS)) return;

    const pressed = shortcuts.find(({ keys }) => keys.some((candidate) => candidate === key));
    const handle = pressed && handlers[pressed.action];
    if (!handle) return;
    event.preventDefault();
    if (target instanceof HTMLSelectElement) target.blur();
    handle();
  });
}
