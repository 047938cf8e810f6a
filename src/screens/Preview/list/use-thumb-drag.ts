import { useEffect, useEffectEvent, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

interface ThumbDragOptions {
  /** The thumb's position before a drag, from 0 to 1. */
  fraction: number;
  /** How far the thumb can move, in pixels. */
  travelDistance: number;
  /** Called when a drag pauses and when it ends. */
  onSeek(fraction: number): void;
}

interface Drag {
  startPageY: number;
  startFraction: number;
  /** Null until the touch has moved by `TOUCH_SLOP`. */
  fraction: number | null;
}

/** One pixel can be hundreds of messages, so a tap must not count as a drag. */
const TOUCH_SLOP = 6;
/** A seek renders a screen of rows, which is too slow for each step of a drag. */
const SEEK_DEBOUNCE_MS = 150;

function moveDrag(drag: Drag, pageY: number, travelDistance: number): Drag {
  const distance = pageY - drag.startPageY;
  if (drag.fraction === null && Math.abs(distance) < TOUCH_SLOP) return drag;
  return { ...drag, fraction: Math.min(Math.max(drag.startFraction + distance / travelDistance, 0), 1) };
}

export function useThumbDrag({ fraction, travelDistance, onSeek }: ThumbDragOptions) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const dragFraction = drag?.fraction ?? null;
  const seekAfterPause = useEffectEvent(onSeek);

  useEffect(() => {
    if (dragFraction === null) return undefined;
    const timeout = setTimeout(() => seekAfterPause(dragFraction), SEEK_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [dragFraction]);

  // A fast drag can end before its last move has rendered, so the position comes from the event.
  function endDrag({ nativeEvent }: GestureResponderEvent) {
    const endFraction = drag && moveDrag(drag, nativeEvent.pageY, travelDistance).fraction;
    if (endFraction !== null) onSeek(endFraction);
    setDrag(null);
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent }) =>
      setDrag({ startPageY: nativeEvent.pageY, startFraction: fraction, fraction: null }),
    onResponderMove: ({ nativeEvent: { pageY } }) =>
      setDrag((current) => current && moveDrag(current, pageY, travelDistance)),
    onResponderRelease: endDrag,
    onResponderTerminate: () => setDrag(null),
  };

  return { isPressed: drag !== null, dragFraction, responderProps };
}
