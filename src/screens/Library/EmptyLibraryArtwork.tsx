import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/theme-context';
import { getColors } from '../../styles/colors';

/** Paper is white in both themes. */
const PAPER_COLORS = getColors('light');

/** A chat bubble in front of two printed pages. */
export function EmptyLibraryArtwork() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={220} height={172} viewBox="0 0 220 172">
        <Circle cx={110} cy={84} r={76} fill={colors.accentSubtle} />
        <Rect
          x={104}
          y={26}
          width={88}
          height={116}
          rx={10}
          fill={colors.accent}
          opacity={0.45}
          transform="rotate(17 148 84)"
        />
        <G transform="rotate(6 138 82)">
          <Rect x={92} y={21} width={92} height={122} rx={10} fill={PAPER_COLORS.card} stroke={PAPER_COLORS.border} />
          <Rect x={103} y={36} width={46} height={12} rx={6} fill={PAPER_COLORS.border} />
          <Rect x={125} y={56} width={48} height={12} rx={6} fill={colors.accent} />
          <Rect x={103} y={76} width={54} height={22} rx={7} fill={PAPER_COLORS.border} />
          <Rect x={137} y={106} width={36} height={12} rx={6} fill={colors.accent} />
          <Rect x={131} y={130} width={14} height={3} rx={1.5} fill={PAPER_COLORS.border} />
        </G>
        <Path
          d="M42 58h58a15 15 0 0 1 15 15v22a15 15 0 0 1-15 15H58l-19 14a2 2 0 0 1-3-2l3-12.3A15 15 0 0 1 27 95V73a15 15 0 0 1 15-15z"
          fill={colors.accentFill}
        />
        {[53, 71, 89].map((centerX) => (
          <Circle key={centerX} cx={centerX} cy={84} r={5} fill={colors.onAccent} />
        ))}
        <Path d="M40 20q1.5 8.5 10 10-8.5 1.5-10 10-1.5-8.5-10-10 8.5-1.5 10-10z" fill={colors.highlight} />
        <Circle cx={62} cy={156} r={3} fill={colors.accent} />
      </Svg>
    </View>
  );
}
