import { startTransition, useEffect, useState } from "react";

import { useWorkspace } from "../../../hooks/SessionContext";

export type Drawings = typeof import("./drawings");

let loaded: Drawings | undefined;

/** Loads the chart library at its first use. If that fails, each answer from the server retries. */
export function useDrawings() {
  const { answers } = useWorkspace();
  const [drawings, setDrawings] = useState(loaded);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (drawings) return;
    async function load() {
      loaded = await import("./drawings").catch(() => undefined);
      startTransition(() => {
        setDrawings(loaded);
        setHasFailed(!loaded);
      });
    }
    load();
    return answers.client.getQueryCache().subscribe((event) => {
      if (event.type === "updated" && event.action.type === "success") load();
    });
  }, [answers, drawings]);

  return { drawings, hasFailed };
}
