import fc from "fast-check";
import { expect, test } from "vitest";

import { createWorld, ROUTE_TABLE } from "./routeTable";
import { suiteBackend } from "./suiteBackend";

const api = await suiteBackend();

const AWKWARD_TEXT = [
  "",
  "  ",
  "a\0b",
  "\ud800",
  "x".repeat(5000),
  "'; drop table tasks; --",
  "%",
  "__proto__",
  "2027-02-30",
  "0000-01-01",
  "9999-12-31",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
  "24:00",
  "9".repeat(20),
  "00000000-0000-0000-0000-000000000000",
];
const AWKWARD_VALUES = [...AWKWARD_TEXT, null, true, -1, 1.5, 2 ** 31, 1e308, [], [null], {}];
const BROKEN_BODIES = ["{", "[]", "null", '"text"', "1", Buffer.from([0xff, 0xfe, 0x7b])];

const generated = (arbitrary) => fc.sample(arbitrary, { seed: 7, numRuns: 6 });
const texts = [...AWKWARD_TEXT, ...generated(fc.string({ unit: "binary" }))];
const values = [...AWKWARD_VALUES, ...generated(fc.jsonValue())];
const escaped = (text: string) => encodeURIComponent(text.toWellFormed());

/** A valid request with one thing spoiled: the body, a field, a query value or a path part. */
function* spoiled(template: string, path: string, body) {
  const [pathname, search] = path.split("?");
  const parts = pathname.split("/");
  const at = template.split("/").findIndex((part) => part.startsWith("{"));
  if (at > 0) {
    for (const part of [...texts.map(escaped), "%E0%A4%A"])
      yield [parts.with(at, part).join("/"), body];
  }
  for (const name of new URLSearchParams(search).keys()) {
    for (const text of texts)
      yield [path.replace(new RegExp(`${name}=[^&]*`), () => `${name}=${escaped(text)}`), body];
  }
  if (!body) return;
  for (const broken of BROKEN_BODIES) yield [path, broken];
  if (Buffer.isBuffer(body)) {
    for (const length of [0, 1, 20, body.length / 2]) yield [path, body.subarray(0, length)];
    return;
  }
  for (const field of Object.keys(body)) {
    for (const value of [...values, undefined]) yield [path, { ...body, [field]: value }];
  }
}

const takesInput = ([route, [, request]], world) =>
  route.includes("{") || request(world)[1] || request(world)[0].includes("?");

test("bad input is never a 500, and a refused request stores nothing", async () => {
  const world = await createWorld(api);
  const restore = await api.snapshot();
  // Wrong passwords and codes are counted; that is the one thing that a refusal stores.
  const before = await api.dump("attempts");

  for (const entry of Object.entries(ROUTE_TABLE).filter((row) => takesInput(row, world))) {
    const [route, [statuses, request]] = entry;
    const [method, template] = route.split(" ");
    const caller = Object.values(world.callers)[statuses.findIndex((status) => status < 300)];
    let refusals = 0;

    for (const [path, body] of spoiled(template, ...request(world))) {
      const { status } = await api.call(caller, `${method} ${path}`, body);
      const sent = `${method} ${path.slice(0, 99)} ${JSON.stringify(body)?.slice(0, 400)}`;
      expect(status, sent).toBeLessThan(500);
      if (status >= 400) refusals += 1;
      if (method === "GET") continue;
      if (status >= 400) expect(await api.dump("attempts"), sent).toEqual(before);
      else await restore();
    }
    expect(refusals, route).toBeGreaterThan(0);
    await restore();
  }
  expect(api.logs.filter((line) => !line.includes("The app crashed"))).toEqual([]);
});
