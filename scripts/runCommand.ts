import { ContentError } from './ContentError';

/** Runs the main function of a command and sets a failing exit code if it throws. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof ContentError ? `Error: ${error.message}` : error);
    process.exitCode = 1;
  });
}
