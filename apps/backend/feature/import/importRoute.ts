import type { CompanyId, ImportError, Imported, importRoutes } from "@shiftpoints/contract";
import { memberships, users } from "@shiftpoints/infra/schema";
import { eq } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { ApiError } from "../../lib/apiError";
import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { changeTasks } from "../task/changeTasks";
import { readCatalog } from "../task/taskRepository";
import { decideImport } from "./decideImport";
import { readRows } from "./readRows";
import { readTable } from "./readTable";

const readPeople = (db: Queryable, companyId: CompanyId) =>
  db
    .select({
      userId: users.id,
      email: users.email,
      displayName: users.displayName,
      active: memberships.active,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.companyId, companyId));

function refuseIfAny(errors: ImportError[]) {
  const [first] = errors;
  if (!first) return;
  const fields = errors.map(({ row, column, message }) => [`rows.${row}.${column}`, message]);
  const message = `Nothing was imported. Row ${first.row}, ${first.column}: ${first.message}`;
  throw new ApiError(400, "invalid_request", message, { fields: Object.fromEntries(fields) });
}

export function importHandlers(services: Services): Handlers<typeof importRoutes> {
  const { db } = services.database;

  return {
    "POST /tasks/import": async ({ caller, query, body }) => {
      const rows = await readTable(body);
      const catalog = await readCatalog(db, caller);
      const people = await readPeople(db, caller.companyId);
      const read = readRows(rows, { people, types: catalog.types }, query.dateOrder);
      const scope = {
        taskIds: [],
        userIds: [...new Set(read.tasks.map((task) => task.assigneeId))],
        dates: [...new Set(read.tasks.map((task) => task.date))],
      };

      const answer: Imported = { ...read, skipped: [] };
      await changeTasks(services, caller, scope, (ledger) => {
        const { changes, tasks, skipped, errors } = decideImport(ledger, catalog, read.tasks);
        answer.skipped = skipped;
        answer.errors = [...read.errors, ...errors].sort((a, b) => a.row - b.row);
        if (query.save !== "true") {
          answer.tasks = tasks.map((task) => ({ ...task, id: undefined }));
          return [];
        }
        refuseIfAny(answer.errors);
        answer.tasks = tasks;
        return changes;
      });
      return answer;
    },
  };
}
