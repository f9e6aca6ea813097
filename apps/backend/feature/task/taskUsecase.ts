import { randomUUID } from "node:crypto";

import type {
  AssignTaskRequest,
  Completed,
  CompleteRequest,
  Day,
  ReopenRequest,
  SeenByManager,
  Task,
  TaskChangeRequest,
  TaskHistory,
  TaskId,
  UserId,
} from "@shiftpoints/contract";
import { dateAt, presentAt, toInstant, zoneAt } from "@shiftpoints/rules";

import { brokenConstraint, onlyRow } from "../../infra/database/database";
import { changeManyTasks, changeTasks } from "../../ledger/changeTasks";
import { decideAssignment } from "../../ledger/decideAssignment";
import { decideEdit } from "../../ledger/decideEdit";
import { decideDeletion, decideReopening } from "../../ledger/decideWhatCounts";
import { MANAGER, type Reader } from "../../ledger/flagView";
import { extentOfEdits, type Ledger, type TaskChange } from "../../ledger/ledger";
import { existingTask } from "../../ledger/managerChecks";
import { assignUnlessRepaired } from "../../ledger/newRepairs";
import { type Catalog, readCatalog, readVisibleTask } from "../../ledger/taskRepository";
import { toDay, toTask } from "../../ledger/taskView";
import { ApiError } from "../../lib/apiError";
import { type ActiveMember, notOverseeing } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { readCompany } from "../company/companyRepository";
import { keepStrayReadings } from "../problem/strayReadings";
import { keepFinding } from "../problem/tapFindings";
import { decideCompletion } from "./decideCompletion";
import { refusalOf } from "./employeeRefusals";
import { readHistory } from "./historyRepository";
import { completeSharedTask } from "./sharedTaskUsecase";

const memberIn = ({ members }: Ledger, userId: UserId) =>
  onlyRow([...members.values()].filter((member) => member.userId === userId));

/** From a ledger that holds its assignee's day. */
export function taskWithItsDay(
  ledger: Ledger,
  id: TaskId,
  reader: Reader,
): { task: Task; day: Day } {
  const task = toTask(existingTask(ledger, id), ledger.present, reader);
  const { revision, rota } = memberIn(ledger, task.assigneeId);
  const tasks = [...ledger.tasks.values()].filter(
    ({ assigneeId }) => assigneeId === task.assigneeId,
  );
  const schedule = { revision, rota, tasks };
  return { task, day: toDay(schedule, task.date, ledger.present, reader) };
}

/** As the manager who changed it is answered. */
export const taskIn = (ledger: Ledger, id: TaskId) =>
  toTask(existingTask(ledger, id), ledger.present, MANAGER);

type DecideAssignments<Decision> = (
  ledger: Ledger,
  catalog: Catalog,
  requests: (AssignTaskRequest & { id: TaskId })[],
) => Decision;

