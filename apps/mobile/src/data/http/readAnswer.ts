import type * as z from "zod/mini";

type Path = readonly PropertyKey[];
type Holder = Record<PropertyKey, unknown>;

/**
 * What an unknown value is read as, by its field. The phone works out a task's status again from
 * its times, and an employee may do the least.
 */
const STAND_INS: Holder = { status: "assigned", role: "employee" };

const valueAt = (json: unknown, path: Path) =>
  path.reduce((value, key) => (value as Holder | undefined)?.[key], json);

/** Gives the field its stand-in, or else takes it as not sent. */
function passOverValue(json: unknown, path: Path) {
  const field = path.at(-1) ?? "";
  (valueAt(json, path.slice(0, -1)) as Holder)[field] = STAND_INS[field];
}

/** Takes out the innermost list item on each path, such as a push of an unknown kind. */
function passOverItems(json: unknown, paths: Path[]) {
  const items = paths
    .map((path) => path.slice(0, path.map((key) => typeof key).lastIndexOf("number") + 1))
    .filter((path) => path.length > 0)
    .map((path) => ({
      list: valueAt(json, path.slice(0, -1)) as unknown[],
      item: valueAt(json, path),
    }));
  for (const { list, item } of items) if (list.includes(item)) list.splice(list.indexOf(item), 1);
}

/**
 * Reads an answer that may come from a later release of the server. Fields and values that this
 * release does not know are passed over, for which `json` is changed. Any other misfit fails.
 */
export function readAnswer<Data>(schema: z.ZodMiniType<Data>, json: unknown) {
  const asSent = schema.safeParse(json);
  const isUnknownValue = ({ code, path }: z.core.$ZodIssue) =>
    code === "invalid_value" && path.length > 0 && valueAt(json, path) != null;
  if (asSent.success || !asSent.error.issues.every(isUnknownValue)) return asSent;

  for (const { path } of asSent.error.issues) passOverValue(json, path);
  const withoutValues = schema.safeParse(json);
  if (withoutValues.success) return withoutValues;

  const stillUnknown = withoutValues.error.issues.map(({ path }) => path);
  passOverItems(json, stillUnknown);
  return schema.safeParse(json);
}
