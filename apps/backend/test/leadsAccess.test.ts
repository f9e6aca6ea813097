// Every route is called as a lead, with another group's ids in each field that can hold one. Routes
// and fields come from the contract, so a new one is tried without being listed here.
import { read, utils } from "@e965/xlsx";
import { ROUTES, splitRouteName, XLSX } from "@shiftpoints/contract";
import { difference } from "es-toolkit/array";
import { set } from "es-toolkit/compat";
import { expect, test } from "vitest";

import { idFieldsOf } from "./idFields";
import { createLeadsWorld, MARK } from "./leadsWorld";
import { ROUTE_TABLE } from "./routeTable";
import { outcome, suiteBackend } from "./suiteBackend";

const api = await suiteBackend();
const world = await createLeadsWorld(api);
const { lead, othersIds } = world;
const ALL_OTHERS_IDS = Object.values(othersIds).flat();
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const restore = await api.snapshot();
const stored = await api.dump("attempts");

const routesFor = (who) =>
  Object.keys(ROUTES)
    .filter((route) => ROUTES[route].who === who)
    .sort();

test("beyond an employee's, these routes are open to a lead", () => {
  expect(routesFor("managerOrLead")).toEqual([
    "DELETE /routines/{id}",
    "DELETE /routines/{id}/cover",
    "DELETE /tasks/{id}",
    "GET /board",
    "GET /groups",
    "GET /reports/log.html",
    "GET /reports/log.xlsx",
    "GET /reports/tasks.csv",
    "GET /reports/tasks.xlsx",
    "GET /reports/team",
    "GET /reports/team.csv",
    "GET /reports/team.xlsx",
    "GET /rota",
    "GET /routines",
    "GET /routines/{id}",
    "GET /routines/{id}/leaves",
    "GET /team",
    "PATCH /routines/{id}",
    "PATCH /tasks/batch",
    "PATCH /tasks/{id}",
    "POST /problems/{id}/close",
    "POST /routines",
    "POST /routines/preview",
    "POST /routines/{id}/cover",
    "POST /tasks",
    "POST /tasks/batch",
    "POST /tasks/batch/delete",
    "POST /tasks/batch/undo",
    "POST /tasks/import",
    "POST /tasks/settle",
    "POST /tasks/{id}/check",
    "POST /tasks/{id}/excuse",
    "POST /tasks/{id}/reopen",
    "PUT /rota",
    "PUT /shifts",
  ]);
});

/** What a field refers to, by its name or else by its route. Any other gets ids of every kind. */
const KINDS = [
  [/ (userId|forUserId|assigneeIds?|memberIds|leadIds|handOnTo)$|\/team.* id$/, "member"],
  [/ groupId$|\/groups.* id$/, "group"],
  [/ taskId$|\/tasks.* ids?$/, "task"],
  [/ problemId$|\/problems.* id$/, "problem"],
  [/ (items|itemChanges) id$/, "item"],
  [/\/routines.* id$/, "routine"],
  [/ photoIds?$|photos.* id$/, "photo"],
];

/** Words of the caller's own, and types, which all groups share. */
const NAMES_NO_ONES_RECORD =
  / (actionId|stepId|steps? id|installationId|typeId|sheet|encoding|\w+(Column|Value))$/;

function othersIdsFor(route, { keys }) {
  const place = [route, ...keys.filter((key) => key !== 0)].join(" ");
  if (NAMES_NO_ONES_RECORD.test(place)) return [];
  const [, kind] = KINDS.find(([pattern]) => pattern.test(place)) ?? [];
  return othersIds[kind] ?? ALL_OTHERS_IDS;
}

/** Here an unknown id makes a record, so a known one is refused as another company's would be. */
const REFUSED_AS_TAKEN = {
  "POST /tasks id": "409 id_taken",
  "POST /tasks/batch tasks.0.id": "409 id_taken",
  "POST /routines id": "409 id_taken",
  "POST /problems id": "409 id_taken",
  "POST /problems photoIds.0": "422 proof_missing",
  "PUT /task-photos/{id} id": "409 id_taken",
};

const ownTask = `/tasks/${world.ownTask.id}`;
const results = [{ stepId: "bed", photoId: crypto.randomUUID() }];
const importRow = `Ana,Mop,2027-01-06,10:00,30,5,${world.task.typeName}`;

/** In place of the route table's request, where that would not get as far as its ids for her. */
const OWN_REQUESTS = {
  "POST /tasks/{id}/complete": [`${ownTask}/complete`, { results }],
  "POST /tasks/{id}/flag": [`${ownTask}/flag`, { reason: "did_it", results }],
  "POST /tasks/import": [
    "/tasks/import?save=true",
    `assignee,title,date,start,minutes,points,type\n${importRow}`,
  ],
};

