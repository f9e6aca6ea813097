import type { Page } from "playwright-core";

type Point = { x: number; y: number };

const STEPS = 12;

/** Drags a finger as the browser sees a real one. `whileHeld` runs before it lifts. */
export async function touchDrag(page: Page, from: Point, to: Point, whileHeld?: () => unknown) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints: Point[]) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });

  await touch("touchStart", from);
  for (let step = 1; step <= STEPS; step++) {
    const along = (axis: keyof Point) => from[axis] + ((to[axis] - from[axis]) * step) / STEPS;
    await touch("touchMove", { x: along("x"), y: along("y") });
  }
  await whileHeld?.();
  await touch("touchEnd");
  await devtools.detach();
}

/** Pulls down from the upper middle of the screen. */
export function pullDown(page: Page, distance = 300, whileHeld?: () => unknown) {
  const { width, height } = page.viewportSize();
  const from = { x: width / 2, y: height / 3 };
  return touchDrag(page, from, { ...from, y: from.y + distance }, whileHeld);
}
