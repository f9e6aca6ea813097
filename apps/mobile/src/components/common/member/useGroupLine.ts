import { type BoardGroup, NO_GROUP } from "@shiftpoints/contract";

import { useAtWork } from "../../../hooks/SessionContext";
import { t } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { shieldScreen } from "../gesture/TapShield";

type Line = Pick<BoardGroup, "groupId" | "name" | "deleted">;

export function nameOfLine({ name, deleted }: Line): string {
  if (name === null) return t("groups.none");
  return deleted ? t("groups.deleted", { name }) : name;
}

/** A group's line on Today or Reports. A tap chooses it, unless the chooser does not offer it. */
export function useGroupLine(line: Line) {
  useT();
  const { workspace, oversight } = useAtWork();
  const choice = line.groupId ?? NO_GROUP;

  function choose() {
    workspace.chosenGroup.set(choice);
    // Another row now lies under the finger.
    shieldScreen();
  }

  return { name: nameOfLine(line), choose: oversight.mayChoose(choice) ? choose : undefined };
}
