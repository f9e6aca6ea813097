import type { RoutineLeave, RoutineProblem } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { coverRoutine, readLeaves } from "../../../data/writes/cover";
import { teamResource } from "../../../data/writes/team";
import { useToday, useWorkspace } from "../../../hooks/SessionContext";
import { useResource } from "../../../hooks/useResource";
import { useWrite } from "../../../hooks/useWrite";
import { dateRange, shortDate } from "../../../strings/format";
import { personName } from "../../../strings/personName";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { ChoiceChips } from "../form/ChoiceChips";
import { SwitchRow } from "../form/SwitchRow";
import { AssigneeField } from "../member/AssigneeField";
import { Sheet } from "../sheet/Sheet";
import { showToast } from "../sheet/Toast";

/** The leaves behind a problem, once they are known. One may reach past the dates that the board knows. */
function useLeaves({ routineId, date, kind, userId }: RoutineProblem): RoutineLeave[] | undefined {
  const workspace = useWorkspace();
  const { data } = useQuery(
    {
      queryKey: ["routineLeaves", routineId, date, kind],
      queryFn: () => readLeaves(workspace, routineId, date),
      enabled: kind === "uncovered",
      gcTime: 0,
    },
    workspace.browsed.client,
  );
  return data?.filter((leave) => !userId || leave.userId === userId);
}

type Props = {
  /** With a `userId`, only that person's list is covered. */
  problem: RoutineProblem;
  /** The dates on which the cover may begin, if there is a choice. */
  offeredDates?: LocalDate[];
  onClose: () => void;
};

/** Gives a routine's list to someone, for one date or for a whole leave. */
export function CoverSheet({ problem, offeredDates = [], onClose }: Props) {
  const t = useT();
  const { routineId, name } = problem;
  const workspace = useWorkspace();
  const today = useToday();
  const members = useResource(teamResource).data?.members ?? [];
  const [date, setDate] = useState(problem.date);
  const knownLeaves = useLeaves({ ...problem, date });
  const leaves = knownLeaves ?? [];
  const { run, isBusy, error } = useWrite();
  const [chosenId, setChosenId] = useState("");
  const [missingId, setMissingId] = useState("");
  const [isWholeLeave, setIsWholeLeave] = useState(true);
  const [wasTried, setWasTried] = useState(false);
  const isNeedless = !isBusy && problem.userId !== null && knownLeaves?.length === 0;
  const chosen = members.find(({ userId }) => userId === chosenId);
  const leave = leaves.find(({ userId }) => userId === missingId) ?? leaves[0];
  const until = leave && isWholeLeave ? leave.until : date;

  function nameOf({ userId }: RoutineLeave) {
    const member = members.find((each) => each.userId === userId);
    return member ? personName(member) : t("groups.someoneElse");
  }

  function cover() {
    if (!chosen) return setWasTried(true);
    const assigneeId = chosen.userId;
    const request = { date, until, assigneeId, forUserId: leave?.userId ?? problem.userId };
    run(async () => {
      const { covers } = await coverRoutine(workspace, routineId, request);
      const his = covers.filter((one) => one.assigneeId === assigneeId).map((one) => one.date);
      const count = new Set(his.filter((day) => day >= date && day <= until)).size;
      showToast(until > date ? t("routines.cover.given", { count }) : t("board.routine.covered"));
      onClose();
    });
  }

  const dates = until > date ? dateRange({ from: date, to: until }, today) : shortDate(date, today);
  return (
    <Sheet title={t("board.routine.question", { name, date: dates })} onClose={onClose}>
      {offeredDates.length > 1 && (
        <ChoiceChips
          label={t("routines.cover.firstDate")}
          choices={offeredDates.map((each) => ({ value: each, label: shortDate(each, today) }))}
          value={date}
          onChange={setDate}
        />
      )}
      {leave && leaves.length > 1 && (
        <ChoiceChips
          label={t("routines.cover.inPlaceOf")}
          choices={leaves.map((each) => ({ value: each.userId, label: nameOf(each) }))}
          value={leave.userId}
          onChange={setMissingId}
        />
      )}
      <AssigneeField
        members={members}
        date={date}
        value={chosenId}
        error={wasTried && !chosen ? t("team.form.chooseAssignee") : undefined}
        onChange={setChosenId}
      />
      {leave && leave.until > date && (
        <SwitchRow
          label={t("routines.cover.wholeLeave", { name: nameOf(leave) })}
          hint={t("routines.cover.wholeLeaveHint", { date: shortDate(leave.until, today) })}
          value={isWholeLeave}
          onChange={setIsWholeLeave}
        />
      )}
      <Banner message={isNeedless ? t("routines.cover.needless") : error} />
      {!isNeedless && <Button label={t("common.confirm")} isBusy={isBusy} onPress={cover} />}
      <Button kind="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
