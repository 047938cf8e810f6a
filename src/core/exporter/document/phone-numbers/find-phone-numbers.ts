import { createOverlapTest } from '../text-edits';
import { joinBrokenNumbers } from './broken-numbers';
import { replaceLineBreaks } from './digit-lines';
import { containsDigit } from './digit-runs';
import { blankDigitSymbols, blankMarkerSymbols } from './digit-symbols';
import { findLiteralNumbers, type PhoneNumber } from './literal-numbers';
import { mergeNumbers } from './merge-numbers';
import { decodePercentEncoding } from './percent-encoding';
import type { SenderNumberIndex } from './sender-numbers';
import { replaceThousandsSeparators } from './thousands-separators';

const LIST_SEPARATOR_PATTERN = /[,:;|\u060c\u3001\uff0c]/g;

/** `%20` can be an escape or a percent sign before a number, so both readings count. */
function findEncodedOrLiteralNumbers(text: string, senderNumbers: SenderNumberIndex): PhoneNumber[] {
  const literalNumbers = findLiteralNumbers(text, senderNumbers);
  if (!text.includes('%')) return literalNumbers;
  const decodedNumbers = findLiteralNumbers(decodePercentEncoding(text), senderNumbers);
  const isDecodedNumber = createOverlapTest(text.length, decodedNumbers);
  return [...decodedNumbers, ...literalNumbers.filter((number) => !isDecodedNumber(number))];
}

/** A list separator ends an unknown number, as in `12:30, 14:45`, but it does not conceal a sender's number. */
function findInterruptedSenderNumbers(text: string, senderNumbers: SenderNumberIndex): PhoneNumber[] {
  if (senderNumbers.isEmpty) return [];
  const joinedText = replaceLineBreaks(text).replace(LIST_SEPARATOR_PATTERN, ' ');
  if (joinedText === text) return [];
  return findLiteralNumbers(joinedText, senderNumbers).filter(
    ({ start, end, participant }) => participant && joinedText.slice(start, end) !== text.slice(start, end),
  );
}

/**
 * Finds every run of at least `MIN_DIGIT_COUNT` digits, except dates and generated file names, in linear time. A
 * sender's number is found even where it has the form of a date. Two results can overlap.
 */
export function findPhoneNumbers(text: string, senderNumbers: SenderNumberIndex): PhoneNumber[] {
  if (!containsDigit(text)) return [];
  const spacedText = replaceThousandsSeparators(text);
  const plainText = blankDigitSymbols(spacedText);
  const numbers = [
    ...findInterruptedSenderNumbers(plainText, senderNumbers),
    ...findEncodedOrLiteralNumbers(plainText, senderNumbers),
  ];
  const joinedText = joinBrokenNumbers(plainText === spacedText ? spacedText : blankMarkerSymbols(spacedText));
  if (joinedText === plainText) return numbers;
  return mergeNumbers(joinedText, numbers, [
    ...findInterruptedSenderNumbers(joinedText, senderNumbers),
    ...findLiteralNumbers(joinedText, senderNumbers),
  ]);
}
