import { read, utils } from "@e965/xlsx";
import { expect, test } from "vitest";

import { answers, STEPS } from "../../../feature/task/test/kitchen";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createBusySites, titlesOf } from "../../test/sitesKit";
import { textOf, WEEK } from "./logKit";

const api = await suiteBackend();

const ask = (reader, file, groupId = "") =>
  api.call(reader, `GET /reports/${file}?${WEEK}&groupId=${groupId}`);
const reportOf = async (reader, groupId?) => (await ask(reader, "team", groupId)).body;

async function rowsOf(reader, what, groupId?) {
  const [sheet] = Object.values(read((await ask(reader, `${what}.xlsx`, groupId)).body).Sheets);
  return utils.sheet_to_json(sheet, { raw: false });
}

test("someone who works at two sites has each task in its own site's report, and her bonus in the last", async () => {
  const { maria, nora, dora, north, south, give } = await createBusySites(api);
  const tasks = [
    await give(dora, south, "Terrace"),
    await give(dora, null, "Training", { points: 5 }),
    await give(dora, north, "Lobby", { points: 30 }),
  ];
  for (const task of tasks) {
    api.clock.advance(60_000);
    await api.complete(dora, task);
  }

  for (const [reader, groupId, titles, taskPoints, bonusPoints] of [
    [maria, "", ["Lobby", "Terrace", "Training"], 55, 10],
    [maria, north.id, ["Lobby"], 30, 10],
    [maria, south.id, ["Terrace"], 20, 0],
    [maria, "none", ["Training"], 5, 0],
    [nora, "", ["Lobby", "Training"], 35, 10],
  ]) {
    const { members } = await reportOf(reader, groupId);
    const figures = { completed: titles.length, taskPoints, bonusPoints };
    expect(members.find(({ userId }) => userId === dora.userId)).toMatchObject(figures);
    expect(titlesOf(await rowsOf(reader, "tasks", groupId))).toEqual(titles);
    expect(titlesOf(await rowsOf(reader, "log", groupId))).toEqual(titles);
  }
});

test("a lead's report and files have a helper's name, and nothing else of another site", async () => {
  const { maria, nora, carl, north, south, give, flag, saveList } = await createBusySites(api);
  await api.ok(maria, "POST /team", { displayName: "Carl", groupId: south.id });
  await flag(carl, await give(carl, north, "Stairs"));
  await flag(carl, await give(carl, south, "South terrace"));
  await saveList(south, "Closing", ["South till"]);
  api.clock.set("2027-01-07T09:00:00Z");

  const report = await reportOf(nora);
  const stairs = [{ title: "Stairs", count: 1 }];
  expect(report).toMatchObject({ total: { missed: 1 }, mostMissed: stairs, mostFlagged: stairs });
  expect(report.members[2]).toMatchObject({
    displayName: "Carl",
    outsider: true,
    sharesName: false,
    missed: 1,
  });
  for (const file of ["team", "team.csv", "tasks.csv", "log.html"]) {
    const { body } = await ask(nora, file);
    const text = file === "team" ? JSON.stringify(body) : String(body);
    expect(text).toContain("Carl");
    expect(text).not.toMatch(new RegExp(`South|Carl \\(|${south.id}|${carl.email}`));
    expect(outcome(await ask(nora, file, south.id))).toBe("404 not_found");
  }
  expect(await rowsOf(maria, "tasks", north.id)).toMatchObject([{ assignee: carl.email }]);
});

test("a list counts for its group and against nobody, and what it left undone has no name", async () => {
  const { maria, ana, north, saveList, tick } = await createBusySites(api);
  await saveList(north, "Closing", ["Bins", "Till"], { until: "2027-01-06" });
  await tick(ana, "Till");
  api.clock.set("2027-01-07T09:00:00Z");

  for (const groupId of ["", north.id]) {
    const { total, members, mostMissed } = await reportOf(maria, groupId);
    const counts = { completed: 1, missed: 1, open: 0, excused: 0 };
    expect(total).toMatchObject({
      ...counts,
      shared: counts,
      completionRate: 0.5,
      taskPoints: 10,
      bonusPoints: 0,
    });
    expect(members[0]).toMatchObject({ displayName: "Ana", taskPoints: 10 });
    expect(members.filter(({ completionRate }) => completionRate !== null)).toEqual([]);
    expect(mostMissed).toEqual([{ title: "Bins", count: 1 }]);

    const cells = async (what) =>
      (await rowsOf(maria, what, groupId)).map((row) => [
        row.title,
        row.status,
        row.name,
        row.group,
      ]);
    expect(await cells("tasks")).toEqual([
      ["Bins", "missed", undefined, "North"],
      ["Till", "completed", "Ana", "North"],
    ]);
    expect(await cells("log")).toEqual([
      ["Bins", "Missed", undefined, "North"],
      ["Till", "Done", "Ana", "North"],
    ]);
  }
});

