import * as z from "zod/mini";

import { localDate } from "../fields";
import { idInAddress } from "../ids";
import { LIMITS } from "../limits";
import {
  coverRequest,
  coverToTakeBack,
  routineChangeRequest,
  routineLeavesSchema,
  routinePreviewRequest,
  routinePreviewSchema,
  routineRequest,
  routineSchema,
  routinesSchema,
  seenRoutine,
} from "../routine";
import type { RouteTable } from "./route";

const routineParams = z.object({ id: idInAddress<"RoutineId">() });

const NO_ROUTINE = { 404: "No such routine" };
const CHANGED = { 409: "routine_changed if it is not as the caller saw it" };

export const routineRoutes = {
  "POST /routines": {
    summary: "Save a routine and make its tasks. The same id sent again makes no second one",
    who: "manager",
    body: routineRequest,
    mostBodyBytes: LIMITS.bulkBodyBytes,
    status: 201,
    answer: routineSchema,
    refusals: { 404: "No such member or type", 409: "The id is another company's" },
  },
  "GET /routines": {
    summary: "The company's routines, by name",
    who: "manager",
    answer: routinesSchema,
  },
  "POST /routines/preview": {
    summary: "The next dates that a routine would have, and who would get each. It stores nothing",
    who: "manager",
    body: routinePreviewRequest,
    answer: routinePreviewSchema,
  },
  "GET /routines/{id}": {
    summary: "One routine",
    who: "manager",
    params: routineParams,
    answer: routineSchema,
    refusals: NO_ROUTINE,
  },
  "PATCH /routines/{id}": {
    summary: "Change, pause or resume a routine, and bring its tasks in line",
    who: "manager",
    params: routineParams,
    body: routineChangeRequest,
    mostBodyBytes: LIMITS.bulkBodyBytes,
    answer: routineSchema,
    refusals: { 404: "No such routine, member or type", ...CHANGED },
  },
  "DELETE /routines/{id}": {
    summary: "End a routine now. Tasks that were completed, flagged or changed singly stay",
    who: "manager",
    params: routineParams,
    query: seenRoutine,
    status: 204,
    refusals: { ...NO_ROUTINE, ...CHANGED },
  },
  "POST /routines/{id}/cover": {
    summary: "Give a member the list of someone who is missing, on one date or several",
    who: "manager",
    params: routineParams,
    body: coverRequest,
    answer: routineSchema,
    refusals: { 404: "No such routine or member" },
  },
  "DELETE /routines/{id}/cover": {
    summary: "Take cover back. Its open tasks return to the routine's own people",
    who: "manager",
    params: routineParams,
    query: coverToTakeBack,
    status: 204,
    refusals: NO_ROUTINE,
  },
  "GET /routines/{id}/leaves": {
    summary: "Who on the list is away on a date and has no cover, and until when",
    who: "manager",
    params: routineParams,
    query: z.object({ date: localDate }),
    answer: routineLeavesSchema,
    refusals: NO_ROUTINE,
  },
} satisfies RouteTable;
