import type { Member, TaskType } from "@shiftpoints/contract";
import { type ReactNode, useState } from "react";

import { taskTypesResource } from "../../../data/writes/taskTypes";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useResource } from "../../../hooks/useResource";
import { useTeam } from "../../../hooks/useTeam";
import { useT } from "../../../strings/useT";
import { Screen } from "../layout/Screen";
import { NotLoaded } from "../refresh/NotLoaded";

export type Choices = { members: readonly Member[]; types: readonly TaskType[] };

/** Draws a task's form once the members and types to choose from are there. */
export function TaskChoices(props: { title: string; children: (choices: Choices) => ReactNode }) {
  const t = useT();
  const { refetchAll } = useWorkspace();
  const { live: team, members } = useTeam();
  const types = useResource(taskTypesResource);
  // A lead's copy of the team is cleared when someone leaves her group. The form must outlast that.
  const [hadTeam, setHadTeam] = useState(team.data !== undefined);
  if (team.data && !hadTeam) setHadTeam(true);
  if (hadTeam && types.data) return props.children({ members, types: types.data.taskTypes });
  return (
    <Screen title={props.title}>
      <NotLoaded
        error={team.data ? types.error : team.error}
        notDownloaded={t(team.data ? "team.types.notDownloaded" : "team.notDownloaded")}
        onRetry={refetchAll}
      />
    </Screen>
  );
}
