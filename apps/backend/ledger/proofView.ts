import type { ProblemId, Task } from "@shiftpoints/contract";
import type { StoredCheck } from "@shiftpoints/infra/schema";
import type { Step, StepResult } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { nameInCompany } from "../lib/identitySql";

export type StoredProof = {
  steps: Step[] | null;
  notBefore: boolean;
  needsCheck: boolean;
  results: StepResult[] | null;
  check: StoredCheck | null;
  checkerName: string | null;
  problemId: ProblemId | null;
};

/** A task that asks only for the tap, as all did in release 1.1.0. */
export const NO_PROOF: StoredProof = {
  steps: null,
  notBefore: false,
  needsCheck: false,
  results: null,
  check: null,
  checkerName: null,
  problemId: null,
};

/** Of the task `t`. */
export const STORED_PROOF = {
  steps: sql`t.steps`,
  notBefore: sql`t.not_before`,
  needsCheck: sql`t.needs_check`,
  results: sql`t.results`,
  check: sql`t.last_check`,
  checkerName: sql`case when t.last_check is not null
    then ${nameInCompany("(t.last_check ->> 'userId')::uuid", "t.company_id")} end`,
  problemId: sql`t.problem_id`,
};

/** Nothing for a task that asks only for the tap, so that its week is no larger for these. */
export function toProof(stored: StoredProof): Partial<Task> | undefined {
  const { steps, notBefore, needsCheck, results, check, checkerName, problemId } = stored;
  if (!steps && !notBefore && !needsCheck && !check && !problemId) return undefined;
  return {
    steps: steps ?? [],
    notBefore,
    needsCheck,
    results: results ?? [],
    check: check && { ...check, userName: checkerName ?? "" },
    problemId: problemId ?? undefined,
  };
}
