import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";

const api = await suiteBackend();

const check = (code) => api.call(null, "POST /join/check", { code });

test.each([
  "https://shifts.example.com/app/join/CODE",
  " shiftpoints://join/CODE/?from=chat ",
  "Join Hotel Demo on Shiftpoints at https://shifts.example.com/app/join/CODE or with the code.",
])("“%s” joins as its code does", async (pasted) => {
  const { code } = await api.ok(await api.createCompany(), "POST /invites");
  const body = { code: pasted.replace("CODE", code) };
  expect((await api.ok(await api.signUp(), "POST /join", body)).company.name).toBe("Hotel Demo");
});

test("a check names a valid code's company, uses nothing up, and tells nothing of other codes", async () => {
  const maria = await api.createCompany();
  const [good, revoked] = [
    await api.ok(maria, "POST /invites"),
    await api.ok(maria, "POST /invites"),
  ];
  await api.ok(maria, `DELETE /invites/${revoked.code}`);

  expect((await check(good.code)).body).toEqual({ companyName: "Hotel Demo" });
  expect((await api.ok(maria, "GET /invites")).invites).toEqual([good]);
  expect(outcome(await check(revoked.code))).toBe("404 code_not_valid");
  api.clock.advance(8 * DAY_MS);
  expect(outcome(await check(good.code))).toBe("404 code_not_valid");
});

test("checks stop after 100 wrong codes, and joining goes on", async () => {
  const { code } = await api.ok(await api.createCompany(), "POST /invites");
  for (let tries = 0; tries < 100; tries++) await check("AAAAAAAA");

  expect((await check(code)).status).toBe(429);
  expect((await api.call(await api.signUp(), "POST /join", { code })).status).toBe(201);
});
