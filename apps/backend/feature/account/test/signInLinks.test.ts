import { DAY_MS } from "@shiftpoints/rules";
import { beforeEach, describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createTestBackend, type Manager, PASSWORD, START } from "../../../test/testBackend";

const api = await suiteBackend();
const CREDENTIALS = { email: "rosa@example.com", password: PASSWORD };
const ENDED = "400 invalid_request";
let maria: Manager;
let userId: string;

beforeEach(async () => {
  maria = await api.createCompany();
  ({ userId } = await api.ok(maria, "POST /team", { displayName: "Rosa", language: "es" }));
});

const tried = async (...request) => outcome(await api.call(...request));
const makeLink = () => api.ok(maria, `POST /team/${userId}/sign-in-link`);
const tryMakingLink = (id = userId) => tried(maria, `POST /team/${id}/sign-in-link`);
const tryLink = ({ token }) => tried(null, "POST /auth/link", { token });
const signIn = async () => api.ok(null, "POST /auth/link", await makeLink());
const change = (body) => tried(maria, `PATCH /team/${userId}`, body);
const onTeam = async () =>
  (await api.ok(maria, "GET /team")).members.find((member) => member.userId === userId);

/** A backend on which something else happens after a request's first checks, and before its save. */
function overtakenBy(happen) {
  const transaction = (work) => happen().then(() => api.database.transaction(work));
  return createTestBackend({ database: { ...api.database, transaction } });
}

