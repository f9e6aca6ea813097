import type { ReactNode } from "react";

export type SwipeProps = { onStep: (step: -1 | 1) => void; children: ReactNode };

const SWIPE_PX = 50;

/** A swipe to the left goes forward, as when turning a page. */
export function reportSwipe(across: number, down: number, onStep: SwipeProps["onStep"]) {
  if (Math.abs(across) >= Math.max(SWIPE_PX, 2 * Math.abs(down))) onStep(across < 0 ? 1 : -1);
}
