import { startTransition, useEffect, useState } from "react";

import { session } from "../../../data/session/appSession";

export type Drawings = typeof import("./drawings");

let loaded: Drawings | undefined;

/** Loads the chart library at its first use. If that fails, each answer from the server retries. */
export function useDrawings() {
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
    return session.http.connection.subscribe(({ isOffline }) => {
      if (!isOffline) load();
    });
  }, [drawings]);

  return { drawings, hasFailed };
}
