import { startTransition, useCallback, useOptimistic } from "react";

import { afterPaint } from "../device/afterPaint";

/**
 * For a choice that the navigator keeps. It is painted first, and `keep` follows, since the
 * navigator and the address bar would take a third of the tap.
 */
export function useShownFirst<Choice>(kept: Choice, keep: (choice: Choice) => void) {
  const [shown, show] = useOptimistic(kept);
  const choose = useCallback(
    (choice: Choice) =>
      startTransition(async () => {
        show(choice);
        await afterPaint();
        keep(choice);
      }),
    [keep, show],
  );
  return [shown, choose] as const;
}
