import * as z from "zod/mini";

// Each kind of id is a type of its own, so that one cannot be passed for another.
// At run time they are plain text.

export const userIdSchema = z.string().brand<"UserId">();
export type UserId = z.infer<typeof userIdSchema>;

/** A membership's id: one user in one company. Requests name a person by `UserId`, never by this. */
export const membershipIdSchema = z.string().brand<"MembershipId">();
export type MembershipId = z.infer<typeof membershipIdSchema>;

export const companyIdSchema = z.string().brand<"CompanyId">();
export type CompanyId = z.infer<typeof companyIdSchema>;

export const taskIdSchema = z.string().brand<"TaskId">();
export type TaskId = z.infer<typeof taskIdSchema>;

export const taskTypeIdSchema = z.string().brand<"TaskTypeId">();
export type TaskTypeId = z.infer<typeof taskTypeIdSchema>;

export const routineIdSchema = z.string().brand<"RoutineId">();
export type RoutineId = z.infer<typeof routineIdSchema>;

export const problemIdSchema = z.string().brand<"ProblemId">();
export type ProblemId = z.infer<typeof problemIdSchema>;

export const groupIdSchema = z.string().brand<"GroupId">();
export type GroupId = z.infer<typeof groupIdSchema>;

type KindInAddress = "GroupId" | "UserId" | "TaskId" | "TaskTypeId" | "RoutineId" | "ProblemId";

/**
 * An id in a path or query. The app must give one of the right kind. The server takes any text,
 * so that a malformed id is "not found" like any other unknown one.
 */
export const idInAddress = <Kind extends KindInAddress>() => z.string().brand<Kind, "in">();
