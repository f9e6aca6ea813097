export { isolated } from "@shiftpoints/i18n";

export * from "./account";
export * from "./board";
export * from "./company";
export * from "./crash";
export * from "./error";
export { phraseOfFault, phraseSchema } from "./fault";
export { localDate, localTime } from "./fields";
export * from "./flag";
export * from "./group";
export {
  type CompanyId,
  companyIdSchema,
  type GroupId,
  groupIdSchema,
  type MembershipId,
  type ProblemId,
  problemIdSchema,
  type RoutineId,
  routineIdSchema,
  type TaskId,
  type TaskTypeId,
  taskIdSchema,
  taskTypeIdSchema,
  type UserId,
  userIdSchema,
} from "./ids";
export * from "./language";
export * from "./limits";
export * from "./notification";
export * from "./plainEmail";
export * from "./problem";
export * from "./profile";
export * from "./proof";
export * from "./report";
export * from "./rota";
export * from "./routes";
export * from "./routine";
export * from "./server";
export * from "./sharedTasks";
export type { WorkMove } from "./shifts";
export * from "./stats";
export * from "./sync";
export * from "./task";
export * from "./taskBatch";
export * from "./taskHistory";
export * from "./taskImport";
export * from "./team";
export * from "./typedNumber";
export * from "./typedTime";
export * from "./week";
