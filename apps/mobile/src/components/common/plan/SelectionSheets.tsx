import { LIMITS, type UserId } from "@shiftpoints/contract";
import { addDays, addMonths, isItsDayOver, laterOf, shareOut } from "@shiftpoints/rules";
import { useState } from "react";

import { changeTasks, type TaskToMove } from "../../../data/writes/taskBatches";
import { usePresent, useToday, useWorkspace } from "../../../hooks/SessionContext";
import { useRotaDay } from "../../../hooks/useRota";
import { useTeam } from "../../../hooks/useTeam";
import { useWrite } from "../../../hooks/useWrite";
import { shortDate } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { DateField } from "../form/DateTimeFields";
import { isDate } from "../form/typedTimes";
import { PeopleField } from "../member/PeopleField";
import { Sheet } from "../sheet/Sheet";
import { ShareCard } from "./ShareCard";
import { tellOutcome } from "./tellOutcome";
import { usePeopleOn } from "./usePeopleOn";

type Props = {
  /** As they were shown when the sheet opened. */
  tasks: TaskToMove[];
  onDone: () => void;
  onClose: () => void;
};

function SendButtons(props: {
  canSend: boolean;
  send: () => Promise<unknown>;
  onClose: () => void;
}) {
  const t = useT();
  const { run, isBusy, error } = useWrite();
  return (
    <>
      <Banner message={error} />
      <Button
        label={t("common.confirm")}
        isBusy={isBusy}
        isDisabled={!props.canSend}
        onPress={() => run(props.send)}
      />
      <Button kind="secondary" label={t("common.cancel")} onPress={props.onClose} />
    </>
  );
}

/** Gives the tasks to one person, or shares them among several. Their times stay. */
export function ReassignSheet({ tasks, onDone, onClose }: Props) {
  const t = useT();
  const workspace = useWorkspace();
  const present = usePresent();
  const people = usePeopleOn(laterOf(tasks[0]?.date ?? "", present.today), useTeam().members);
  const [chosenIds, setChosenIds] = useState<UserId[]>([]);
  const shares = shareOut(tasks, chosenIds.map(people.sharerOf));
  const given = shares.flatMap((share) =>
    share.tasks.map((task) => ({ task, assigneeId: share.person.userId })),
  );
  const leavesMisses = tasks.some((task) => !task.excuse && isItsDayOver(task, present));

  async function send() {
    tellOutcome("reassigned", await changeTasks(workspace, given));
    onDone();
  }

  return (
    <Sheet title={t("plan.select.reassignQuestion", { count: tasks.length })} onClose={onClose}>
      <PeopleField
        label={t("plan.select.to")}
        options={people.options.filter(({ value }) =>
          tasks.some((task) => task.unassigned || task.assigneeId !== value),
        )}
        chosen={shares.map(({ person }) => person)}
        onChange={setChosenIds}
      />
      <Banner tone="accent" message={leavesMisses ? t("plan.select.missedMove") : undefined} />
      <Banner tone="accent" message={shares.length > 1 ? people.note : undefined} />
      {shares.map((share) => (
        <ShareCard key={share.person.userId} {...share} />
      ))}
      <SendButtons canSend={given.length > 0} send={send} onClose={onClose} />
    </Sheet>
  );
}

export function MoveSheet({ tasks, onDone, onClose }: Props) {
  const t = useT();
  const workspace = useWorkspace();
  const today = useToday();
  const [to, setTo] = useState(laterOf(addDays(tasks[0]?.date ?? today, 1), today));
  const warnings = useRotaDay(to)
    .filter((day) => !day.available && tasks.some((task) => task.assigneeId === day.userId))
    .map(({ away, displayName: name, date }) =>
      t(away ? "rota.warning.away" : "rota.warning.off", { name, date: shortDate(date, today) }),
    );

  async function send() {
    const shown = tasks.map((task) => ({ task }));
    tellOutcome("moved", await changeTasks(workspace, shown, { date: to }));
    onDone();
  }

  return (
    <Sheet title={t("plan.select.moveQuestion", { count: tasks.length })} onClose={onClose}>
      <DateField
        label={t("team.form.date")}
        min={today}
        max={addMonths(today, LIMITS.monthsAhead)}
        value={to}
        onChange={setTo}
      />
      <Banner tone="accent" message={warnings.join("\n") || undefined} />
      <SendButtons
        canSend={isDate(to) && tasks.some((task) => task.date !== to)}
        send={send}
        onClose={onClose}
      />
    </Sheet>
  );
}
