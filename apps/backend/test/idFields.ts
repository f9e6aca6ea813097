import { splitRouteName } from "@shiftpoints/contract";

import { openApiDocument } from "../lib/openApi";

const { paths, components } = openApiDocument({ title: "Shiftpoints", version: "test" });

/** Where a request can hold an id. In a list, it is the first item's. */
type IdField = { part: "path" | "query" | "body"; keys: (string | number)[] };

const NAMED_AS_ID = /(^id|Id)s?$/;

const isFreeText = (schema) =>
  schema.type === "string" && !(schema.format || schema.pattern || schema.enum);

function idKeysIn(schema, keys = []) {
  if (schema.$ref) return idKeysIn(components.schemas[schema.$ref.split("/").at(-1)], keys);
  const options = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (options) return options.flatMap((option) => idKeysIn(option, keys));
  if (schema.items) return idKeysIn(schema.items, [...keys, 0]);
  if (schema.properties) {
    return Object.entries(schema.properties).flatMap(([key, field]) =>
      idKeysIn(field, [...keys, key]),
    );
  }
  if (schema.type === "null") return [];
  const name = keys.findLast((key) => typeof key === "string") ?? "";
  return schema.format === "uuid" || NAMED_AS_ID.test(name) ? [keys] : [];
}

/** From a route's schemas: every UUID, whatever is named as an id, and any free text in its address. */
export function idFieldsOf(route): IdField[] {
  const { method, path } = splitRouteName(route);
  const { parameters = [], requestBody } = paths[path][method.toLowerCase()];
  const inAddress = parameters
    .filter(({ name, schema }) => isFreeText(schema) || idKeysIn(schema, [name]).length > 0)
    .map((parameter) => ({ part: parameter.in, keys: [parameter.name] }));
  const inBody = idKeysIn(requestBody?.content["application/json"]?.schema ?? {});
  return [...inAddress, ...inBody.map((keys) => ({ part: "body", keys }))];
}
