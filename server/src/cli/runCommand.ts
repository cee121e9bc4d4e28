import { config as loadDotenv } from 'dotenv';

/** A failure that the operator can correct. It is printed as one line, without a stack trace. */
export class CommandError extends Error {
  override name = 'CommandError';
}

/** Runs an entry point with the variables of `.env`, and exits with status 1 if it fails. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  loadDotenv({ quiet: true });
  try {
    await command();
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exit(1);
  }
}
