import { splitAtMatches } from '../../src/components/ChatText/split-at-matches';
import { parseFormattedText } from '../../src/core/chat/formatted-text';
import { findMatchRanges } from '../../src/core/chat/search-folding';
import { splitIntoRuns } from '../../src/core/chat/text-runs';

it('keeps the styles of the runs that a match crosses', () => {
  const content = parseFormattedText('a big *red bus*, a big red');

  const segments = splitAtMatches(splitIntoRuns(content), findMatchRanges(content.text, 'big red'));

  expect(segments.map(({ text, styles, isMatch }) => [text, styles, isMatch])).toEqual([
    ['a ', [], false],
    ['big ', [], true],
    ['red', ['bold'], true],
    [' bus', ['bold'], false],
    [', a ', [], false],
    ['big red', [], true],
  ]);
});
