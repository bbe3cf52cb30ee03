/**
 * Runs `work` one call at a time. Calls made during a run share a single later run,
 * so each is answered by a run that began after it.
 */
export function coalesce(work: () => Promise<void>) {
  let latest = Promise.resolve();
  let isWaiting = false;

  function run() {
    isWaiting = false;
    return work();
  }

  return () => {
    if (!isWaiting) latest = latest.then(run, run);
    isWaiting = true;
    return latest;
  };
}
