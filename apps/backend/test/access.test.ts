import { expect, test } from "vitest";

import { createWorld, ROUTE_TABLE } from "./routeTable";
import { suiteBackend } from "./suiteBackend";

const api = await suiteBackend();
const world = await createWorld(api);
const builtAt = api.clock.now();
const restore = await api.snapshot();

test("the table, the OpenAPI document and the app have the same routes", async () => {
  const { paths } = await api.ok(null, "GET /openapi.json");
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const served = api.app.routes
    .filter(({ method }) => method !== "OPTIONS")
    .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, "{$1}")}`);

  expect(documented.sort()).toEqual(Object.keys(ROUTE_TABLE).sort());
  expect(served.sort()).toEqual(documented);
});

const SIGN_INS = ["POST /auth/sign-in", "POST /auth/link"];
const REASONS = { noCompany: "no_membership", removed: "membership_inactive" };

test.each(Object.entries(ROUTE_TABLE))(
  "%s, by every caller",
  async (route, [statuses, request]) => {
    await restore();
    api.clock.set(builtAt);
    const [path, body] = request(world);
    const before = await api.dump();
    const answered = {};

    for (const [kind, caller] of Object.entries(world.callers)) {
      const answer = await api.call(caller, `${route.split(" ")[0]} ${path}`, body);
      answered[kind] = answer.status;

      if (answer.status === 403)
        expect(answer.body.error.code).toBe(REASONS[kind] ?? "manager_only");
      if (answer.status >= 400) {
        expect(await api.dump("attempts")).toEqual(before.filter((row) => !/^attempts/.test(row)));
      } else if (kind === "otherManager" && !SIGN_INS.includes(route)) {
        expect(JSON.stringify(answer.body)).not.toContain(world.manager.company.id);
        expect(JSON.stringify(answer.body)).not.toContain(world.employee.userId);
      }
      if (answer.status < 400 && !route.startsWith("GET")) await restore();
    }

    const kinds = Object.keys(world.callers);
    expect(answered).toEqual(Object.fromEntries(kinds.map((kind, at) => [kind, statuses[at]])));
  },
);
