import * as z from "zod/mini";

import { localDate } from "../fields";
import { narrowing } from "../group";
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
    who: "managerOrLead",
    body: routineRequest,
    mostBodyBytes: LIMITS.bulkBodyBytes,
    status: 201,
    answer: routineSchema,
    refusals: { 404: "No such member, group or type", 409: "id_taken" },
  },
  "GET /routines": {
    summary: "The company's routines, or those of a lead's groups, by name",
    who: "managerOrLead",
    query: z.object(narrowing),
    answer: routinesSchema,
    refusals: { 404: "No such group" },
  },
  "POST /routines/preview": {
    summary: "The next dates that a routine would have, and who would get each. It stores nothing",
    who: "managerOrLead",
    body: routinePreviewRequest,
    answer: routinePreviewSchema,
    refusals: { 404: "No such group, or for a lead no such member" },
  },
  "GET /routines/{id}": {
    summary: "One routine",
    who: "managerOrLead",
    params: routineParams,
    answer: routineSchema,
    refusals: NO_ROUTINE,
  },
  "PATCH /routines/{id}": {
    summary: "Change, pause or resume a routine, and bring its tasks in line",
    who: "managerOrLead",
    params: routineParams,
    body: routineChangeRequest,
    mostBodyBytes: LIMITS.bulkBodyBytes,
    answer: routineSchema,
    refusals: { 404: "No such routine, member, group or type", ...CHANGED },
  },
  "DELETE /routines/{id}": {
    summary: "End a routine now. Tasks that were completed, flagged or changed singly stay",
    who: "managerOrLead",
    params: routineParams,
    query: seenRoutine,
    status: 204,
    refusals: { ...NO_ROUTINE, ...CHANGED },
  },
  "POST /routines/{id}/cover": {
    summary: "Give a member the list of someone who is missing, on one date or several",
    who: "managerOrLead",
    params: routineParams,
    body: coverRequest,
    answer: routineSchema,
    refusals: { 404: "No such routine or member" },
  },
  "DELETE /routines/{id}/cover": {
    summary: "Take cover back. Its open tasks return to the routine's own people",
    who: "managerOrLead",
    params: routineParams,
    query: coverToTakeBack,
    status: 204,
    refusals: NO_ROUTINE,
  },
  "GET /routines/{id}/leaves": {
    summary: "Who on the list is away on a date and has no cover, and until when",
    who: "managerOrLead",
    params: routineParams,
    query: z.object({ date: localDate }),
    answer: routineLeavesSchema,
    refusals: NO_ROUTINE,
  },
} satisfies RouteTable;
