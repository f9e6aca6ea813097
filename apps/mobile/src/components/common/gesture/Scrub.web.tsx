import { type PointerEvent, type TouchEvent, useRef } from "react";

import { SCRUB_SLOP_PX, type ScrubProps } from "./scrubbing";

/** The browser keeps vertical drags for scrolling, and cancels the pointer when it takes one. */
export function Scrub({ onPoint, children }: ScrubProps) {
  const press = useRef({ x: 0, y: 0, isScrubbing: false });

  const point = ({ clientX, currentTarget }: PointerEvent) =>
    onPoint(clientX - currentTarget.getBoundingClientRect().left);

  function start({ clientX, clientY, currentTarget, pointerId }: PointerEvent) {
    press.current = { x: clientX, y: clientY, isScrubbing: false };
    currentTarget.setPointerCapture(pointerId);
  }

  function move(event: PointerEvent) {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const across = Math.abs(event.clientX - press.current.x);
    const down = Math.abs(event.clientY - press.current.y);
    press.current.isScrubbing ||= across > Math.max(SCRUB_SLOP_PX, down);
    if (press.current.isScrubbing) point(event);
  }

  // A scrub that drifts downwards must not become a pull to refresh.
  function keepFromPull(event: TouchEvent) {
    if (press.current.isScrubbing) event.stopPropagation();
  }

  return (
    <div
      className="cursor-crosshair touch-pan-y touch-pinch-zoom select-none"
      onPointerDown={start}
      onPointerMove={move}
      onPointerUp={point}
      onTouchMove={keepFromPull}
      onTouchEnd={keepFromPull}
    >
      {children}
    </div>
  );
}
