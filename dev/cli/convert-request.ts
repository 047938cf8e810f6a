import { DEFAULT_EXPORT_OPTIONS, EXPORT_FORMATS, type ExportOptions } from '../../src/core/exporter/export-options';
import { parseChoice, parseCommandLine, resolveUserPath, UsageError } from './arguments';
import { checkOutputPath } from './output-file';

const FORMATS = ['json', ...EXPORT_FORMATS] as const;

export const CONVERT_USAGE = `Usage: npm run -s convert -- <zip, text file or directory> --format json|web|pdf [flags]

  --output <path>          Required for web and pdf. Without it, json prints to stdout
  --locale <tag>           The device locale. Default: en-GB
  --options <json>         Export options over the defaults, such as '{"hideNumbers":true,"from":"2024-03-15"}'
  --participant <sender>   Include only this sender. Repeatable
  --timings                Print parseMs and exportMs on stderr`;

export interface ConvertRequest {
  inputPath: string;
  format: (typeof FORMATS)[number];
  /** Null is stdout. */
  outputPath: string | null;
  locale: string;
  options: ExportOptions;
  participantNames: string[];
  hasTimings: boolean;
}

function parseLocale(tag: string): string {
  try {
    return new Intl.Locale(tag).toString();
  } catch {
    throw new UsageError(`--locale must be a language tag such as en-GB; received "${tag}".`);
  }
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new UsageError(`--options must be JSON; received ${json}\n${String(error)}`);
  }
}

async function parseOptionOverrides(json: string): Promise<Partial<ExportOptions>> {
  // zod is slow to load, so a run without --options does not import it.
  const { exportOptionsSchema } = await import('../../src/core/exporter/export-options-schema');
  const result = exportOptionsSchema.partial().safeParse(parseJson(json));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${['--options', ...path].join('.')}: ${message}`);
  throw new UsageError(lines.join('\n'));
}

function checkCombination({ format, outputPath, participantNames }: ConvertRequest, overrides: Partial<ExportOptions>) {
  if (format !== 'json' && outputPath === null) throw new UsageError(`--format ${format} requires --output.`);
  if (overrides.format && overrides.format !== format) {
    throw new UsageError(`--options.format "${overrides.format}" contradicts --format ${format}.`);
  }
  if (overrides.participantIds && participantNames.length > 0) {
    throw new UsageError('--participant and --options.participantIds exclude each other.');
  }
  if (format === 'json' && overrides.hideNumbers) {
    throw new UsageError('--format json prints the chat as it was read, so it cannot apply --options.hideNumbers.');
  }
}

export async function parseConvertRequest(args: string[]): Promise<ConvertRequest> {
  const { values, positionals } = parseCommandLine(args, {
    format: { type: 'string' },
    output: { type: 'string' },
    locale: { type: 'string', default: 'en-GB' },
    options: { type: 'string' },
    participant: { type: 'string', multiple: true, default: [] },
    timings: { type: 'boolean', default: false },
  });
  const [input] = positionals;
  if (!input || positionals.length > 1) {
    throw new UsageError(`Expected one input path; received ${JSON.stringify(positionals)}.`);
  }

  const format = parseChoice('--format', values.format, FORMATS);
  const overrides = values.options === undefined ? {} : await parseOptionOverrides(values.options);
  const request: ConvertRequest = {
    inputPath: resolveUserPath(input),
    format,
    outputPath: values.output === undefined ? null : resolveUserPath(values.output),
    locale: parseLocale(values.locale),
    options: { ...DEFAULT_EXPORT_OPTIONS, ...overrides, ...(format !== 'json' && { format }) },
    participantNames: values.participant,
    hasTimings: values.timings,
  };
  checkCombination(request, overrides);
  if (request.outputPath !== null) checkOutputPath(request.outputPath, request.inputPath);
  return request;
}
