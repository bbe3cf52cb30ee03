/** A fault that the person at the terminal can fix from its message alone. */
export class StartupError extends Error {}

/** Runs an entry point, printing a StartupError as its sentence rather than as a stack. */
export async function runEntry(main: () => Promise<void>) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
