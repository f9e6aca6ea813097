import { userIdSchema } from "@shiftpoints/contract";
import { useEffect, useMemo } from "react";
import * as z from "zod/mini";
import { useStore } from "zustand";

import { createKeptValue } from "../../data/cache/keptValue";
import { useWorkspace } from "../../hooks/SessionContext";

/** The people among whom many tasks were last shared on this device. */
export function useLastCrew() {
  const { cache } = useWorkspace();
  const kept = useMemo(
    () => createKeptValue(cache, "lastCrew", z.array(userIdSchema), []),
    [cache],
  );
  useEffect(() => void kept.load(), [kept]);
  return { ids: useStore(kept.store), remember: kept.set };
}
