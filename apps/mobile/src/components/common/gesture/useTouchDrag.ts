import { type TouchEvent, useRef } from "react";

export type Drag = { across: number; down: number };

type DragHandlers = {
  mayStart?: (event: TouchEvent<HTMLDivElement>) => boolean;
  onMove?: (drag: Drag) => void;
  /** A drag that the browser takes over ends as one of no length. */
  onEnd: (drag: Drag) => void;
};

/** Props for a `div` that follow a one-finger drag in a browser, without stopping its scrolling. */
export function useTouchDrag({ mayStart, onMove, onEnd }: DragHandlers) {
  const origin = useRef<{ x: number; y: number } | null>(null);

  function dragOf(event: TouchEvent): Drag | null {
    const touch = event.changedTouches[0];
    if (!origin.current || !touch) return null;
    return { across: touch.clientX - origin.current.x, down: touch.clientY - origin.current.y };
  }

  function end(drag: Drag | null) {
    if (origin.current) onEnd(drag ?? { across: 0, down: 0 });
    origin.current = null;
  }

  return {
    onTouchStart(event: TouchEvent<HTMLDivElement>) {
      end(null);
      const touch = event.touches[0];
      if (touch && event.touches.length === 1 && (mayStart?.(event) ?? true)) {
        origin.current = { x: touch.clientX, y: touch.clientY };
      }
    },
    onTouchMove(event: TouchEvent) {
      const drag = dragOf(event);
      if (drag) onMove?.(drag);
    },
    onTouchEnd: (event: TouchEvent) => end(dragOf(event)),
    onTouchCancel: () => end(null),
  };
}
