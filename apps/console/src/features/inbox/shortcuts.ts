import { useWindowEvent } from '@mantine/hooks';

/** By the character typed, so that they hold on any keyboard layout. */
export const shortcuts = [
  { action: 'older', keys: ['j', 'ArrowDown'], caps: ['J', '↓'] },
  { action: 'newer', keys: ['k', 'ArrowUp'], caps: ['K', '↑'] },
  { action: 'link', keys: ['o'], caps: ['O'] },
  { action: 'remove', keys: ['#', 'Delete', 'Backspace'], caps: ['#', 'Del'] },
  { action: 'close', keys: ['Escape'], caps: ['Esc'] },
  { action: 'search', keys: ['/'], caps: ['/'] },
  { action: 'readAll', keys: ['a'], caps: ['A'] },
  { action: 'help', keys: ['?'], caps: ['?'] },
] as const;

const TAKES_KEYS = 'input:not([type=radio]), textarea, select, [role=menu]';

export function useShortcuts(handlers: Partial<Record<(typeof shortcuts)[number]['action'], () => unknown>>) {
  useWindowEvent('keydown', (event) => {
    const key = event.key.length === 1 ? event.key.toLowerCase() : event.key;
    const isTaken =
      event.target instanceof Element &&
      event.target.closest(key.startsWith('Arrow') ? `${TAKES_KEYS}, input` : TAKES_KEYS);
    if (event.ctrlKey || event.metaKey || event.altKey || isTaken || document.querySelector('[role=dialog]')) return;

    const pressed = shortcuts.find(({ keys }) => keys.some((candidate) => candidate === key));
    const handle = pressed && handlers[pressed.action];
    if (!handle) return;
    event.preventDefault();
    handle();
  });
}