const requestOf = (route) => OWN_REQUESTS[route] ?? ROUTE_TABLE[route][1](world);

function bodyWith(body, keys, id) {
  const items = keys[0] === "items" ? world.routine.items : undefined;
  const changed = set(structuredClone({ items, ...body }), keys, id);
  if (keys.includes("flag")) changed.tasks[0].flag.reason = "did_it";
  if (keys[0] !== "tasks" || !changed.ids) return changed;
  // A batch names its tasks in one of two ways.
  return { ...changed, ids: undefined, tasks: [{ id: changed.ids[0], ...changed.tasks[0] }] };
}

function requestWith(route, { part, keys }, id) {
  const [address, body] = requestOf(route);
  if (part === "body") {
    const changed = bodyWith(body, keys, id);
    expect(
      ROUTES[route].body.safeParse(changed).error,
      `${keys} needs a valid body around it`,
    ).toBeUndefined();
    return [address, changed];
  }
  const [path, search] = address.split("?");
  const segments = path.split("/");
  const query = new URLSearchParams(search);
  if (part === "query") query.set(keys[0], id);
  else segments[splitRouteName(route).path.split("/").indexOf(`{${keys[0]}}`)] = id;
  return [`${segments.join("/")}?${query}`, body];
}

function textOf({ headers, body }) {
  if (headers.get("content-type") === XLSX) {
    return Object.values(read(body).Sheets)
      .map((sheet) => utils.sheet_to_csv(sheet))
      .join();
  }
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const storedIds = new Set(stored.join().match(UUID));

const othersIn = (text, sentId?) =>
  [MARK.toLowerCase(), ...ALL_OTHERS_IDS].filter(
    (mark) => mark !== sentId && text.toLowerCase().includes(mark),
  );

/** What a call answers and stores, without the id that was sent or any that it made. */
async function callAsLead(route, [address, body], sentId?) {
  const answer = await api.call(lead, `${splitRouteName(route).method} ${address}`, body);
  const after = await api.dump("attempts");
  const [removed, added] = [difference(stored, after), difference(after, stored)];
  if (removed.length + added.length > 0) await restore();

  const text = textOf(answer);
  expect(othersIn(text, sentId), `What ${address} told of others`).toEqual([]);
  // Anyone's new name, or the deletion of her account, raises every colleague's revision.
  if (!route.endsWith(" /me")) {
    expect(othersIn(removed.join()), `What ${address} changed of others`).toEqual([]);
    expect(othersIn(added.join(), sentId), `What ${address} stored of others`).toEqual([]);
  }
  return {
    outcome: outcome(answer),
    text: text.replace(UUID, (id) => (id === sentId || !storedIds.has(id) ? "ID" : id)),
    changedTables: [...removed, ...added].map((row) => row.split("(")[0]),
  };
}

function expectedAt(place, callWith) {
  if (REFUSED_AS_TAKEN[place]) return { outcome: REFUSED_AS_TAKEN[place], changedTables: [] };
  // An unknown photo is still to come, while somebody else's leaves its step unanswered.
  return callWith(place.endsWith("results.0.photoId") ? undefined : UNKNOWN_ID);
}

test.each(Object.keys(ROUTES))("%s, by a lead", async (route) => {
  await restore();
  const { who } = ROUTES[route];
  const withinScope = await callAsLead(route, requestOf(route));
  if (who === "managerOrLead") expect(withinScope.outcome).toMatch(/^20\d$/);
  if (who === "manager")
    expect(withinScope).toMatchObject({ outcome: "403 manager_only", changedTables: [] });

  for (const field of idFieldsOf(route)) {
    const ids = othersIdsFor(route, field);
    if (ids.length === 0) continue;
    const place = `${route} ${field.keys.join(".")}`;
    const callWith = (id) => callAsLead(route, requestWith(route, field, id), id);
    const expected = who === "manager" ? withinScope : await expectedAt(place, callWith);
    for (const id of ids) expect(await callWith(id), place).toMatchObject(expected);
  }
});

test("the fields are found however deep they lie, and in the address too", () => {
  const placesIn = (route) =>
    idFieldsOf(route).map(({ part, keys }) => `${part} ${keys.join(".")}`);
  expect(placesIn("POST /tasks/settle")).toEqual(["body tasks.0.id", "body tasks.0.flag.userId"]);
  expect(placesIn("PATCH /tasks/batch")).toEqual([
    "body ids.0",
    "body tasks.0.id",
    "body tasks.0.assigneeId",
    "body assigneeId",
  ]);
  expect(placesIn("DELETE /routines/{id}/cover")).toEqual([
    "path id",
    "query assigneeId",
    "query forUserId",
  ]);
});
