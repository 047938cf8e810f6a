import {
  DEFAULT_SAMPLE_OPTIONS,
  SAMPLE_CONTAINERS,
  SAMPLE_LANGUAGES,
  SAMPLE_MEDIA_MODES,
  SAMPLE_PLATFORMS,
} from '../samples/model';
import { SAMPLE_PRESETS } from '../samples/presets';
import { writeSampleExport } from '../samples/write-sample-export';
import { parseChoice, parseCommandLine, resolveUserPath, runCommand, UsageError } from './arguments';

const USAGE = `Usage: npm run -s sample -- <preset> [flags]

Presets:
${SAMPLE_PRESETS.map(({ id, description }) => `  ${id.padEnd(15)}${description}`).join('\n')}

Flags, which override the preset:
  --output <directory>   Default: the current directory
  --messages <count>
  --seed <integer>
  --platform ${SAMPLE_PLATFORMS.join('|')}
  --language ${SAMPLE_LANGUAGES.join('|')}
  --media ${SAMPLE_MEDIA_MODES.join('|')}
  --container ${SAMPLE_CONTAINERS.join('|')}`;

function parsePositiveInteger(name: string, value: string): number {
  if (!/^[1-9]\d{0,8}$/.test(value)) throw new UsageError(`${name} must be a positive integer; received "${value}".`);
  return Number(value);
}

async function writeSample(args: string[]): Promise<void> {
  const { values, positionals } = parseCommandLine(args, {
    output: { type: 'string', default: '.' },
    messages: { type: 'string' },
    seed: { type: 'string' },
    platform: { type: 'string' },
    language: { type: 'string' },
    media: { type: 'string' },
    container: { type: 'string' },
  });
  const preset = SAMPLE_PRESETS.find(({ id }) => id === positionals[0]);
  if (!preset || positionals.length > 1) {
    throw new UsageError(`Expected one preset; received ${JSON.stringify(positionals)}.`);
  }

  const defaults = { ...DEFAULT_SAMPLE_OPTIONS, ...preset.options };
  const options = {
    ...defaults,
    messageCount: parsePositiveInteger('--messages', values.messages ?? String(defaults.messageCount)),
    seed: parsePositiveInteger('--seed', values.seed ?? String(defaults.seed)),
    platform: parseChoice('--platform', values.platform ?? defaults.platform, SAMPLE_PLATFORMS),
    language: parseChoice('--language', values.language ?? defaults.language, SAMPLE_LANGUAGES),
    media: parseChoice('--media', values.media ?? defaults.media, SAMPLE_MEDIA_MODES),
    container: parseChoice('--container', values.container ?? defaults.container, SAMPLE_CONTAINERS),
  };
  console.log(await writeSampleExport(options, resolveUserPath(values.output)));
}

runCommand(writeSample, USAGE);
