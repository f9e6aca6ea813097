import { NO_GROUP } from "@shiftpoints/contract";
import { useStore } from "zustand";

import { useT } from "../strings/useT";
import { useAtWork } from "./SessionContext";

/** The one choice that narrows every screen of those in charge. With all groups, both are undefined. */
export function useChosenGroup() {
  const t = useT();
  const { workspace, oversight } = useAtWork();
  const choice = useStore(workspace.chosenGroup.store) ?? undefined;
  const name = choice === NO_GROUP ? t("groups.none") : oversight.findGroup(choice)?.name;
  return { choice, name };
}

export type ChosenGroup = ReturnType<typeof useChosenGroup>;
