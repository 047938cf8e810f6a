import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../..');

const SCRIPT_ARGUMENTS = {
  convert: ['dev/cli/start-convert.js'],
  sample: ['--require', './dev/load-typescript.js', 'dev/cli/sample.ts'],
};

type Script = keyof typeof SCRIPT_ARGUMENTS;

/** Returns a directory to call the CLI from. Its subdirectory `tmp` is the CLI's temporary directory. */
export function createCallerDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'chatfolio-cli-'));
  mkdirSync(path.join(directory, 'tmp'));
  return directory;
}

/** Starts the process as `npm run` does from `directory`. */
export function startCli(script: Script, directory: string, args: string[], env = {}): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, [...SCRIPT_ARGUMENTS[script], ...args], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, INIT_CWD: directory, TMPDIR: path.join(directory, 'tmp'), ...env },
  });
}

export async function runCli(script: Script, directory: string, args: string[], env = {}) {
  const child = startCli(script, directory, args, env);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { exitCode: child.exitCode, stdout, stderr };
}