export function createTaskUsecase(services: Pick<Services, "database" | "clock">) {
  const { database, clock } = services;
  const { db } = database;

  async function read(caller: ActiveMember, id: TaskId): Promise<Task> {
    const { task, reader } = await readVisibleTask(db, caller, id);
    return toTask(task, presentAt(clock(), caller.zone), reader);
  }

  /** Any number of tasks for any number of members, all or nothing. */
  async function assignWith<Decision extends { changes: TaskChange[] }>(
    caller: ActiveMember,
    requests: AssignTaskRequest[],
    decide: DecideAssignments<Decision>,
  ): Promise<Decision & { after: Ledger }> {
    const proposed = requests.map((request) => ({
      ...request,
      id: request.id ?? (randomUUID() as TaskId),
    }));
    const extent = { taskIds: requests.flatMap(({ id }) => id ?? []), days: requests };
    const problemIds = requests.flatMap(({ problemId }) => problemId ?? []);
    const catalog = await readCatalog(db, caller, extent.taskIds, problemIds);
    try {
      return await assignUnlessRepaired(services, caller.companyId, requests, (storage) =>
        changeManyTasks(storage, caller, extent, (ledger) => decide(ledger, catalog, proposed)),
      );
    } catch (error) {
      // The same id was stored for someone else at this very moment. The next read finds it.
      if (brokenConstraint(error) === "tasks_pkey") return assignWith(caller, requests, decide);
      throw error;
    }
  }

  async function saveCompletion(caller: ActiveMember, taskId: TaskId, request: CompleteRequest) {
    async function save(zoneThen?: string) {
      const completer = { taskId, userId: caller.userId, zoneThen };
      // A shared task needs more to be read, which her own must not pay for.
      const saved = await changeTasks(
        services,
        notOverseeing(caller),
        { taskIds: [taskId] },
        (ledger) =>
          ledger.tasks.get(taskId)?.shared ? [] : decideCompletion(ledger, completer, request),
      );
      const task = saved.before.tasks.get(taskId);
      return task?.shared
        ? completeSharedTask(services, caller, { task, zoneThen }, request)
        : saved;
    }
    try {
      return await save();
    } catch (error) {
      const isEarly = error instanceof ApiError && error.code === "task_not_due";
      if (!isEarly || !request.completedAt) throw error;
      // Its start may have come in the zone that the company had at the tap.
      const tappedAt = toInstant(Date.parse(request.completedAt));
      return save(zoneAt(tappedAt, await readCompany(db, caller.companyId)));
    }
  }

  return {
    read,
    assignWith,

    async assign(caller: ActiveMember, requests: AssignTaskRequest[]): Promise<Task[]> {
      const { ids, after } = await assignWith(caller, requests, (ledger, catalog, proposed) => ({
        ids: proposed.map(({ id }) => id),
        changes: proposed.flatMap((request) => decideAssignment(ledger, catalog, request)),
      }));
      return ids.map((id) => taskIn(after, id));
    },

    async history(caller: ActiveMember, id: TaskId): Promise<TaskHistory> {
      const { reader } = await readVisibleTask(db, caller, id);
      return { events: await readHistory(db, caller, id, reader) };
    },

    async edit(caller: ActiveMember, id: TaskId, request: TaskChangeRequest): Promise<Task> {
      const extent = extentOfEdits([{ ...request, id }], dateAt(clock(), caller.zone));
      const catalog = await readCatalog(db, caller);
      const { after } = await changeTasks(services, caller, extent, (ledger) =>
        decideEdit(ledger, catalog, id, request),
      );
      return taskIn(after, id);
    },

    async remove(caller: ActiveMember, id: TaskId, seen: SeenByManager): Promise<void> {
      await changeTasks(services, caller, { taskIds: [id] }, (ledger) =>
        decideDeletion(ledger, id, seen),
      );
    },

    async reopen(caller: ActiveMember, id: TaskId, request: ReopenRequest): Promise<Task> {
      const { after } = await changeTasks(services, caller, { taskIds: [id] }, (ledger) =>
        decideReopening(ledger, id, request),
      );
      return taskIn(after, id);
    },

    async complete(caller: ActiveMember, id: TaskId, request: CompleteRequest): Promise<Completed> {
      const { before, after } = await saveCompletion(caller, id, request);
      const stored = existingTask(after, id);
      // Work that came too late has left a flag, and is refused all the same.
      if (!stored.completedAt) throw refusalOf("too_late", stored, after.present);
      const { task, day } = taskWithItsDay(after, id, caller);
      if (request.results) {
        const at = request.completedAt ?? stored.completedAt;
        const tap = { ...request, says: "completed", userId: caller.userId, at } as const;
        // The first completion stays, but this one may have found what that one did not.
        if (existingTask(before, id).completedAt) await keepFinding(services, id, tap);
        else await keepStrayReadings(services, task, tap);
      }
      const revisionBefore = memberIn(before, caller.userId).revision;
      return { task, day, revisionBefore };
    },
  };
}
