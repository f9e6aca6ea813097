import { useFocusEffect } from "@react-navigation/native";
import { type LocalDate, type Present, presentAt } from "@shiftpoints/rules";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";

import { boardResource } from "../data/browse/resources";
import { isInForeground } from "../device/foreground";
import { useWorkspace } from "./SessionContext";
import { useResource } from "./useResource";

/** A date's board, asked for when its screen comes into view and then every `everyMs`. */
export function useBoard(date: LocalDate, everyMs: number) {
  const { browsed, shownTime, now, zone } = useWorkspace();
  const live = useResource(boardResource(date));

  useFocusEffect(
    useCallback(() => {
      function ask() {
        if (!isInForeground()) return;
        // A failure is shown from the resource's own error.
        browsed.ask(boardResource(date)).catch(() => undefined);
      }
      ask();
      const timer = setInterval(ask, everyMs);
      return () => clearInterval(timer);
    }, [browsed, date, everyMs]),
  );

  // A copy's figures are those of its own moment, so shifts are judged at that moment too.
  const shownNow = useStore(shownTime);
  const madeAt = live.fetchedAt ?? shownNow;
  const asOf: Present = useMemo(() => presentAt(madeAt, zone), [madeAt, zone]);
  return { live, asOf, isOld: now() - madeAt > 2 * everyMs };
}
