const LONGEST_PAUSE_MS = 15_000;

/** The jitter keeps every client of a restarted server from returning at once. */
export const retryPause = (failures: number) =>
  Math.min(500 * 2 ** failures, LONGEST_PAUSE_MS) * (0.5 + Math.random() / 2);
