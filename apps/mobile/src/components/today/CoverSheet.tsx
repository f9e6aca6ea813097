import type { RoutineProblem } from "@shiftpoints/contract";
import { useState } from "react";

import { coverRoutine } from "../../data/writes/cover";
import { teamResource } from "../../data/writes/team";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useWrite } from "../../hooks/useWrite";
import { shortDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { AssigneeField } from "../common/member/AssigneeField";
import { Sheet } from "../common/sheet/Sheet";
import { showToast } from "../common/sheet/Toast";

/** Gives one date of a routine to someone. */
export function CoverSheet({ problem, onClose }: { problem: RoutineProblem; onClose: () => void }) {
  const workspace = useWorkspace();
  const members = useResource(teamResource).data?.members ?? [];
  const { run, isBusy, error } = useWrite();
  const [chosenId, setChosenId] = useState("");
  const [wasTried, setWasTried] = useState(false);
  const chosen = members.find(({ userId }) => userId === chosenId);
  const date = shortDate(problem.date, useToday());

  function cover() {
    if (!chosen) return setWasTried(true);
    run(async () => {
      await coverRoutine(workspace, problem, chosen.userId);
      showToast(t("board.routine.covered"));
      onClose();
    });
  }

  return (
    <Sheet title={t("board.routine.question", { name: problem.name, date })} onClose={onClose}>
      <AssigneeField
        members={members}
        date={problem.date}
        value={chosenId}
        error={wasTried && !chosen ? t("team.form.chooseAssignee") : undefined}
        onChange={setChosenId}
      />
      <Banner message={error} />
      <Button label={t("common.confirm")} isBusy={isBusy} onPress={cover} />
      <Button kind="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
