import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { CalendarDate } from '../../../core/chat/model';
import { formatShortDate } from '../../../core/format/dates';
import { useThumbDrag } from './use-thumb-drag';

interface ScrollThumbProps {
  /** The position in the whole chat, from 0 to 1. */
  fraction: number;
  isScrolling: boolean;
  getDate(fraction: number): CalendarDate;
  onSeek(fraction: number): void;
}

const THUMB_HEIGHT = 52;
const styles = StyleSheet.create({
  track: { position: 'absolute', top: 8, right: 0, bottom: 8, left: 0, pointerEvents: 'box-none' },
});

/**
 * A thin bar that becomes a handle while the list scrolls. Only the handle takes touches, because it covers the edge of
 * the bubbles. Screen readers use Jump to date.
 */
export function ScrollThumb({ fraction, isScrolling, getDate, onSeek }: ScrollThumbProps) {
  const [trackHeight, setTrackHeight] = useState(0);
  const travelDistance = Math.max(1, trackHeight - THUMB_HEIGHT);
  const { isPressed, dragFraction, responderProps } = useThumbDrag({ fraction, travelDistance, onSeek });
  const thumbFraction = dragFraction ?? fraction;
  const thumbStyle = { top: thumbFraction * travelDistance, height: THUMB_HEIGHT };

  return (
    <View
      aria-hidden
      testID="scroll-track"
      style={styles.track}
      onLayout={({ nativeEvent }) => setTrackHeight(nativeEvent.layout.height)}
    >
      {isPressed && (
        <View className="pointer-events-none absolute right-16 select-none justify-center" style={thumbStyle}>
          <View className="rounded-full border-2 border-background bg-text px-4 py-2">
            <AppText variant="bodyStrong" tone="background">
              {formatShortDate(getDate(thumbFraction))}
            </AppText>
          </View>
        </View>
      )}
      {isScrolling || isPressed ? (
        <View
          key="handle"
          {...responderProps}
          testID="scroll-thumb"
          className="absolute right-0 w-11 select-none items-end"
          style={thumbStyle}
        >
          <View className="pointer-events-none w-7 flex-1 items-center justify-center rounded-l-2xl border border-r-0 border-accent bg-surface">
            <Icon name="chevron-expand" size={20} />
          </View>
        </View>
      ) : (
        <View
          key="bar"
          className="pointer-events-none absolute right-[3px] w-1 rounded-full bg-textMuted opacity-60"
          style={thumbStyle}
        />
      )}
    </View>
  );
}