describe("a sign-in link", () => {
  test("can be looked at freely, and signs her in once", async () => {
    const link = await makeLink();
    expect(link).toMatchObject({
      url: `https://shiftpoints.example.com/app/link?token=${link.token}`,
      expiresAt: "2027-01-13T09:00:00.000Z",
      language: "es",
    });
    expect(await api.ok(null, "POST /auth/link/check", link)).toEqual({
      userId,
      displayName: "Rosa",
      companyName: "Hotel Demo",
      language: "es",
      clearsCredentials: false,
    });
    expect(await onTeam()).toMatchObject({ awaitsSignIn: true });

    const rosa = await api.ok(null, "POST /auth/link", link);

    expect(rosa).toMatchObject({ user: { id: userId, email: null }, company: maria.company });
    await api.complete(rosa, await api.assign(maria, { userId }));
    expect(await onTeam()).toMatchObject({ awaitsSignIn: false, completed: 1 });
    expect(await tryLink(link)).toBe(ENDED);
    expect(await tried(null, "POST /auth/link/check", link)).toBe(ENDED);
  });

  test("ends when it is replaced, and after 7 days", async () => {
    const [replaced, link] = [await makeLink(), await makeLink()];
    expect(await tryLink(replaced)).toBe(ENDED);

    api.clock.advance(7 * DAY_MS - 1);
    expect(await tried(null, "POST /auth/link/check", link)).toBe("200");
    api.clock.advance(1);
    expect(await tryLink(link)).toBe(ENDED);
  });

  test("is neither stored nor logged, and passes for no other kind of token", async () => {
    const rosa = await signIn();
    await api.ok(rosa, "PATCH /me", CREDENTIALS);
    const link = await makeLink();
    const stored = await api.dump();

    expect(await tried(link, "GET /me")).toBe("401 unauthorized");
    expect(await tried(null, "POST /auth/reset/check", link)).toBe(ENDED);
    expect(await tryLink(await api.ok(maria, `POST /team/${userId}/reset-link`))).toBe(ENDED);
    expect(await tryLink(rosa)).toBe(ENDED);
    await api.call(null, `GET /app/link?token=${link.token}`);
    expect(await tryLink(link)).toBe("200");
    expect(JSON.stringify([stored, api.logs, api.requestLog, api.mail])).not.toContain(link.token);
  });

  test("is recorded, and she is told who made it, by one mail an hour at most", async () => {
    await api.ok(await signIn(), "PATCH /me", CREDENTIALS);
    expect(api.mail).toEqual([]);

    await makeLink();
    await makeLink();

    expect((await onTeam()).lastSignInLink).toEqual({ madeBy: "Maria", at: START });
    expect(api.mail).toMatchObject([
      { to: CREDENTIALS.email, text: expect.stringContaining("Maria") },
    ]);
    const { signInLinksMade, resetLinksMade } = await api.ok(
      null,
      "POST /auth/sign-in",
      CREDENTIALS,
    );
    expect(signInLinksMade).toEqual([{ madeBy: "Maria", date: "2027-01-06" }]);
    expect(resetLinksMade).toBeUndefined();
  });

  test("shuts out a stranger who scanned her slip, whatever he set up", async () => {
    const stranger = await signIn();
    await api.ok(stranger, "PATCH /me", CREDENTIALS);
    await api.ok(stranger, "PUT /devices", {
      installationId: "his",
      platform: "web",
      pushHandle: "h",
    });
    const link = await makeLink();
    const newPassword = "three other words";
    await api.ok(stranger, "POST /me/password", { password: PASSWORD, newPassword });
    await api.ok(null, "POST /auth/reset", CREDENTIALS);
    const [, token] = api.mail.at(-1).text.match(/token=(\S+)/);
    expect((await api.ok(null, "POST /auth/link/check", link)).clearsCredentials).toBe(true);

    expect((await api.ok(null, "POST /auth/link", link)).user.email).toBeNull();

    expect(await tried(stranger, "GET /me")).toBe("401 unauthorized");
    expect(await tried(null, "POST /auth/sign-in", { ...CREDENTIALS, password: newPassword })).toBe(
      "401 wrong_credentials",
    );
    expect(await tried(null, "POST /auth/reset/check", { token })).toBe(ENDED);
    expect(await api.rows("select from devices")).toEqual([]);
  });

  test("is refused while she is removed", async () => {
    const link = await makeLink();
    await change({ active: false });
    expect(await tryLink(link)).toBe(ENDED);
    expect(await tryMakingLink()).toBe("403 link_not_allowed");

    await change({ active: true });
    expect(await tryLink(link)).toBe("200");
  });

  describe.each([
    ["is removed", (ben) => api.ok(maria, `PATCH /team/${ben.userId}`, { active: false })],
    ["is demoted", (ben) => api.ok(maria, `PATCH /team/${ben.userId}`, { role: "employee" })],
    ["leaves", (ben) => api.ok(ben, "POST /me/leave")],
  ])("whose maker %s", (_, stopManaging) => {
    async function secondManager() {
      const ben = await api.hire(maria);
      await api.ok(maria, `PATCH /team/${ben.userId}`, { role: "manager" });
      return ben;
    }

    test("ends, as his reset links do, and other managers' links stay", async () => {
      const ben = await secondManager();
      const [ana, cleo] = [await api.hire(maria), await api.hire(maria)];
      const luz = await api.ok(maria, "POST /team", { displayName: "Luz" });
      const his = await api.ok(ben, `POST /team/${userId}/sign-in-link`);
      const hisReset = await api.ok(ben, `POST /team/${ana.userId}/reset-link`);
      const hers = await api.ok(maria, `POST /team/${luz.userId}/sign-in-link`);
      const herReset = await api.ok(maria, `POST /team/${cleo.userId}/reset-link`);

      await stopManaging(ben);

      expect(await tryLink(his)).toBe(ENDED);
      expect(await tried(null, "POST /auth/reset/check", hisReset)).toBe(ENDED);
      expect((await onTeam()).lastSignInLink).toBeUndefined();
      expect(await tryLink(hers)).toBe("200");
      await api.ok(null, "POST /auth/reset/check", herReset);
    });

    test("is not made if that comes first, and neither is a reset link or an invite", async () => {
      const ana = await api.hire(maria);
      const paths = [`/team/${userId}/sign-in-link`, `/team/${ana.userId}/reset-link`, "/invites"];
      for (const path of paths) {
        const ben = await secondManager();
        const slow = await overtakenBy(() => stopManaging(ben));

        expect(outcome(await slow.call(ben, `POST ${path}`)), path).toBe("403 manager_only");
      }
    });
  });

  test("brings her back to her tasks after she left", async () => {
    const task = await api.assign(maria, { userId });
    await api.ok(await signIn(), "POST /me/leave");

    expect(await change({ active: true })).toBe("200");

    expect(await onTeam()).toMatchObject({ active: true, hasLeft: false });
    expect((await api.complete(await signIn(), task)).task.status).toBe("completed");
  });

  test("is not for someone who signed up herself, or who has been a manager", async () => {
    expect(await tryMakingLink((await api.hire(maria)).userId)).toBe("403 link_not_allowed");
    await api.ok(await signIn(), "PATCH /me", CREDENTIALS);
    const link = await makeLink();

    for (const role of ["manager", "employee"]) {
      expect(await change({ role })).toBe("200");
      expect(await tryLink(link)).toBe(ENDED);
      expect(await tryMakingLink()).toBe("403 link_not_allowed");
    }
  });

  test("leaves no way in by a reset link of the address that it cleared", async () => {
    const stranger = await signIn();
    const password = "a long password";
    expect(await tried(stranger, "PATCH /me", { password })).toBe("400 invalid_request");
    await api.ok(stranger, "PATCH /me", { email: "racing.stranger@example.com", password });
    const { url } = await api.ok(maria, `POST /team/${userId}/reset-link`);

    // As if the reset link had been stored a moment after her sign-in deleted the others.
    await api.rows(`update users set email = null, password_hash = null where id = '${userId}'`);

    const reset = { token: new URL(url).searchParams.get("token"), password };
    expect(reset.token).toBeTruthy();
    expect(await tried(null, "POST /auth/reset/confirm", reset)).toBe("400 invalid_request");
  });

  test("opens nothing once she has been in another company", async () => {
    const other = await api.createCompany();
    const rosa = await signIn();
    const link = await makeLink();
    await api.ok(rosa, "POST /me/leave");
    const invite = await api.ok(other, "POST /invites");
    expect(await tried(rosa, "POST /join", invite)).toBe("409 credentials_needed");
    await api.ok(rosa, "PATCH /me", {
      email: "rosa.moves@example.com",
      password: "a long password",
    });
    await api.ok(rosa, "POST /join", invite);

    expect(await tryLink(link)).toBe(ENDED);
    expect(await tried(other, `POST /team/${userId}/sign-in-link`)).toBe("403 link_not_allowed");
    await api.ok(rosa, "POST /me/leave");
    expect(await change({ active: true })).toBe("409 has_left");
    await api.ok(rosa, "POST /join", await api.ok(maria, "POST /invites"));
    expect(await tryLink(link)).toBe(ENDED);
    expect(await tryMakingLink()).toBe("403 link_not_allowed");
  });

  test("works once when it is sent many times at once, and one of many made at once works", async () => {
    const links = await Promise.all([1, 2, 3].map(makeLink));

    const outcomes = await Promise.all([...links, ...links, ...links].map(tryLink));

    expect(outcomes.sort()).toEqual(["200", ...Array(8).fill(ENDED)]);
  });

  test.each([
    ["removal", { active: false }],
    ["promotion", { role: "manager" }],
  ])("loses a race with her %s", async (_, body) => {
    await api.ok(await signIn(), "PATCH /me", CREDENTIALS);
    const slow = await overtakenBy(() => change(body));

    expect(outcome(await slow.call(null, "POST /auth/link", await makeLink()))).toBe(ENDED);
    expect(await tried(null, "POST /auth/sign-in", CREDENTIALS)).toBe("200");
  });

  test.each([
    ["PATCH /me", CREDENTIALS],
    ["POST /me/password", { newPassword: PASSWORD }],
    ["DELETE /me", {}],
  ])("ends a stranger's %s that is under way", async (route, body) => {
    const slow = await overtakenBy(signIn);

    expect(outcome(await slow.call(await signIn(), route, body))).toBe("401 unauthorized");
    expect(await onTeam()).toMatchObject({ active: true, email: null });
  });
});

