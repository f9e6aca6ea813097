import { reportSwipe, type SwipeProps } from "./swipeStep";
import { useTouchDrag } from "./useTouchDrag";

/** Plain touch events, which keep the gesture and animation libraries out of the web build. */
export function Swipe({ onStep, children }: SwipeProps) {
  const drag = useTouchDrag({ onEnd: ({ across, down }) => reportSwipe(across, down, onStep) });
  return (
    <div className="touch-pan-y touch-pinch-zoom" {...drag}>
      {children}
    </div>
  );
}
