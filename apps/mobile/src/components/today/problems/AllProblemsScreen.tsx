import { useState } from "react";

import { allProblemsResource } from "../../../data/browse/resources";
import { useChosenGroup } from "../../../hooks/useChosenGroup";
import { useResource } from "../../../hooks/useResource";
import { useT } from "../../../strings/useT";
import type { RouteProps } from "../../common/base/routes";
import { Banner } from "../../common/control/Banner";
import { Button } from "../../common/control/Button";
import { GroupChooser } from "../../common/member/GroupChooser";
import { useNoneInGroups } from "../../common/member/useNoneInGroups";
import { RefreshScreen } from "../../common/refresh/RefreshScreen";
import { Text } from "../../common/text/Text";
import { ProblemCard } from "./ProblemCard";
import { RepairerPicker } from "./RepairerPicker";
import { useProblemActions } from "./useProblemActions";

/** The company's problems, a page at a time: the open ones, and then the closed ones, newest first. */
export function AllProblemsScreen({ route, navigation }: RouteProps<"AllProblems">) {
  const t = useT();
  const none = useNoneInGroups("problems") ?? t("repairs.all.none");
  const { choice } = useChosenGroup();
  // A later page belongs to the choice that it was opened with. Any other starts from its first.
  const [openedWith] = useState(choice);
  const after = choice === openedWith ? route.params?.after : undefined;
  const live = useResource(allProblemsResource(after, choice), "always");
  const actions = useProblemActions();
  const { problems = [], next } = live.data ?? {};
  return (
    <>
      <RefreshScreen
        title={t("repairs.all.title")}
        live={live}
        top={<GroupChooser />}
        footer={actions.error && <Banner message={actions.error} />}
        list={{
          rows: problems,
          keyOf: (problem) => problem.id,
          draw: (problem) => <ProblemCard problem={problem} actions={actions} />,
        }}
        bottom={
          next && (
            <Button
              kind="quiet"
              label={t("repairs.all.more")}
              onPress={() => navigation.push("AllProblems", { after: next })}
            />
          )
        }
      >
        {problems.length === 0 && <Text tone="muted">{none}</Text>}
      </RefreshScreen>
      <RepairerPicker actions={actions} />
    </>
  );
}
