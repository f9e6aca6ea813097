import { LIMITS, type TaskType } from "@shiftpoints/contract";
import { startsInTurn } from "@shiftpoints/rules";
import { useState } from "react";
import * as z from "zod/mini";

import { isSame } from "../../data/http/copy";
import type { Details } from "../../data/writes/taskDetails";
import { offeredTypes } from "../../data/writes/taskTypes";
import { newId } from "../../device/newId";
import { useT } from "../../strings/useT";
import { useApiForm } from "../common/form/useApiForm";
import { blankTask, taskFormSchema } from "../common/plan/taskFormSchema";
import { readSteps } from "../common/plan/typedSteps";
import { doesNotFit, inTurn, readTitles, titleLines } from "../common/plan/typedTitles";
import type { DraftItem } from "./routineForm";

/** The fields that a routine's item shares with a task. */
export const itemFormSchema = z.pick(taskFormSchema, {
  title: true,
  description: true,
  typeId: true,
  start: true,
  durationMin: true,
  points: true,
  steps: true,
  notBefore: true,
  needsCheck: true,
} satisfies Record<keyof Details, true>);

const linesSchema = z.extend(itemFormSchema, { title: titleLines(LIMITS.itemsPerRoutine) });

type List = { items: DraftItem[]; overnight: boolean; mode: string };

function startAfter({ items, overnight, mode }: List) {
  if (mode === "share") return items[0]?.start;
  const last = items.at(-1);
  return last && startsInTurn({ start: last.start, overnight }, [last.durationMin, 0])[1];
}

/** The editor's "Add tasks" form, whose `title` holds one title a line. */
export function useItemAdder(
  types: readonly TaskType[],
  listNow: () => List,
  setItems: (items: DraftItem[]) => void,
) {
  useT();
  const typeId = offeredTypes(types)[0]?.id ?? "";
  const blank = blankTask({ assigneeId: "", date: "", overnight: false, typeId });
  const { form } = useApiForm(linesSchema, {
    ...blank,
    start: startAfter(listNow()) ?? blank.start,
  });
  const [lines, steps, ...switches] = form.watch(["title", "steps", "notBefore", "needsCheck"]);
  const proof = { steps: readSteps(steps), switches };
  // The steps and switches stay in the form for the next titles, once some tasks have them.
  const [usedProof, setUsedProof] = useState(proof);
  const markProofUsed = () => setUsedProof(proof);
  const asksForProof = proof.steps.length > 0 || switches.includes(true);

  /** Says whether the lines were added. If not, their fields say why. */
  async function add() {
    let isAdded = false;
    await form.handleSubmit(({ title: typed, start, ...fields }) => {
      const { items: held, overnight, mode } = listNow();
      const { titles } = readTitles(typed, LIMITS.itemsPerRoutine);
      const untimed = titles.map((title) => ({ ...fields, title, id: newId() }));
      // Tasks that will be shared out are timed then, and need not fit in one person's day.
      const added =
        mode === "share"
          ? untimed.map((item) => ({ ...item, start }))
          : inTurn(untimed, { start, overnight });
      if (!added) return form.setError("start", { message: doesNotFit(overnight) });

      const items = [...held, ...added];
      setItems(items);
      markProofUsed();
      isAdded = true;
    })();
    if (isAdded)
      form.reset({ ...form.getValues(), title: "", start: startAfter(listNow()) ?? blank.start });
    return isAdded;
  }

  return {
    control: form.control,
    hasLines: lines.trim() !== "",
    hasUnusedProof: asksForProof && !isSame(proof, usedProof),
    markProofUsed,
    hasFaults: Object.keys(form.formState.errors).length > 0,
    count: readTitles(lines, LIMITS.itemsPerRoutine).titles.length,
    add,
  };
}

export type ItemAdder = ReturnType<typeof useItemAdder>;
