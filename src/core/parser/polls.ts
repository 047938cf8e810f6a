import type { PollOption } from '../chat/model';
import type { MessageContent } from './common-content';
import { toAsciiDigits } from './digits';
import { stripMarks } from './direction-marks';

const MIN_OPTION_COUNT = 2;

const TITLE_PATTERN = /^[^\d:：]{1,24}[:：]$/;
const OPTION_PREFIX_PATTERN = /^[^:：]{1,24}[:：]/;
const VOTES_PATTERN = /[(（]([^\d()]{0,24})(\d[\d,. \u00a0\u202f]{0,8})([^\d()]{0,24})[)）]$/;

function parseOption(line: string, prefix: string): PollOption | null {
  const match = line.startsWith(prefix) ? VOTES_PATTERN.exec(toAsciiDigits(line)) : null;
  if (!match || `${match[1]}${match[3]}`.trim() === '') return null;
  return { label: line.slice(prefix.length, -match[0].length).trim(), votes: Number(match[2]?.replace(/\D/g, '')) };
}

/** Reads `POLL:`, a question and `OPTION: label (2 votes)` lines, in any language. */
export function readPoll(body: string): MessageContent | null {
  if (!(body.endsWith(')') || body.endsWith('）')) || !body.includes('\n')) return null;
  const [title = '', ...lines] = stripMarks(body).split('\n');
  const prefix = OPTION_PREFIX_PATTERN.exec(lines.at(-1) ?? '')?.[0];
  // The messenger writes its keywords in capitals, where the script has them.
  if (!prefix || !TITLE_PATTERN.test(title.trim()) || title + prefix !== (title + prefix).toUpperCase()) return null;

  const options = lines.map((line) => parseOption(line.trimEnd(), prefix));
  const questionLineCount = lines.findLastIndex((line, index) => !options[index] && line.trim() !== '') + 1;
  const pollOptions = options.slice(questionLineCount).filter((option) => option !== null);
  if (questionLineCount === 0 || pollOptions.length < MIN_OPTION_COUNT) return null;
  return { kind: 'poll', body: lines.slice(0, questionLineCount).join('\n').trim(), pollOptions };
}

const WEB_TITLE = 'Poll: ';
const WEB_OPTION_PREFIX = '    - ';

/** Reads `Poll: question` and indented options. A web export has no counts. */
export function readWebPoll(body: string): MessageContent | null {
  if (!body.startsWith(WEB_TITLE)) return null;
  const [question = '', ...labels] = body.slice(WEB_TITLE.length).split(`\n${WEB_OPTION_PREFIX}`);
  if (labels.length < MIN_OPTION_COUNT) return null;
  return { kind: 'poll', body: question.trim(), pollOptions: labels.map((label) => ({ label, votes: null })) };
}
