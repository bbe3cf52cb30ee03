export const BATCH_SIZE = 500;

/** Repeats a step that handles up to BATCH_SIZE rows and says how many, so that no lock is held for long. */
export async function inBatches(step: () => Promise<number>) {
  while ((await step()) >= BATCH_SIZE);
}
