import type { Route } from "@shiftpoints/contract";
import type { Habits, Language } from "@shiftpoints/i18n";
import type * as z from "zod/mini";

import type { Callers } from "./caller";
import type { StoredFile } from "./storedFile";
import type { Tagged } from "./tagged";
import type { WakeOn } from "./waiting";

type Parsed<Spec, Part extends keyof Route, Otherwise = undefined> =
  Spec extends Record<Part, z.ZodMiniType> ? z.output<Spec[Part]> : Otherwise;

type Answer<Value> = Value | (Value extends Uint8Array ? StoredFile : never);

/** Gets a request that has passed the route's guard and schemas, and gives the route's answer. */
type Handler<Spec extends Route> = (request: {
  caller: Callers[Spec["who"]];
  params: Parsed<Spec, "params">;
  query: Parsed<Spec, "query">;
  body: Parsed<Spec, "body">;
  ifNoneMatch: string | undefined;
  /** By Accept-Language, which is read only for the few answers that hold sentences. */
  language: () => Language;
  habits: () => Habits;
  /** For a route that takes `wait`. Changes to the caller herself wake it in any case. */
  wakeOn: WakeOn;
}) => Promise<Tagged<Parsed<Spec, "answer">> | Answer<Parsed<Spec, "answer", void>>>;

/** One handler for each route of a table in the contract, no more and no fewer. */
export type Handlers<Table extends Record<keyof Table, Route>> = {
  [Name in keyof Table]: Handler<Table[Name]>;
};
