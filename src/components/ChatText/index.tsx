import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../contexts/theme-context';
import type { FormattedText, SpanStyle } from '../../core/chat/model';
import { findMatchRanges } from '../../core/chat/search-folding';
import { getTextDirection } from '../../core/chat/text-direction';
import { splitIntoRuns } from '../../core/chat/text-runs';
import { useOpenLink } from '../../hooks/use-open-link';
import { selectTypeface } from '../../styles/fonts';
import { MAX_FONT_SCALE } from '../AppText';
import { addDirectionMarks } from './add-direction-marks';
import { getDecorationLine, getFontStyle } from './segment-style';
import { splitAtMatches, type TextSegment } from './split-at-matches';

export interface Highlight {
  foldedQuery: string;
  /** True for the match that the search arrows are on. */
  isActive: boolean;
}

interface ChatTextProps extends Pick<TextProps, 'numberOfLines' | 'ellipsizeMode' | 'className'> {
  content: FormattedText | string;
  color: string;
  /** For links and mentions. */
  linkColor?: string;
  fontSize?: number;
  /** Applies to the whole text. */
  emphasis?: 'bold' | 'italic';
  /** The default follows the text's direction. */
  textAlign?: 'left' | 'center';
  highlight?: Highlight | null;
}

/** Draws text from a chat in the direction and the typeface of its script, with its formatting and search matches. */
export function ChatText(props: ChatTextProps) {
  const { content, color, linkColor = color, fontSize = 16, emphasis, textAlign, highlight, ...textProps } = props;
  const { colors } = useTheme();
  const openLink = useOpenLink();

  const formattedText = typeof content === 'string' ? { text: content, spans: [] } : content;
  const { text } = formattedText;
  const typeface = selectTypeface(text);
  const direction = getTextDirection(text);
  const baseStyles: SpanStyle[] = emphasis ? [emphasis] : [];
  const segments = splitAtMatches(splitIntoRuns(formattedText), findMatchRanges(text, highlight?.foldedQuery ?? ''));
  const matchStyle = {
    color: colors.onHighlight,
    backgroundColor: highlight?.isActive ? colors.highlightActive : colors.highlight,
  };

  function renderSegment({ text: segmentText, start, styles, url, isMatch }: TextSegment) {
    if (styles.length === 0 && !isMatch) return segmentText;
    return (
      <Text
        key={start}
        role={url === null ? undefined : 'link'}
        testID={isMatch ? `${highlight?.isActive ? 'active-' : ''}match` : undefined}
        onPress={url === null ? undefined : () => openLink(url)}
        style={[
          getFontStyle(typeface, [...baseStyles, ...styles]),
          { textDecorationLine: getDecorationLine(url !== null, styles) },
          (url !== null || styles.includes('mention')) && { color: linkColor },
          isMatch && matchStyle,
        ]}
      >
        {segmentText}
      </Text>
    );
  }

  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{
        ...getFontStyle(typeface, baseStyles),
        color,
        fontSize,
        lineHeight: Math.round(fontSize * typeface.lineHeightRatio),
        writingDirection: direction,
        textAlign: textAlign ?? (direction === 'rtl' ? 'right' : 'left'),
      }}
    >
      {addDirectionMarks(segments).map(renderSegment)}
    </Text>
  );
}