describe("someone without a password", () => {
  test("chooses one with her address, which is safe to repeat, and needs it from then on", async () => {
    const rosa = await signIn();
    for (const password of ["x7#q", "password"]) {
      const { body } = await api.call(rosa, "PATCH /me", { ...CREDENTIALS, password });
      expect(body.error.fields).toHaveProperty("password");
    }
    expect(
      await tried(rosa, "PATCH /me", { email: maria.email, password: "three other words" }),
    ).toBe("409 email_taken");

    await api.ok(rosa, "PATCH /me", CREDENTIALS);
    await api.ok(rosa, "PATCH /me", CREDENTIALS);

    expect(await tried(null, "POST /auth/sign-in", CREDENTIALS)).toBe("200");
    expect(await tried(rosa, "PATCH /me", { ...CREDENTIALS, password: "three other words" })).toBe(
      "400 wrong_password",
    );
    for (const route of ["PATCH /me", "POST /me/password", "DELETE /me"]) {
      const { body } = await api.call(rosa, route, {
        email: "new@example.com",
        newPassword: PASSWORD,
      });
      expect(body.error.fields, route).toHaveProperty("password");
    }
  });

  test("becomes a manager only with both an address and a password", async () => {
    const rosa = await signIn();
    expect(await tried(maria, `POST /team/${userId}/reset-link`)).toBe("403 reset_not_allowed");
    await api.ok(rosa, "POST /me/leave");
    expect(await tried(rosa, "POST /companies", { name: "Inn", timeZone: "UTC" })).toBe(
      "409 credentials_needed",
    );
    await change({ active: true });
    expect(await change({ role: "manager" })).toBe("409 credentials_needed");

    await api.ok(rosa, "PATCH /me", { email: CREDENTIALS.email });
    expect(await tried(null, "POST /auth/sign-in", CREDENTIALS)).toBe("401 wrong_credentials");
    expect(await change({ role: "manager" })).toBe("409 credentials_needed");

    await api.ok(rosa, "POST /me/password", { newPassword: PASSWORD });
    expect(await change({ role: "manager" })).toBe("200");
  });

  test("keeps from the company an address that she adds after she went", async () => {
    const rosa = await signIn();
    await change({ active: false });
    const asSheWent = await onTeam();
    await api.ok(rosa, "PATCH /me", CREDENTIALS);

    expect((await onTeam()).email).toBeNull();
    expect(await onTeam()).toEqual(asSheWent);
  });

  test("deletes her account by her sign-in alone, and nobody brings it back", async () => {
    const rosa = await signIn();
    await makeLink();

    expect(await tried(rosa, "DELETE /me")).toBe("204");

    expect((await api.dump()).join()).not.toMatch(/Rosa|sign_in_links/);
    expect(await change({ active: true })).toBe("409 has_left");
    expect(await tryMakingLink()).toBe("403 link_not_allowed");
  });
});
