import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AppError, type ErrorCode } from '../../src/core/errors/app-error';
import { ERROR_TEXTS } from '../../src/core/errors/error-texts';
import { createNodeServices } from '../node/create-node-services';
import { exitOnSignals, runCommand } from './arguments';
import { convertChat } from './convert-chat';
import { CONVERT_USAGE, parseConvertRequest } from './convert-request';
import { deleteOnExit } from './output-file';

/** The advice for these codes does not tell a developer the cause, such as a missing Chromium. */
const CODES_WITH_DETAILS: readonly ErrorCode[] = ['sourceUnreadable', 'printFailed', 'unexpected'];

function printRefusal({ code, message }: AppError): void {
  console.error(`${ERROR_TEXTS[code].title}\n${ERROR_TEXTS[code].advice}`);
  if (CODES_WITH_DETAILS.includes(code)) console.error(message);
}

async function runConvert(args: string[]): Promise<void> {
  const request = await parseConvertRequest(args);
  exitOnSignals();
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'chatfolio-convert-'));
  deleteOnExit(rootDirectory);
  const services = createNodeServices(rootDirectory);
  try {
    const timings = await convertChat(services, request);
    if (request.hasTimings) console.error(JSON.stringify(timings));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    printRefusal(error);
    process.exitCode = 1;
  } finally {
    await services.printer.close();
  }
}

runCommand(runConvert, CONVERT_USAGE);
