import type { Page } from '@playwright/test';

type Point = [x: number, y: number];
type Stroke = [from: Point, to: Point];

const STEPS = 8;

/** Real touch events: one stroke is a swipe, two are a pinch. */
export async function touch(page: Page, ...strokes: Stroke[]) {
  const session = await page.context().newCDPSession(page);
  const at = (share: number) =>
    strokes.map(([[x, y], [toX, toY]], id) => {
      return { id, x: x + (toX - x) * share, y: y + (toY - y) * share };
    });
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= STEPS; step++) {
    const touchPoints = at(step / STEPS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function dragMouse(page: Page, [from, to]: Stroke) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: STEPS });
  await page.mouse.up();
}

export const LEFTWARDS: Stroke = [
  [330, 330],
  [60, 334],
];
export const RIGHTWARDS: Stroke = [LEFTWARDS[1], LEFTWARDS[0]];
