import { errorSchema, ROUTES, SERVER_TIME_HEADER, splitRouteName } from "@shiftpoints/contract";
import { expect } from "vitest";

import { fixedPathsFirst } from "../lib/api";
import { openApiDocument } from "../lib/openApi";

const patternOf = (name) => new RegExp(`^${name.replace(/{\w+}/g, "[^/?]+")}(\\?|$)`, "i");

const routes = Object.keys(ROUTES)
  .toSorted(fixedPathsFirst)
  .map((name) => ({ ...ROUTES[name], ...splitRouteName(name), pattern: patternOf(name) }));
const { paths } = openApiDocument({ title: "Shiftpoints", version: "test" });

/** An answer has a status that its route documents, and exactly the contract's fields. */
export function expectConformance(request: string, { status, headers, body }) {
  const mayBeKept = status === 200 && request.startsWith("GET /task-photos/");
  expect(headers.get("cache-control")).toMatch(mayBeKept ? /^private, / : /^no-store$/);
  expect(headers.get(SERVER_TIME_HEADER)).toMatch(/^\d{4}-.*\.\d{3}Z$/);

  const route = routes.find(({ pattern }) => pattern.test(request));
  if (!route) return;

  const documented = paths[route.path][route.method.toLowerCase()].responses[status];
  expect(documented, `${request} answered ${status}: ${JSON.stringify(body)}`).toBeDefined();
  const schema =
    documented.content?.["application/json"] && (status < 300 ? route.answer : errorSchema);
  if (schema && !headers.has("content-encoding")) {
    expect(schema.parse(body)).toEqual(body);
  }
  if (status === 400) expect(Object.keys(body.error.fields)).not.toHaveLength(0);
}
