import { useCallback, useEffect, useState } from 'react';

/** Counts down to a moment rather than by ticks, since timers stop while the reader is away fetching a code. */
export function useCountdown() {
  const [{ endsAt, secondsLeft }, setCountdown] = useState({ endsAt: 0, secondsLeft: 0 });
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const tick = () => setCountdown({ endsAt, secondsLeft: Math.max(0, Math.round((endsAt - Date.now()) / 1000)) });
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  const start = useCallback(
    (seconds: number) => setCountdown({ endsAt: Date.now() + seconds * 1000, secondsLeft: seconds }),
    [],
  );
  return { secondsLeft, start };
}
