import type { Point, Zoom } from './zoom';

const DOUBLE_TAP_LEVEL = 2.25;

function measurePinch({ touches }: TouchEvent): { center: Point; distance: number } | null {
  const [first, second] = touches;
  if (!first || !second) return null;
  return {
    center: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
    distance: Math.max(1, Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY)),
  };
}

/** The listeners are passive, so that scrolling never waits for a page that is being drawn. */
export function addZoomGestures(container: HTMLElement, zoom: Zoom): void {
  let startDistance: number | null = null;

  function updatePinch(event: TouchEvent) {
    const pinch = measurePinch(event);
    if (pinch === null) {
      if (startDistance !== null) zoom.commitPreview();
      startDistance = null;
    } else if (startDistance === null) {
      startDistance = pinch.distance;
      zoom.startPreview(pinch.center);
    } else {
      zoom.updatePreview(pinch.distance / startDistance);
    }
  }

  for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel'] as const) {
    container.addEventListener(type, updatePinch, { passive: true });
  }

  container.addEventListener('dblclick', ({ clientX, clientY }) => {
    getSelection()?.removeAllRanges();
    zoom.scaleBy(zoom.level > 1 ? 0 : DOUBLE_TAP_LEVEL, { x: clientX, y: clientY });
  });
}
