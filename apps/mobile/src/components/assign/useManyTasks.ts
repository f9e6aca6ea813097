import { LIMITS, type Member, type UserId, userIdSchema } from "@shiftpoints/contract";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { isInChoice } from "../../data/browse/oversight";
import { createRoutineAdder, type RoutineValues } from "../../data/writes/routines";
import { createBatchAssigner, readTasksOn } from "../../data/writes/taskBatches";
import type { TaskValues } from "../../data/writes/taskWrites";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { useChosenGroup } from "../../hooks/useChosenGroup";
import { shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import type { Proposal } from "../common/plan/PreviewSheet";
import { proposeRoutines } from "../common/plan/proposeRoutines";
import { timedShares } from "../common/plan/shares";
import { tellWithUndo } from "../common/plan/tellOutcome";
import { readRepeat, type TypedRepeat } from "../common/plan/typedRepeat";
import { doesNotFit, readTitles } from "../common/plan/typedTitles";
import { useGroupOfWork } from "../common/plan/useGroupOfWork";
import { usePeopleOn } from "../common/plan/usePeopleOn";
import { showToast } from "../common/sheet/Toast";
import { useLastCrew } from "./useLastCrew";
import type { TaskFormState } from "./useTaskForm";

/**
 * Assign Task with "Many tasks" or "Repeat", which are shown before they are saved. With many, the
 * form's `title` holds the lines, and its assignee is the first of those who share them.
 */
export function useManyTasks(state: TaskFormState, members: readonly Member[], isMany: boolean) {
  const t = useT();
  const workspace = useWorkspace();
  const today = useToday();
  const [firstId, chosenDate] = useWatch({ control: state.control, name: ["assigneeId", "date"] });
  const people = usePeopleOn(chosenDate, members);
  const [otherIds, setOtherIds] = useState<UserId[]>([]);
  const [repeat, setRepeat] = useState<TypedRepeat>();
  const [proposal, setProposal] = useState<Proposal>();
  const [assignBatch] = useState(() => createBatchAssigner(workspace));
  const [addRoutines] = useState(() => createRoutineAdder(workspace));
  const lastCrew = useLastCrew();
  const groupOf = useGroupOfWork();
  const { choice } = useChosenGroup();

  const chosenIds = firstId ? [userIdSchema.parse(firstId), ...(isMany ? otherIds : [])] : [];
  const sharerIds = [...new Set(chosenIds)];
  const sharers = sharerIds.map(people.sharerOf);
  const canBeChosen = (userId: UserId) =>
    people.options.some(
      ({ value, groupIds = [] }) => value === userId && isInChoice(choice, groupIds),
    );

  function finish() {
    setProposal(undefined);
    if (isMany) lastCrew.remember(sharerIds);
    state.leaveSaved();
  }

  async function create(routines: RoutineValues[]) {
    await addRoutines(routines);
    showToast(t("routines.saved", { count: routines.length }));
    finish();
  }

  async function assign(tasks: TaskValues[]) {
    tellWithUndo(t("plan.assigned", { count: tasks.length }), await assignBatch(tasks));
    finish();
  }

  /** The tasks that the new ones must follow. Undefined if they cannot be loaded. */
  async function readHeld(date: string) {
    if (!isMany) return [];
    const held = await readTasksOn(workspace, date, sharerIds).catch(() => undefined);
    // A routine's times must not depend on what happens only on its first date.
    return repeat ? held?.filter((task) => task.routineId) : held;
  }

  async function propose({
    assigneeId: _,
    title: lines,
    date,
    overnight = false,
    groupId: pickedGroupId,
    ...fields
  }: TaskValues) {
    const { groupId } = groupOf(sharers, pickedGroupId);
    const titles = isMany ? readTitles(lines, LIMITS.tasksPerRequest).titles : [lines];
    const untimed = titles.map((title) => ({ ...fields, title }));
    const held = await readHeld(date);
    const shares = timedShares(untimed, sharers, { start: fields.start, overnight }, held);
    if (!shares) return state.form.setError("start", { message: doesNotFit(overnight) });
    const sharingNote = sharers.length > 1 ? people.note : undefined;
    const note = held ? sharingNote : t("plan.loadsUnknown");

    if (!repeat) {
      const tasks = shares.flatMap((share) =>
        share.tasks.map((task) => ({
          ...task,
          assigneeId: share.person.userId,
          date,
          overnight,
          groupId,
        })),
      );
      const save = () => assign(tasks);
      const saveLabel = t("plan.save", { count: tasks.length });
      return setProposal({
        when: shortDate(date, today),
        note,
        shares,
        overnight,
        saveLabel,
        save,
      });
    }

    const rule = readRepeat(repeat).data;
    // The field at fault shows its own error, but may be scrolled out of view.
    if (!rule) return state.form.setError("root", {});
    const [name = ""] = lines.trim().split("\n");
    const routine = { name, repeat: rule, from: date, overnight, groupId };
    setProposal(proposeRoutines({ routine, shares, note, today, create }));
  }

  return {
    chosenDate,
    options: people.options,
    sharers,
    lastCrew: lastCrew.ids.filter(canBeChosen).map(people.sharerOf),
    setOtherIds,
    repeat,
    setRepeat,
    proposal,
    closeProposal: () => setProposal(undefined),
    preview: state.submitWith(propose),
  };
}

export type ManyTasks = ReturnType<typeof useManyTasks>;
