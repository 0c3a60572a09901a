import { OperatorError } from './operator-error.ts';

/** Runs the body of a command-line entry point, and exits with status 1 if it fails. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
