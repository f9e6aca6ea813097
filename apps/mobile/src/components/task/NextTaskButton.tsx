import ArrowRight from "@lucide/icons/icons/arrow-right";
import { useNavigation } from "@react-navigation/native";
import { stillToDo } from "@shiftpoints/rules";

import { usePresent } from "../../hooks/SessionContext";
import { useCurrentDays } from "../../hooks/useDays";
import { useRunningLists } from "../../hooks/useLists";
import { useNextTask } from "../../hooks/useStarts";
import { useT } from "../../strings/useT";
import type { RouteProps } from "../common/base/routes";
import { Button } from "../common/control/Button";

/** Leads on to the task that Week would mark as next, or else to one for anyone. */
export function NextTaskButton() {
  const t = useT();
  const navigation = useNavigation<RouteProps<"Task">["navigation"]>();
  const forAnyone = useRunningLists().flatMap(({ open }) => open);
  const next = useNextTask([...stillToDo(useCurrentDays(), usePresent()), ...forAnyone]);
  if (!next) return null;
  return (
    <Button
      kind="secondary"
      glyph={ArrowRight}
      label={t("task.openNext", { title: next.title })}
      onPress={() => navigation.setParams({ id: next.id })}
    />
  );
}
