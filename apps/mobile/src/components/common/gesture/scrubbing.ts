import type { ReactNode } from "react";

/** `onPoint` gets the finger's distance from the left edge, on a tap and all along a sideways drag. */
export type ScrubProps = { onPoint: (x: number) => void; children: ReactNode };

/** How far a finger moves before its direction tells a scrub from a scroll. */
export const SCRUB_SLOP_PX = 8;
