import Plus from "@lucide/icons/icons/plus";
import Repeat from "@lucide/icons/icons/repeat";
import type { Routine } from "@shiftpoints/contract";

import { isInChoice } from "../../data/browse/oversight";
import { routinesResource } from "../../data/writes/routines";
import { useChosenGroup } from "../../hooks/useChosenGroup";
import { useResource } from "../../hooks/useResource";
import { useTeam } from "../../hooks/useTeam";
import { useT } from "../../strings/useT";
import type { RouteProps } from "../common/base/routes";
import { Button } from "../common/control/Button";
import { EmptyState } from "../common/control/EmptyState";
import { FooterActions } from "../common/layout/FooterActions";
import { useIsWide } from "../common/layout/width";
import { GroupChooser } from "../common/member/GroupChooser";
import { useNoneInGroups } from "../common/member/useNoneInGroups";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { RoutineCard } from "./RoutineCard";

export function RoutinesScreen({ navigation }: RouteProps<"Routines">) {
  const t = useT();
  const live = useResource(routinesResource, "always");
  const { members } = useTeam();
  const none = useNoneInGroups("routines") ?? t("routines.empty");
  const { choice } = useChosenGroup();
  const routines = (live.data?.routines ?? []).filter(({ groupId }) =>
    isInChoice(choice, groupId ? [groupId] : []),
  );
  return (
    <RefreshScreen
      title={t("routines.title")}
      usesWidth
      live={live}
      notDownloaded={t("routines.notDownloaded")}
      top={<GroupChooser />}
      footer={
        <FooterActions>
          <Button
            glyph={Plus}
            label={t("routines.create")}
            onPress={() => navigation.navigate("NewRoutine")}
          />
        </FooterActions>
      }
      list={{
        rows: routines,
        columns: useIsWide() ? 3 : 1,
        keyOf: (routine: Routine) => routine.id,
        draw: (routine: Routine) => <RoutineCard routine={routine} members={members} />,
      }}
    >
      {routines.length === 0 && (
        <EmptyState glyph={Repeat} title={none} hint={t("routines.emptyHint")} />
      )}
    </RefreshScreen>
  );
}
