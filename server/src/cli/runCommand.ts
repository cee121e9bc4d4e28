import { config as loadDotenv } from 'dotenv';
import { CommandError } from './CommandError';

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
