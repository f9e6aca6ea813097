import type {
  GroupId,
  ProblemId,
  RoutineId,
  TaskId,
  TaskTypeId,
  UserId,
} from "@shiftpoints/contract";
import * as z from "zod/mini";

import { notFound } from "./apiError";

export const isId = (text: string): boolean => z.regexes.guid.test(text);

/** By what a refusal calls the record. A request names a member by their user's id. */
type Ids = {
  Member: UserId;
  Group: GroupId;
  Task: TaskId;
  Type: TaskTypeId;
  Routine: RoutineId;
  Problem: ProblemId;
  Photo: string;
};

/** An id as stored. Text that cannot be one looks like any other unknown record. */
export function recordId<Kind extends keyof Ids>(text: string, what: Kind): Ids[Kind] {
  if (!isId(text)) throw notFound(what);
  return text.toLowerCase() as Ids[Kind];
}
