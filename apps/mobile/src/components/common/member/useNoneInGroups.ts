import { isolated, NO_GROUP } from "@shiftpoints/contract";

import { useOversight } from "../../../hooks/SessionContext";
import { useChosenGroup } from "../../../hooks/useChosenGroup";
import { listed } from "../../../strings/format";
import { useT } from "../../../strings/useT";

/** What an empty screen says of a part of the company. Undefined while it shows all of it. */
export function useNoneInGroups(what: "work" | "routines" | "problems"): string | undefined {
  const t = useT();
  const { isManager, groups } = useOversight();
  const { choice } = useChosenGroup();
  if (choice === NO_GROUP) return t(`groups.noneOutside.${what}`);
  if (isManager && !choice) return undefined;
  const shown = groups.filter(({ id }) => !choice || id === choice);
  return t(`groups.noneIn.${what}`, { groups: listed(shown.map(({ name }) => isolated(name))) });
}
