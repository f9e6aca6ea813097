import { startTransition, useEffect, useState } from "react";

/** Follows `value` a frame behind. `useDeferredValue` would start its work before that frame. */
export function useAfterPaint<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setShown(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return shown;
}
