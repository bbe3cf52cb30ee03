/** A fault that the person at the terminal can fix from its message alone. */
export class StartupError extends Error {}

const INSUFFICIENT_PRIVILEGE = '42501';

function sentenceFor(error: unknown) {
  if (error instanceof StartupError) return error.message;
  if (!(error instanceof Error && 'code' in error && error.code === INSUFFICIENT_PRIVILEGE)) return undefined;
  return `The user in DATABASE_URL must own its database (${error.message}): run ALTER DATABASE name OWNER TO user.`;
}

/** Runs an entry point, printing such a fault as a sentence rather than as a stack. */
export async function runEntry(main: () => Promise<void>) {
  try {
    await main();
  } catch (error) {
    console.error(sentenceFor(error) ?? error);
    process.exit(1);
  }
}
