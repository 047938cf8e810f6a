import type { ReportedError } from '../../services/crash-reporter';
import { AppError } from '../errors/app-error';

const CLASS_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;

/** A POSIX code such as `ENOSPC`, or an Expo code such as `ERR_FILE_SYSTEM`. */
const NATIVE_CODE_PATTERN = /^(E[A-Z]{2,12}|ERR_[A-Z_]{1,60})$/;

/** Captures the function name and the position in a script. The script's path is not captured. */
const STACK_FRAME_PATTERN = /^ +at (?:(?:async |new )?([\w$.<>]+) )?.*(?:bundle|\.hbc|\.[jt]sx?)[^ :]*:(\d+:\d+)\)?$/;

const MAX_STACK_FRAME_COUNT = 30;

function readStackFrames({ stack = '', message }: Error): string[] {
  // A stack starts with `<class>: <message>`, and the message's lines could imitate frames. When `message` was changed
  // after the stack was captured, its end is unknown.
  const messageAndFrames = stack.replace(/^\w*(?: \[\w+\])?(?:: )?/, '');
  if (!messageAndFrames.startsWith(`${message}\n`)) return [];
  return messageAndFrames
    .slice(message.length + 1)
    .split('\n', MAX_STACK_FRAME_COUNT)
    .map((line) => STACK_FRAME_PATTERN.exec(line))
    .filter((match) => match !== null)
    .map(([, functionName = 'anonymous', position]) => `${functionName}:${position}`);
}

function readCode(error: Error): string | null {
  if (error instanceof AppError) return error.code;
  return 'code' in error && typeof error.code === 'string' && NATIVE_CODE_PATTERN.test(error.code) ? error.code : null;
}

/** Copies the allow-listed parts of `error`. Its message, paths and other properties can hold chat content. */
export function describeError(error: unknown): ReportedError {
  if (!(error instanceof Error)) return { className: 'NonError', code: null, stackFrames: [] };
  return {
    className: CLASS_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    code: readCode(error),
    stackFrames: readStackFrames(error),
  };
}
