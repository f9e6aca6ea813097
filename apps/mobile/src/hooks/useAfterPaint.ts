import { startTransition, useEffect, useState } from "react";

/**
 * Follows `value` a frame behind, and is undefined in the first frame. `useDeferredValue` would
 * start its work before that frame.
 */
export function useAfterPaint<Value>(value: Value): Value | undefined {
  const [shown, setShown] = useState<Value>();
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setShown(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return shown;
}
