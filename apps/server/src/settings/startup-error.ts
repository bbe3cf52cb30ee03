/** A fault that the person at the terminal can fix from its message alone. */
export class StartupError extends Error {}

const DATABASE_FAULTS: Partial<Record<string, (message: string) => string>> = {
  '42501': (message) =>
    `The user in DATABASE_URL must own its database (${message}): run ALTER DATABASE name OWNER TO user.`,
  '25006': () => 'The database in DATABASE_URL is read-only or a standby: name one that takes writes.',
};

function sentenceFor(error: unknown) {
  if (error instanceof StartupError) return error.message;
  return error instanceof Error && 'code' in error ? DATABASE_FAULTS[String(error.code)]?.(error.message) : undefined;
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