test("files name their group, and have a column for it only once the company has had one", async () => {
  const { maria, ana } = await api.team();
  const lastHeading = async (file, groupId?) =>
    String((await ask(maria, file, groupId)).body)
      .split(/\r?\n/)[0]
      .split(",")
      .at(-1);
  expect(await lastHeading("tasks.csv")).toBe("flagged by");

  const name = 'Café "<b>北</b>"';
  const { id } = await api.ok(maria, "POST /groups", { name, memberIds: [ana.userId] });
  await api.complete(ana, await api.assign(maria, ana));
  await api.ok(maria, `DELETE /groups/${id}`);

  expect(await lastHeading("tasks.csv")).toBe("group");
  expect(await lastHeading("team.csv")).toBe("sent back");
  expect(await rowsOf(maria, "tasks")).toMatchObject([{ group: name }]);
  expect(await rowsOf(maria, "team", id)).toMatchObject([{ name: "Ana", group: name }]);
  expect((await reportOf(maria)).groups).toMatchObject([{ name, deleted: true, completed: 1 }]);

  const page = await ask(maria, "log.html", id);
  expect(textOf(String(page.body))).toContain(`Only the work for ${name} is listed.`);
  expect(page.headers.get("content-disposition")).toBe(
    `attachment; filename="log-Caf_-b-_-b-2027-01-04-to-2027-01-10.html"; filename*=UTF-8''log-Caf%C3%A9-b-%E5%8C%97-b-2027-01-04-to-2027-01-10.html`,
  );
});

test("a try that was sent back stays with its group, though the task is then regrouped or deleted", async () => {
  const { maria, ana, carl, north, south, give } = await createBusySites(api);
  const tasks = [];
  for (const title of ["Deleted", "Regrouped"]) {
    const task = await give(ana, north, title, { steps: STEPS, needsCheck: true });
    await api.complete(ana, task, { results: answers(50), note: "Warm" });
    await api.ok(maria, `POST /tasks/${task.id}/check`, { passed: false, note: "Again" });
    tasks.push(task);
  }
  await api.ok(maria, `DELETE /tasks/${tasks[0].id}`);
  await api.ok(maria, `PATCH /tasks/${tasks[1].id}`, {
    assigneeId: carl.userId,
    groupId: south.id,
  });

  const logged = async (groupId) =>
    (await rowsOf(maria, "log", groupId))
      .filter(({ step }) => step !== "Door shut")
      .map(({ title, name, status }) => `${title}, ${name}: ${status}`)
      .sort();
  expect(await logged(north.id)).toEqual([
    "Deleted, Ana: Done, then sent back",
    "Regrouped, Ana: Done, then sent back",
  ]);
  expect(await logged(south.id)).toEqual(["Regrouped, Carl: Not done yet"]);
  expect(await logged("none")).toEqual([]);
  expect((await reportOf(maria)).groups).toMatchObject([
    { sentBack: 2, open: 0 },
    { sentBack: 0, open: 1 },
  ]);
});

test("a past report says that it was changed only if its own tasks were", async () => {
  const { maria, nora, carl, dora, north, south, give, settle } = await createBusySites(api);
  await give(dora, north, "Lobby");
  const [terrace, stairs] = [await give(dora, south, "Terrace"), await give(carl, north, "Stairs")];
  const changes = async () =>
    [
      await reportOf(maria),
      await reportOf(nora),
      await reportOf(maria, south.id),
      await reportOf(maria, "none"),
    ].map(({ changedAt }) => changedAt);

  const [first, second] = ["2027-01-12T09:00:00.000Z", "2027-01-13T09:00:00.000Z"];
  api.clock.set(first);
  await settle("excuse", terrace);
  expect(await changes()).toEqual([first, null, first, null]);
  api.clock.set(second);
  await api.ok(maria, `DELETE /tasks/${stairs.id}`);
  expect(await changes()).toEqual([second, second, first, null]);
});
