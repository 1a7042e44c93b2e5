/** A failure that the operator fixes from its message alone. */
export class StartupError extends Error {}

/** Runs a program's entry function. A `StartupError` prints without a stack trace and exits with 1. */
export async function runProgram(entryFunction: () => Promise<void>): Promise<void> {
  try {
    await entryFunction();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
