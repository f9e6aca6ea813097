import { useFocusEffect } from "@react-navigation/native";
import { type LocalDate, type Present, presentAt } from "@shiftpoints/rules";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";

import { boardResource } from "../data/answers/board";
import { NEVER_FRESH } from "../data/answers/resource";
import { isInForeground } from "../device/foreground";
import { useWorkspace } from "./SessionContext";
import { useResource } from "./useResource";

/** A date's board, asked for when its screen comes into view and then every `everyMs`. */
export function useBoard(date: LocalDate, everyMs: number) {
  const { answers, shownTime, now, zone } = useWorkspace();
  const live = useResource(boardResource(date));

  useFocusEffect(
    useCallback(() => {
      function ask() {
        if (!isInForeground()) return;
        const options = { ...answers.options(boardResource(date)), ...NEVER_FRESH };
        // A failure is shown from the resource's own error.
        answers.client.query(options).catch(() => undefined);
      }
      ask();
      const timer = setInterval(ask, everyMs);
      return () => clearInterval(timer);
    }, [answers, date, everyMs]),
  );

  // A copy's figures are those of its own moment, so shifts are judged at that moment too.
  const shownNow = useStore(shownTime);
  const madeAt = live.fetchedAt ?? shownNow;
  const asOf: Present = useMemo(() => presentAt(madeAt, zone), [madeAt, zone]);
  return { live, asOf, isOld: now() - madeAt > 2 * everyMs };
}
