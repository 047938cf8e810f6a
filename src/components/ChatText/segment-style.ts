import type { TextStyle } from 'react-native';

import type { SpanStyle } from '../../core/chat/model';
import { MONO_FONT_FAMILY, type Typeface } from '../../styles/fonts';

export function getFontStyle(typeface: Typeface, styles: readonly SpanStyle[]): TextStyle {
  if (styles.includes('mono')) return { fontFamily: MONO_FONT_FAMILY };
  const weight = styles.includes('bold') || styles.includes('mention') ? 'bold' : 'regular';
  if (!styles.includes('italic')) return { fontFamily: typeface[weight] };
  return typeface.italic
    ? { fontFamily: typeface.italic[weight] }
    : { fontFamily: typeface[weight], fontStyle: 'italic' };
}

export function getDecorationLine(isLink: boolean, styles: readonly SpanStyle[]): TextStyle['textDecorationLine'] {
  if (styles.includes('strike')) return isLink ? 'underline line-through' : 'line-through';
  return isLink ? 'underline' : 'none';
}
