import type { Page } from '@playwright/test';

interface TouchPoint {
  x: number;
  y: number;
}

const TOUCH_STEP_COUNT = 8;

/** Moves one finger per element of `paths` from its first point to its second. */
export async function moveTouches(page: Page, paths: [TouchPoint, TouchPoint][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const fraction = step / TOUCH_STEP_COUNT;
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
