import { randomUUID } from "node:crypto";

import type { ProblemId, ProblemRequest, TaskId, TaskRefusal, UserId } from "@shiftpoints/contract";
import { presentAt, toInstant } from "@shiftpoints/rules";
import { uniq } from "es-toolkit/array";

import { defaultGroupOf, newProblem, newsOfProblem, problemOfFinding } from "../../ledger/findings";
import { findVisibleTask } from "../../ledger/taskRepository";
import { ApiError, notFound } from "../../lib/apiError";
import { areaOf, areaSql } from "../../lib/area";
import { type ActiveMember, type Callers, membershipEnded } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { holdPhotos } from "../taskPhoto/holdPhotos";
import { type KnownTask, readKnownTask } from "./knownTask";
import { readProblem } from "./problemLists";
import { findProblem, insertProblem, lockForProblem, updateProblem } from "./problemRepository";
import {
  admitNewProblem,
  mayReportFor,
  type Reporter,
  readReporter,
  timeOfReport,
} from "./reporter";

/** Not `membershipEnded`, which her phone would take to be about her present company. */
const nowElsewhere = (details?: TaskRefusal) =>
  new ApiError(409, "member_removed", "refusal.membershipEnded", details);

export function createProblemUsecase({ database, clock }: Pick<Services, "database" | "clock">) {
  const { db } = database;

  /** `hasGone` is thrown if she is no member, and it cannot be taken from her any more. */
  const store = (reporter: Reporter, request: ProblemRequest, hasGone: () => ApiError) =>
    database.transaction(async (tx) => {
      const { userId, companyId } = reporter;
      const {
        id = randomUUID() as ProblemId,
        taskId = null,
        taskTitle = null,
        groupId = null,
      } = request;
      const photoIds = uniq(request.photoIds ?? []);
      await holdPhotos(tx, reporter, { subjectId: id, photoIds }, clock());
      const news = newsOfProblem(reporter, groupId);
      const tell = await lockForProblem(tx, reporter, userId, news, clock());

      const stored = await findProblem(tx, id);
      if (stored?.reporterId === userId && stored.companyId === companyId) return id;

      const now = clock();
      const reportedAt = timeOfReport(reporter, request.reportedAt, now);
      if (!reportedAt || !(await admitNewProblem(tx, reporter, now))) throw hasGone();

      const readings = request.readings ?? [];
      const kind = readings.length > 0 ? "reading" : "reported";
      const told = {
        kind,
        text: request.text ?? "",
        taskId,
        taskTitle,
        groupId,
        reportedAt,
      } as const;
      let fresh = { ...newProblem(reporter, told, toInstant(now)), readings };
      if (taskId && readings.length > 0) {
        // A completion may bring the same readings, before this or after it.
        const finding = { ...told, taskId, readings, actionId: id };
        const found = await problemOfFinding(tx, reporter, finding, toInstant(now));
        if (found.isNew) {
          fresh = found.problem;
        } else if (photoIds.length === 0) {
          await updateProblem(tx, found.problem);
          return found.problem.id;
        }
      }
      const problem = { ...fresh, id, photoIds };
      await insertProblem(tx, problem);
      await tell(problem);
      return id;
    });

  async function readNamedTask(userId: UserId, member: ActiveMember | undefined, id: TaskId) {
    const readsIt =
      member && (member.role === "manager" || (await findVisibleTask(db, member, id)));
    return readKnownTask(db, id, { userId, managesId: readsIt ? member.companyId : undefined });
  }

  async function chooseGroup(reporter: Reporter, { groupId }: ProblemRequest, task?: KnownTask) {
    const isNamed = groupId === null || (groupId && (await mayReportFor(db, reporter, groupId)));
    return isNamed ? groupId : defaultGroupOf(reporter, task);
  }

  return {
    /** A task that she could never see is left out, just as an id that names none. */
    async report(caller: Callers["memberOrFormer"], request: ProblemRequest) {
      const { userId } = caller;
      const member = "isFormer" in caller ? undefined : caller;
      const known = request.taskId && (await readNamedTask(userId, member, request.taskId));
      const reporter = await readReporter(db, userId, request.companyId ?? known?.companyId);
      if (!reporter) throw notFound("Member", "companyId");

      const task = known?.companyId === reporter.companyId ? known : undefined;
      const groupId = await chooseGroup(reporter, request, task);
      const place = { taskId: task?.id, taskTitle: request.taskTitle ?? task?.title, groupId };
      const hasGone =
        member && member.companyId !== reporter.companyId ? nowElsewhere : membershipEnded;
      const problemId = await store(reporter, { ...request, ...place }, hasGone);

      if (member?.companyId !== reporter.companyId) throw hasGone({ problemId });
      return readProblem(db, member, problemId, presentAt(clock(), member.zone));
    },

    /** One that its repair closed is closed for good by this. Her own later note replaces her first. */
    async close(caller: ActiveMember, id: ProblemId, note: string | null) {
      const found = await findProblem(db, id, areaSql(areaOf(caller.scope)).hasProblem);
      if (!found) throw notFound("Problem");
      const { reporterId } = found;

      await database.transaction(async (tx) => {
        const news = { to: reporterId, kind: "problemClosed" } as const;
        const tell = await lockForProblem(tx, caller, reporterId, news, clock());
        const before = await findProblem(tx, id);
        if (!before) throw notFound("Problem");
        if (before.closedBy && before.closedBy !== caller.userId) {
          throw new ApiError(409, "problem_closed", "refusal.problemClosed");
        }
        const hasNewNote = note !== null && note !== before.closingNote;
        if (before.closedBy && !hasNewNote) return;

        const now = toInstant(clock());
        const closing = { closedAt: before.closedAt ?? now, closedBy: caller.userId };
        const after = { ...before, ...closing, closingNote: note, updatedAt: now };
        await updateProblem(tx, after);
        if (!before.closedAt || hasNewNote) await tell(after);
      });
    },
  };
}
