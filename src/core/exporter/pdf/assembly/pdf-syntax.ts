import { PDFHexString } from '@cantoo/pdf-lib';

/** An indirect reference into the output file, such as `12 0 R`. */
export type Reference = `${number} 0 R`;

/** Formats operands with at most three decimals, which also avoids exponent notation. */
export function formatOperands(...values: number[]): string {
  return values.map((value) => Math.round(value * 1000) / 1000).join(' ');
}

/** Encodes any Unicode text as a PDF text string. */
export function formatTextString(text: string): string {
  return PDFHexString.fromText(text).toString();
}

/** Encodes printable ASCII as a PDF literal string. */
export function formatLiteralString(text: string): string {
  return `(${text.replace(/[\\()]/g, '\\$&')})`;
}
