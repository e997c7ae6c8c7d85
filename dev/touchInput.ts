import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const FRAME_MS = 16;

/** Moves one finger along each path at once, with real touch events, in `stepCount` frames. */
export async function dragFingers(
  page: Page,
  paths: [from: Point, to: Point][],
  stepCount = 15,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(([from, to], id) => ({
      id,
      x: from.x + ((to.x - from.x) * step) / stepCount,
      y: from.y + ((to.y - from.y) * step) / stepCount,
    }));
    await Promise.all([
      session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      }),
      new Promise(resolve => setTimeout(resolve, FRAME_MS)),
    ]);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** Two fingers, above and below `center`, move from `fromRadius` to `toRadius`. */
export function pinchAt(
  page: Page,
  center: Point,
  fromRadius: number,
  toRadius: number,
  stepCount?: number,
): Promise<void> {
  const paths = [-1, 1].map((sign): [Point, Point] => [
    { x: center.x, y: center.y + sign * fromRadius },
    { x: center.x, y: center.y + sign * toRadius },
  ]);
  return dragFingers(page, paths, stepCount);
}
