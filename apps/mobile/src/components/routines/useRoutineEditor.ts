import type { Routine } from "@shiftpoints/contract";
import { laterOf } from "@shiftpoints/rules";
import { useState } from "react";

import { isRefusal } from "../../data/http/apiError";
import {
  changeRoutine,
  createRoutineAdder,
  type RoutineValues,
  readRoutine,
} from "../../data/writes/routines";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { useApiForm } from "../common/form/useApiForm";
import { useLeaveGuard } from "../common/form/useLeaveGuard";
import type { Proposal } from "../common/plan/PreviewSheet";
import { proposeRoutines } from "../common/plan/proposeRoutines";
import { timedShares } from "../common/plan/shares";
import type { Choices } from "../common/plan/TaskChoices";
import { doesNotFit } from "../common/plan/typedTitles";
import { usePeopleOn } from "../common/plan/usePeopleOn";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";
import { mergeEdits } from "./mergeEdits";
import { type RoutineDraft, routineFormSchema, typedRoutine } from "./routineForm";
import { useItemAdder } from "./useItemAdder";
import { useRoutineGroup } from "./useRoutineGroup";

/** `stored` is the routine that is edited. Without it, `draft` becomes a new one. */
export type EditorProps = Choices & { draft: RoutineDraft; stored?: Routine };

export function useRoutineEditor({ draft, stored, members, types }: EditorProps) {
  const t = useT();
  const workspace = useWorkspace();
  const today = useToday();
  const state = useApiForm(routineFormSchema, typedRoutine(draft, today));
  const { form } = state;
  const typed = form.watch();
  const people = usePeopleOn(laterOf(typed.from, today), members, {
    withSelf: typed.mode === "anyone",
  });
  const adder = useItemAdder(types, form.getValues, (items) =>
    form.setValue("items", items, { shouldDirty: true, shouldValidate: true }),
  );
  const [addRoutines] = useState(() => createRoutineAdder(workspace));
  const [changedRoutine, setChangedRoutine] = useState<Routine>();
  const [proposal, setProposal] = useState<Proposal>();
  const group = useRoutineGroup(
    { draft, stored: changedRoutine ?? stored },
    typed,
    people.sharerOf,
  );
  const mode = group.isOnlyForAnyone ? "anyone" : typed.mode;
  const { leaveSaved } = useLeaveGuard(
    form.formState.isDirty || adder.hasLines || adder.hasUnusedProof,
  );

  function finish(count: number) {
    setProposal(undefined);
    showToast(t("routines.saved", { count }));
    leaveSaved();
  }

  async function create(routines: RoutineValues[]) {
    await addRoutines(routines);
    finish(routines.length);
  }

  async function change(seen: Routine, values: RoutineValues & { applyFrom: string }) {
    try {
      await changeRoutine(workspace, seen, values);
      finish(1);
    } catch (error) {
      if (!isRefusal(error, 409)) throw error;
      const latest = await readRoutine(workspace, seen.id);
      const [opened, theirs] = [typedRoutine(seen, today), typedRoutine(latest, today)];
      form.reset(mergeEdits({ opened, mine: form.getValues(), theirs }), {
        keepDefaultValues: true,
      });
      setChangedRoutine(latest);
    }
  }

  function proposeShares({ assigneeIds, items, ...routine }: Omit<RoutineValues, "mode">) {
    const first = { start: items[0]?.start ?? "", overnight: routine.overnight === true };
    const shares = timedShares(items, assigneeIds.map(people.sharerOf), first);
    if (!shares) return form.setError("items", { message: doesNotFit(first.overnight) });
    setProposal(proposeRoutines({ routine, shares, note: people.note, today, create }));
  }

  const submit = state.submitWith(async ({ mode: _, applyFrom, ...fields }) => {
    if (group.isMissing) return form.setError("groupId", { message: t("groups.choose") });
    const values = { ...fields, assigneeIds: fields.assigneeIds ?? [], groupId: group.groupId };
    if (mode === "share") return proposeShares(values);
    const seen = changedRoutine ?? stored;
    await (seen ? change(seen, { ...values, mode, applyFrom }) : create([{ ...values, mode }]));
  });

  /** Titles that were typed but not yet added are saved too. Steps that no task has cannot be. */
  async function takeInAdder() {
    if (adder.hasLines) return adder.add();
    if (!adder.hasUnusedProof || typed.items.length === 0) return true;
    return confirm({
      title: t("stepEditor.unusedQuestion"),
      message: t("stepEditor.unusedWarning"),
    });
  }

  // The field at fault may be scrolled out of view.
  const hasFaults =
    Object.keys(form.formState.errors).length > 0 || (adder.hasLines && adder.hasFaults);
  const refusal = changedRoutine && !state.isBusy ? t("routines.form.stale") : undefined;
  return {
    control: state.control,
    isBusy: state.isBusy,
    error: hasFaults ? t("team.form.checkFields") : (state.error ?? refusal),
    typed: { ...typed, mode },
    group,
    people,
    adder,
    changedRoutine,
    proposal,
    closeProposal: () => setProposal(undefined),

    async save() {
      if (await takeInAdder()) await submit();
    },
  };
}

export type RoutineEditorState = ReturnType<typeof useRoutineEditor>;
