import { type LocalDate, type Present, presentAt } from "@shiftpoints/rules";
import { useMemo } from "react";
import { useStore } from "zustand";

import { boardResource } from "../data/browse/resources";
import { useWorkspace } from "./SessionContext";
import { useChosenGroup } from "./useChosenGroup";
import { useFollowed } from "./useFollowed";
import { useResource } from "./useResource";

/** By then two waits would have confirmed it. */
const OLD_AFTER_MS = 120_000;

/** The chosen group's board of a date, which follows the team's work while its screen is in view. */
export function useBoard(date: LocalDate) {
  const { shownTime, now, zone } = useWorkspace();
  const chosen = useChosenGroup();
  const resource = useMemo(() => boardResource(date, chosen.choice), [date, chosen.choice]);
  const live = useResource(resource);
  useFollowed(resource);

  // A copy's figures are those of its own moment, so shifts are judged at that moment too.
  const shownNow = useStore(shownTime);
  const madeAt = live.fetchedAt ?? shownNow;
  const asOf: Present = useMemo(() => presentAt(madeAt, zone), [madeAt, zone]);
  return { live, chosen, asOf, isOld: now() - madeAt > OLD_AFTER_MS };
}
