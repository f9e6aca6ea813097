import type { RoutineItemRequest, StepRequest } from "@shiftpoints/contract";

import { isSame } from "../http/copy";

type SentDetails = Omit<RoutineItemRequest, "id">;

/** What a task shares with a routine's item: the work, whoever does it and on whichever date. */
export type Details = { [Field in keyof SentDetails]-?: NonNullable<SentDetails[Field]> };

/** What it asks for beyond the tap. */
export type AskedProof = Pick<Details, "steps" | "notBefore" | "needsCheck">;

/**
 * Every copy, form and comparison takes a task's or an item's fields from here. When the contract
 * gains a field, this does not compile without it.
 */
export const detailsOf = (source: SentDetails): Details => ({
  title: source.title,
  description: source.description ?? "",
  typeId: source.typeId,
  start: source.start,
  durationMin: source.durationMin,
  points: source.points,
  steps: source.steps ?? [],
  notBefore: source.notBefore ?? false,
  needsCheck: source.needsCheck ?? false,
});

/** Ids are left out, since a new step gets its own only on the server. */
const askedBy = (steps: StepRequest[] | null | undefined) =>
  (steps ?? []).map(({ kind, label, unit, min, max }) => [kind, label, unit || null, min, max]);

/** Those of `values` that the task or item does not have already. */
export function changesTo<Values extends Partial<SentDetails>>(held: SentDetails, values: Values) {
  const had: Record<string, unknown> = { groupId: null, ...held, ...detailsOf(held) };
  const changes = Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .filter(([field, value]) =>
      field === "steps"
        ? !isSame(askedBy(held.steps), askedBy(values.steps))
        : had[field] !== value,
    );
  return Object.fromEntries(changes) as Partial<Values>;
}

export const alreadyHas = (held: SentDetails, values: Partial<SentDetails>): boolean =>
  Object.keys(changesTo(held, values)).length === 0;
