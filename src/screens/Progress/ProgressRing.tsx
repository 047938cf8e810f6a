import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../contexts/theme-context';

const SIZE = 172;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const PERCENTAGE_STYLE = { fontSize: 40, lineHeight: 48 };

export function ProgressRing({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  const percentage = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Export progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="items-center justify-center self-center"
    >
      <View className="-rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - fraction)}
          />
        </Svg>
      </View>
      <AppText variant="display" allowFontScaling={false} className="absolute" style={PERCENTAGE_STYLE}>
        {percentage}%
      </AppText>
    </View>
  );
}
