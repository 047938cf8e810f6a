import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { SampleOptions } from '../../dev/samples/model';
import { writeSampleExport } from '../../dev/samples/write-sample-export';
import type { ExportFormat } from '../../src/core/exporter/export-options';

/** Converts a generated chat with the `convert` command, and returns the content of the file. */
export async function exportSample(sampleOptions: Partial<SampleOptions>, format: ExportFormat): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'chatfolio-test-'));
  try {
    const outputPath = path.join(directory, 'output');
    const convertArguments = [
      await writeSampleExport(sampleOptions, directory),
      '--format',
      format,
      '--output',
      outputPath,
    ];
    await promisify(execFile)(process.execPath, ['dev/cli/start-convert.js', ...convertArguments], {
      cwd: path.join(__dirname, '../..'),
    });
    return await readFile(outputPath);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
