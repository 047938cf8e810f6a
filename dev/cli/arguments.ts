import { constants } from 'node:os';
import path from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';

/** A mistake in the command line. */
export class UsageError extends Error {}

export function parseCommandLine<Options extends ParseArgsConfig['options']>(args: string[], options: Options) {
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw new UsageError(error instanceof Error ? error.message : String(error));
  }
}

export function parseChoice<Choice extends string>(
  name: string,
  value: string | undefined,
  choices: readonly Choice[],
) {
  const choice = choices.find((candidate) => candidate === value);
  if (choice !== undefined) return choice;
  const received = value === undefined ? 'it is missing' : `received "${value}"`;
  throw new UsageError(`${name} must be one of ${choices.join(', ')}; ${received}.`);
}

/** `npm run` changes to the package root and keeps the caller's directory in `INIT_CWD`. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}

/** A signal's default action ends the process without the `exit` event that deletes the temporary files. */
export function exitOnSignals(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
}

/** Runs a command. A `UsageError` prints its message and `usage`, and sets the exit code 1. */
export function runCommand(command: (args: string[]) => Promise<void>, usage: string): void {
  command(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof UsageError ? `${error.message}\n\n${usage}` : error);
    process.exitCode = 1;
  });
}
