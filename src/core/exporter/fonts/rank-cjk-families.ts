import { CJK_FAMILIES, type CjkFamily } from './font-families';

/** The part of a `DocumentEntry` that the ranking reads. */
export type TextEntry = { type: 'gap' } | { type: 'message'; content: { text: string } };

const SAMPLE_MESSAGE_COUNT = 300;
const SAMPLE_TEXT_LENGTH = 500;

const CJK_PATTERN = /[\u3041-\u30FF\u3131-\u318E\u4E00-\u9FFF\uAC00-\uD7A3]/;

/** Frequent characters that only one of the writing systems uses. */
const MARKER_PATTERNS: Record<CjkFamily, RegExp> = {
  'Noto Sans SC': /[这们说个时为对没过还吗么样见现开关问发东车买谢给话请让]/g,
  'Noto Sans TC': /[這們說來會對沒還嗎麼樣關發點學國裡讓妳覺應嘅咗喺]/g,
  'Noto Sans JP': /[\u3041-\u3096\u30A1-\u30FA]/g,
  'Noto Sans KR': /[\u3131-\u318E\uAC00-\uD7A3]/g,
};

function sampleCjkText(entries: readonly TextEntry[]): string {
  const texts: string[] = [];
  for (const entry of entries) {
    if (entry.type !== 'message' || !CJK_PATTERN.test(entry.content.text)) continue;
    if (texts.push(entry.content.text.slice(0, SAMPLE_TEXT_LENGTH)) === SAMPLE_MESSAGE_COUNT) break;
  }
  return texts.join('');
}

/** The languages share Han characters but draw them differently, so the family of the chat's language comes first. */
export function rankCjkFamilies(entries: readonly TextEntry[]): CjkFamily[] {
  const sample = sampleCjkText(entries);
  return CJK_FAMILIES.map((family) => ({ family, markerCount: sample.match(MARKER_PATTERNS[family])?.length ?? 0 }))
    .sort((first, second) => second.markerCount - first.markerCount)
    .map(({ family }) => family);
}
