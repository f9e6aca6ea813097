import {
  namedPeople,
  type Routine,
  type RoutineItem,
  routineRequest,
  type UserId,
} from "@shiftpoints/contract";
import { type LocalDate, laterOf } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { type Details, detailsOf } from "../../data/writes/taskDetails";
import { t } from "../../strings/i18n";
import { pickedGroupSchema } from "../common/plan/taskFormSchema";
import { readRepeat, type TypedRepeat, typedRepeat } from "../common/plan/typedRepeat";

/** "share" is not stored: it makes a routine for each person. */
export const MODES = ["first", "each", "anyone", "share"] as const;

/** An item in the form. Its new steps get their ids when it is saved. */
export type DraftItem = Details & { id: string };

const { shape } = routineRequest;
const typedDate = z.pipe(
  z.string().check(z.minLength(1, { error: () => t("team.form.chooseDate") })),
  shape.from,
);

/** The server's rules, on fields that hold what was typed. */
export const routineFormSchema = z
  .object({
    name: shape.name,
    /** Null for everyone in its group. */
    assigneeIds: z.pipe(z.custom<UserId[] | null>(), z.nullable(namedPeople)),
    groupId: pickedGroupSchema,
    mode: z.enum(MODES),
    repeat: z.pipe(
      z.custom<TypedRepeat>(),
      z.transform((typed, context) => {
        const { data, error } = readRepeat(typed);
        if (error) context.issues.push({ code: "custom", message: error.message, input: typed });
        return data ?? z.NEVER;
      }),
    ),
    from: typedDate,
    until: z.nullable(typedDate),
    applyFrom: typedDate,
    overnight: z.boolean(),
    items: z.custom<DraftItem[]>().check(
      z.superRefine((items, context) => {
        const [issue] = shape.items.safeParse(items).error?.issues ?? [];
        if (issue) context.addIssue(issue.message);
      }),
    ),
  })
  .check(
    z.refine(({ from, until }) => until === null || until >= from, {
      path: ["until"],
      error: () => t("routines.form.untilBeforeFrom"),
    }),
  );
export type TypedRoutine = z.input<typeof routineFormSchema>;

/** What a form can start from: a stored routine, a copy of one, or somebody's day. */
export type RoutineDraft = Partial<Omit<Routine, "items"> & { items: (RoutineItem | DraftItem)[] }>;

export function typedRoutine(draft: RoutineDraft, today: LocalDate): TypedRoutine {
  const { from = today } = draft;
  return {
    name: draft.name ?? "",
    assigneeIds:
      draft.groupId && draft.assigneeIds?.length === 0 ? null : (draft.assigneeIds ?? []),
    groupId: "",
    mode: draft.mode ?? "first",
    repeat: typedRepeat(from, draft.repeat),
    from,
    until: draft.until ?? null,
    // The form shows a change that is still waiting, and must not bring it forward unasked.
    applyFrom: laterOf(draft.appliesFrom ?? today, today),
    overnight: draft.overnight ?? false,
    items: (draft.items ?? []).map((item) => ({ ...detailsOf(item), id: item.id })),
  };
}
