/** Holds a tap on a notification until the app has got far enough to open the message. */
export function createTaps<Tap = unknown>() {
  let listener: ((tap: Tap) => void) | undefined;
  let held: Tap | undefined;

  function report(tap: Tap) {
    if (listener) listener(tap);
    else held = tap ?? held;
  }

  function onTap(next: (tap: Tap) => void) {
    listener = next;
    if (held) next(held);
    held = undefined;
    return () => (listener = undefined);
  }

  return { report, onTap };
}
