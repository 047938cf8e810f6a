import type { PropsWithChildren } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { getColors } from '../../styles/colors';

// A thumbnail shows the exported file, so its colours do not follow the app's theme.
const LIGHT = getColors('light');
const DARK = getColors('dark');

const WIDTH = 64;
const HEIGHT = 88;
const MARGIN = 7;

/** The relative widths of the bubbles. An odd index is an own message. */
const BUBBLE_WIDTHS = [0.62, 0.58, 0.72, 0.48, 0.62, 0.56, 0.7];

const createRange = (length: number) => Array.from({ length }, (_, index) => index);

function Page({ color = LIGHT.surface, children }: PropsWithChildren<{ color?: string }>) {
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect x={0.5} y={0.5} width={WIDTH - 1} height={HEIGHT - 1} rx={5} fill={color} stroke={LIGHT.border} />
      {children}
    </Svg>
  );
}

interface BubbleColumnProps {
  x?: number;
  width?: number;
  count?: number;
  radius?: number;
  otherColor?: string;
  ownColor?: string;
}

function BubbleColumn(props: BubbleColumnProps) {
  const { x = MARGIN, width = WIDTH - 2 * MARGIN, count = 5, radius = 3.5 } = props;
  const { otherColor = LIGHT.border, ownColor = DARK.accent } = props;
  const rowHeight = (HEIGHT - 2 * MARGIN) / count;
  return BUBBLE_WIDTHS.slice(0, count).map((relativeWidth, index) => {
    const isOwn = index % 2 === 1;
    return (
      <Rect
        key={index}
        x={isOwn ? x + width * (1 - relativeWidth) : x}
        y={MARGIN + rowHeight * (index + 0.17)}
        width={width * relativeWidth}
        height={rowHeight * 0.66}
        rx={radius}
        fill={isOwn ? ownColor : otherColor}
      />
    );
  });
}

export function BubblesThumbnail() {
  return (
    <Page>
      <BubbleColumn />
    </Page>
  );
}

export function TwoColumnThumbnail() {
  return (
    <Page>
      <BubbleColumn x={6} width={23} count={7} />
      <Rect x={WIDTH / 2 - 0.5} y={MARGIN} width={1} height={HEIGHT - 2 * MARGIN} fill={LIGHT.border} />
      <BubbleColumn x={35} width={23} count={7} />
    </Page>
  );
}

export function TableThumbnail() {
  return (
    <Page>
      {createRange(11).map((index) => (
        <G key={index} transform={`translate(${MARGIN} ${9 + index * 6.7})`}>
          <Rect width={9} height={2.4} rx={1} fill={DARK.textMuted} />
          <Rect x={12} width={9} height={2.4} rx={1} fill={DARK.accent} />
          <Rect x={24} width={26 - (index % 3) * 6} height={2.4} rx={1} fill={LIGHT.border} />
        </G>
      ))}
    </Page>
  );
}

export function ElegantThumbnail() {
  return (
    <Page color="#FBF7EF">
      <Rect x={18} y={10} width={28} height={4} rx={1} fill="#3B3328" />
      <Circle cx={WIDTH / 2} cy={20} r={1.5} fill="#8C2F39" />
      {createRange(3).map((index) => (
        <G key={index} transform={`translate(10 ${28 + index * 18})`}>
          <Rect width={13} height={2.4} rx={1} fill="#8C2F39" />
          <Rect y={5} width={44} height={2} rx={1} fill="#D9D0BF" />
          <Rect y={9.5} width={36 - index * 6} height={2} rx={1} fill="#D9D0BF" />
        </G>
      ))}
    </Page>
  );
}

export function DarkThumbnail() {
  return (
    <Page color={DARK.background}>
      <BubbleColumn otherColor={DARK.border} ownColor={DARK.accentFill} />
    </Page>
  );
}

export function IosThumbnail() {
  return (
    <Page>
      <BubbleColumn radius={5} otherColor="#E5E5EA" ownColor="#0A7AFF" />
    </Page>
  );
}
