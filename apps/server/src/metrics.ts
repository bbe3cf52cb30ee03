/** What this process has done since it started. */
export function createMetrics() {
  const attempts: Record<string, Record<string, number>> = {};
  return {
    sends: 0,
    /** By channel, and then by the status in which each left its delivery. */
    attempts,
    countAttempt({ channel, status }: { channel: string; status: string }) {
      const byStatus = (attempts[channel] ??= {});
      byStatus[status] = (byStatus[status] ?? 0) + 1;
    },
  };
}
