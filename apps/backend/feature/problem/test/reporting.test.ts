import { randomUUID } from "node:crypto";

import { LIMITS } from "@shiftpoints/contract";
import { DAY_MS, MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { describe, expect, test } from "vitest";

import { beginWait, tagOf } from "../../../test/beginWait";
import { picture } from "../../../test/routeTable";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { PASSWORD, START } from "../../../test/testBackend";
import { createProblemUsecase } from "../problemUsecase";
import { crewOf } from "./crew";

const api = await suiteBackend();
const crew = crewOf(api);
const { report, problems, onBoard, close, remove, pushes, tapNow } = crew;

const send = (fields, person = crew.ana) =>
  api.call(person, "POST /problems", { text: "The sink leaks", ...fields });
const deleteAccount = (person) => api.ok(person, "DELETE /me", { password: PASSWORD });

describe("reporting", () => {
  test("a few words reach the board and every other manager, each in her language", async () => {
    const { maria, luis, ana, ben } = crew;
    await api.ok(luis, "PATCH /me", { language: "es" });
    const task = await api.assign(maria, ana);

    const { status, body } = await send({ taskId: task.id });

    expect(status).toBe(201);
    expect(body).toMatchObject({
      text: "The sink leaks",
      reporterId: ana.userId,
      taskId: task.id,
      taskTitle: "Clean room 101",
      closedAt: null,
    });
    expect([await onBoard(), await problems(ana), await problems(ben)]).toEqual([
      [body],
      [body],
      [],
    ]);
    const words = { body: "Clean room 101 · “The sink leaks”", problemIds: [body.id] };
    expect(await pushes(maria)).toMatchObject([{ title: "Ana reported a problem", ...words }]);
    expect(await pushes(luis)).toMatchObject([{ title: "Ana reportó un problema", ...words }]);
    expect([await pushes(ana), await pushes(ben)]).toEqual([[], []]);
  });

  test("a manager is not told of her own, of a closed one, or once she is no manager", async () => {
    const { maria, luis } = crew;
    await close(await report());
    const own = await report({}, maria);
    expect(await pushes(maria)).toEqual([]);
    expect(await pushes(luis)).toMatchObject([{ problemIds: [own.id] }]);

    await api.ok(maria, `PATCH /team/${luis.userId}`, { role: "employee" });
    expect([await pushes(luis), await problems(luis)]).toEqual([[], []]);
  });

  test("sent many times, at once and after its closing, it is stored and told once", async () => {
    const id = randomUUID();
    const answers = await Promise.all([1, 2, 3, 4].map(() => send({ id })));
    expect(answers.map(outcome)).toEqual(["201", "201", "201", "201"]);
    await close({ id });

    expect(await report({ id })).toMatchObject({ id, closedAt: START });
    expect(await problems()).toHaveLength(1);
    expect(await api.rows("select from pushes where kind = 'problem'")).toHaveLength(2);
  });

  test("an id that is somebody else's, or a task's, is refused", async () => {
    const { id } = await report();
    const task = await api.assign(crew.maria, crew.ben);
    const answers = [
      await send({ id }, crew.ben),
      await send({ id }, await api.createCompany()),
      await send({ id: task.id }),
    ];
    expect(answers.map(outcome)).toEqual(Array(3).fill("409 id_taken"));
  });

  test.each([
    ["2027-01-06T09:20:00.000Z", "2027-01-06T09:20:00.000Z"],
    ["2027-01-06T10:00:00.001Z", "2027-01-06T10:00:00.000Z"],
    ["1970-01-01T00:00:00.000Z", "2027-01-06T10:00:00.000Z"],
  ])("at 10:00, one made at %s counts from %s", async (reportedAt, stored) => {
    api.clock.advance(60 * MINUTE_MS);
    expect(await report({ reportedAt })).toMatchObject({ reportedAt: stored });
  });

  test("a task that left her or was deleted is named as she last had it", async () => {
    const { maria, ana, ben } = crew;
    const [passed, deleted] = [await api.assign(maria, ana), await api.assign(maria, ana)];
    await api.ok(maria, `PATCH /tasks/${passed.id}`, { assigneeId: ben.userId, title: "Secret" });
    await api.ok(maria, `PATCH /tasks/${passed.id}`, { title: "More secret" });
    await api.ok(maria, `DELETE /tasks/${deleted.id}`);

    for (const { id: taskId } of [passed, deleted]) {
      expect(await report({ taskId })).toMatchObject({ taskId, taskTitle: "Clean room 101" });
    }
  });

  test("a renaming that her phone has not heard of does not move the leak", async () => {
    const { id: taskId, title: taskTitle } = await api.assign(crew.maria, crew.ana);
    await api.ok(crew.maria, `PATCH /tasks/${taskId}`, { title: "Clean room 202" });
    expect(await report({ taskId, taskTitle })).toMatchObject({ taskId, taskTitle });
  });

  test("a task that was never hers looks like none, and her words are kept", async () => {
    const stranger = await api.createCompany();
    const others = [await api.assign(crew.maria, crew.ben), await api.assign(stranger, stranger)];
    for (const taskId of [...others.map(({ id }) => id), randomUUID()]) {
      const kept = { text: "The sink leaks", taskId: null, taskTitle: null };
      expect(await report({ taskId })).toMatchObject(kept);
    }
    const taskId = others[0].id;
    expect(await report({ taskId }, crew.maria)).toMatchObject({ taskId });
    expect(outcome(await send({ companyId: stranger.company.id }))).toBe("404 not_found");
    expect(await problems(stranger)).toEqual([]);
  });

  test("a photo is enough, may follow later, and must be her own", async () => {
    const { maria, ana, ben } = crew;
    const photoIds = [randomUUID()];
    expect(outcome(await send({ text: " " }))).toBe("400 invalid_request");
    expect(await report({ text: null, photoIds })).toMatchObject({ text: "", photoIds });
    expect(await pushes(maria)).toMatchObject([{ body: "1 photo" }]);
    expect(outcome(await send({ photoIds }, ben))).toBe("422 proof_missing");

    await api.ok(ana, `PUT /task-photos/${photoIds[0]}`, await picture().jpeg().toBuffer());
    const read = async (person) =>
      (await api.call(person, `GET /task-photos/${photoIds[0]}`)).status;
    expect([await read(maria), await read(ben)]).toEqual([200, 404]);
    expect(await problems()).toHaveLength(1);
  });

  test("past the hour's limit she is told to wait, but a repeat is still answered", async () => {
    const task = await api.assign(crew.maria, crew.ana);
    const { id } = await report();
    await api.rows(
      `update attempts set times = array_fill(times[1], array[${LIMITS.problemsPerHour}])`,
    );

    const flag = await api.call(crew.ana, `POST /tasks/${task.id}/flag`, { reason: "broken" });
    const answers = [await send({}), flag, await send({ id }), await send({}, crew.ben)];
    expect(answers.map(({ status }) => status)).toEqual([429, 429, 201, 201]);
    api.clock.advance(60 * MINUTE_MS);
    expect(outcome(await send({}))).toBe("201");
  });
});

describe("someone who has gone", () => {
  test("is refused, but what she reported before reaches the managers once", async () => {
    const made = { id: randomUUID(), reportedAt: tapNow() };
    await remove(crew.ana);
    await api.ok(crew.ana, "PATCH /me", { displayName: "Somebody new" });

    for (const answer of [await send(made), await send(made)]) {
      expect(answer.body.error).toMatchObject({ code: "membership_inactive", problemId: made.id });
    }
    expect(await onBoard()).toMatchObject([{ ...made, reporterName: "Ana" }]);
    expect(await pushes(crew.maria)).toMatchObject([{ title: "Ana reported a problem" }]);
  });

  test("cannot report afterwards, nor for ever under an old time", async () => {
    const before = tapNow();
    await remove(crew.ana);
    const answers = [await send({}), await send({ reportedAt: tapNow() })];
    api.clock.advance(14 * DAY_MS);
    answers.push(await send({ reportedAt: before }));

    expect(answers.map(outcome)).toEqual(Array(3).fill("403 membership_inactive"));
    expect(answers.flatMap(({ body }) => body.error.problemId ?? [])).toEqual([]);
    expect(await problems()).toEqual([]);
  });

  test("nor without end", async () => {
    const reportedAt = tapNow();
    await remove(crew.ana);
    for (let sent = 0; sent <= LIMITS.problemsAfterGoing; sent++) await send({ reportedAt });
    expect(await problems()).toHaveLength(LIMITS.problemsAfterGoing);
  });

  test("and joined another company does not tell it of the first one's leak", async () => {
    const made = { id: randomUUID(), reportedAt: tapNow() };
    await remove(crew.ana);
    const next = await api.createCompany();
    await api.ok(crew.ana, "POST /join", await api.ok(next, "POST /invites"));

    const { body } = await send({ ...made, companyId: crew.maria.company.id });

    expect(body.error).toMatchObject({ code: "member_removed", problemId: made.id });
    expect(await onBoard()).toMatchObject([made]);
    expect([await problems(next), await problems(crew.ana)]).toEqual([[], []]);
  });
});

describe("closing", () => {
  test("takes it off the board and tells the reporter once, without saying that it was fixed", async () => {
    const problem = await report();
    const note = { note: "It was only a spill" };
    expect(outcome(await close(problem, note))).toBe("204");
    api.clock.advance(MINUTE_MS);
    expect([await close(problem, note), await close(problem)].map(outcome)).toEqual(["204", "204"]);

    expect(await onBoard()).toEqual([]);
    expect(await problems(crew.ana)).toMatchObject([
      { closedAt: START, closedByName: "Maria", closingNote: note.note, wasRepaired: false },
    ]);
    expect(await pushes(crew.ana)).toMatchObject([
      {
        title: "A problem that you reported was closed",
        body: "“The sink leaks” · Closed with the note: “It was only a spill”",
        problemIds: [problem.id],
      },
    ]);
    expect(await api.rows("select from pushes where kind = 'problemClosed'")).toHaveLength(1);
  });

  test("of two managers at once, the one whose note is not kept is told so", async () => {
    const problem = await report();
    const managers = [crew.maria, crew.luis];
    const answers = await Promise.all(
      managers.map((manager) => close(problem, { note: manager.displayName }, manager)),
    );

    expect(answers.map(outcome).sort()).toEqual(["204", "409 problem_closed"]);
    const { displayName } = managers[answers.findIndex(({ status }) => status === 204)];
    expect(await problems()).toMatchObject([
      { closedByName: displayName, closingNote: displayName },
    ]);
  });
});

describe("reading", () => {
  test("pages reach every problem, the open ones first, also while some are closed", async () => {
    const { id } = await report();
    await api.rows(`
      insert into problems (id, company_id, reporter_id, kind, text, photo_ids, readings, reported_at, updated_at, closed_at)
      select gen_random_uuid(), company_id, reporter_id, kind, text, photo_ids, readings,
        reported_at - (n / 7 + 1) * interval '1 minute', updated_at, case when n % 2 = 0 then updated_at end
      from problems, generate_series(1, 500) n`);

    const board = await api.ok(crew.maria, "GET /board");
    expect([board.problems.length, board.problems[0].id, board.openProblems]).toEqual([
      200,
      id,
      251,
    ]);

    const pages = [await api.ok(crew.maria, "GET /problems")];
    await close(pages[0].problems.at(-1));
    while (pages.at(-1).next) {
      pages.push(await api.ok(crew.maria, `GET /problems?after=${pages.at(-1).next}`));
    }
    const all = pages.flatMap((page) => page.problems);
    expect(pages.map((page) => page.problems.length)).toEqual([200, 200, 102]);
    expect(new Set(all.map((problem) => problem.id)).size).toBe(501);
    expect(all.findIndex(({ closedAt }) => closedAt)).toBe(251);
  });

  test("a waiting board hears of a new problem and of a closed one, and of nothing else", async () => {
    const opening = await beginWait(api, crew.maria, "GET /board");
    const problem = await report();
    expect((await opening.answer()).body.problems).toEqual([problem]);

    const tag = await tagOf(api, crew.maria, "GET /board");
    await report({}, await api.createCompany());
    expect((await api.call(crew.maria, "GET /board", undefined, tag)).status).toBe(304);

    const closing = await beginWait(api, crew.maria, "GET /board");
    await close(problem, {}, crew.luis);
    expect((await closing.answer()).body.problems).toEqual([]);
  });
});

describe("deleting an account", () => {
  const words = "A private remark";
  const rowsWithWords = async () => (await api.dump()).filter((row) => row.includes(words));

  test("takes her words and her closing notes, and leaves her leak open", async () => {
    const { maria, luis, ana, ben } = crew;
    await api.ok(maria, "PATCH /me", { language: "es" });
    const task = await api.assign(maria, ana);
    await report({ text: words, taskId: task.id });
    await close(await report({ text: "Ben's words" }, ben), { note: words }, luis);

    await deleteAccount(ana);
    await deleteAccount(luis);

    expect(await rowsWithWords()).toEqual([]);
    expect(await problems()).toMatchObject([
      { text: "", taskTitle: task.title, reporterName: "Former member", closedAt: null },
      { text: "Ben's words", closedByName: "Former member", closingNote: null },
    ]);
    expect(await pushes(maria)).toMatchObject([{ title: "Exintegrante reportó un problema" }]);
  });

  test("refuses a report and a closing that were let in just before it", async () => {
    const { maria, luis } = crew;
    const problem = await report();
    const reportedAt = tapNow();
    const scope = {
      userId: luis.userId,
      companyId: maria.company.id,
      role: "manager",
      leadGroupIds: [],
    };
    const caller = { ...scope, scope, zone: "UTC" };
    const usecase = createProblemUsecase({ database: api.database, clock: api.clock.now });
    await deleteAccount(luis);

    const refused = { status: 401 };
    await expect(usecase.report(caller, { text: words, reportedAt })).rejects.toMatchObject(
      refused,
    );
    await expect(usecase.close(caller, problem.id, words)).rejects.toMatchObject(refused);
    expect(await rowsWithWords()).toEqual([]);
  });

  test("leaves no words of reports and flags that are sent all through it", async () => {
    const { maria, ana } = crew;
    const task = await api.assign(maria, ana);
    const at = toInstant(api.clock.now());
    const flag = { reason: "broken", flaggedAt: at };
    async function keepSending(request) {
      for (let sent = 0; sent < 15; sent++) {
        expect((await request(`${words} ${sent}`)).status).toBeLessThan(500);
      }
    }

    await Promise.all([
      deleteAccount(ana),
      keepSending((text) => send({ text, reportedAt: at, photoIds: [randomUUID()] })),
      keepSending((note) => api.call(ana, `POST /tasks/${task.id}/flag`, { ...flag, note })),
    ]);

    expect(await rowsWithWords()).toEqual([]);
  });
});
