import { ROUTES, SERVER_TIME_HEADER } from "@shiftpoints/contract";
import { expect } from "vitest";

import { describeRoute } from "../lib/openApi";

/** The routes as the OpenAPI document has them. */
const routes = Object.keys(ROUTES).map(describeRoute);

/** An answer has a status that its route documents, and exactly the contract's fields. */
export function expectConformance(request: string, { status, headers, body }) {
  expect(headers.get("cache-control")).toBe("no-store");
  expect(headers.get(SERVER_TIME_HEADER)).toMatch(/^\d{4}-.*\.\d{3}Z$/);

  const route = routes.find(({ method, path }) =>
    new RegExp(`^${method} ${path.replace(/{\w+}/g, "[^/?]+")}(\\?|$)`, "i").test(request),
  );
  if (!route) return;

  const documented = route.responses[status];
  expect(documented, `${request} answered ${status}: ${JSON.stringify(body)}`).toBeDefined();
  const schema = documented.content?.["application/json"]?.schema;
  if (schema && !headers.has("content-encoding")) expect(schema.parse(body)).toEqual(body);
  if (status === 400) expect(Object.keys(body.error.fields)).not.toHaveLength(0);
}
