import { startTransition, useEffect, useState } from "react";

import { afterPaint } from "../device/afterPaint";

/**
 * Follows `value` a frame behind, and is undefined in the first frame. `useDeferredValue` would
 * start its work before that frame.
 */
export function useAfterPaint<Value>(value: Value): Value | undefined {
  const [shown, setShown] = useState<Value>();
  useEffect(() => {
    afterPaint().then(() => startTransition(() => setShown(value)));
  }, [value]);
  return shown;
}
