import {
  type ImportError,
  type ImportQuery,
  type importRoutes,
  NO_GROUP,
} from "@shiftpoints/contract";
import { memberships, users } from "@shiftpoints/infra/schema";
import { presentAt } from "@shiftpoints/rules";
import { eq } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { changeManyTasks } from "../../ledger/changeTasks";
import { checkGroup } from "../../ledger/managerChecks";
import { type Catalog, readCatalog } from "../../ledger/taskRepository";
import { ApiError } from "../../lib/apiError";
import { type Area, areaOf, areaSql } from "../../lib/area";
import type { Handlers } from "../../lib/handlers";
import { memberEmail, memberName } from "../../lib/identitySql";
import { recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { sayIn } from "../../lib/wording";
import { decideImport } from "./decideImport";
import { readFormerVersions } from "./formerVersions";
import { createReaderPool } from "./reader/readerPool";
import type { FileToRead, TasksRead } from "./readTasks";

const readPeople = (db: Queryable, area: Area) =>
  db
    .select({
      userId: users.id,
      email: memberEmail,
      displayName: memberName,
      active: memberships.active,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(areaSql(area).hasMember);

function namedGroup(catalog: Catalog, { groupId: asked }: ImportQuery) {
  if (!asked) return undefined;
  const groupId = asked === NO_GROUP ? null : recordId(asked, "Group");
  checkGroup(catalog, groupId);
  return groupId;
}

function refuseIfAny(errors: ImportError[]) {
  const [first] = errors;
  if (!first) return;
  const fields = errors.map(({ row, column, phrase }) => [`rows.${row}.${column}`, phrase]);
  const { phrase: cause, ...place } = first;
  const message = { code: "importFault.nothingImported", values: place, cause };
  throw new ApiError(400, "invalid_request", message, { fields: Object.fromEntries(fields) });
}

export function importHandlers(services: Services): Handlers<typeof importRoutes> {
  const { db } = services.database;
  const readInTurn = createReaderPool<FileToRead, TasksRead>({
    program: new URL("startReader.js", import.meta.url),
    mostSeconds: 10,
    mostMegabytes: 200,
  });

  return {
    "POST /tasks/import": async ({ caller, query, body, language }) => {
      const area = areaOf(caller.scope);
      const { types } = await readCatalog(db, caller);
      const { today } = presentAt(services.clock(), caller.zone);
      const named = { types, today, people: await readPeople(db, area) };
      const read = await readInTurn(caller.companyId, { file: body, named, query });
      // A type may have been retired while the file waited.
      const catalog = await readCatalog(db, caller);
      const groupId = namedGroup(catalog, query);
      const rowTasks = read.tasks.map((task) => ({ ...task, groupId }));
      const formerVersions = await readFormerVersions(db, area, rowTasks);
      const isPreview = query.save !== "true";

      const extent = { taskIds: [], days: rowTasks };
      const { tasks, skipped, errors } = await changeManyTasks(
        services,
        caller,
        extent,
        (ledger) => {
          const decided = decideImport(ledger, catalog, rowTasks, formerVersions);
          const errors = [...read.errors, ...decided.errors].sort((a, b) => a.row - b.row);
          if (!isPreview) refuseIfAny(errors);
          return { ...decided, errors, changes: isPreview ? [] : decided.changes };
        },
      );
      const reader = language();
      return {
        tasks: isPreview ? tasks.map((task) => ({ ...task, id: undefined })) : tasks,
        skipped,
        errors: errors.map((error) => ({ ...error, message: sayIn(reader, [error.phrase]) })),
        ...read.about,
      };
    },
  };
}
