import type { Notifications } from './platform.ts';

/** Holds a tap on a notification until the app has got far enough to open the message. */
export function createTaps() {
  let listener: ((messageId: unknown) => void) | undefined;
  let held: unknown;

  function report(messageId: unknown) {
    if (listener) listener(messageId);
    else held = messageId ?? held;
  }

  const onTap: Notifications['onTap'] = (next) => {
    listener = next;
    if (held) next(held);
    held = undefined;
    return () => (listener = undefined);
  };

  return { report, onTap };
}
