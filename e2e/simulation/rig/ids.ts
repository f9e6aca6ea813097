import crypto from "node:crypto";
import { syncBuiltinESMExports } from "node:module";

const real = crypto.randomUUID;

function use(randomUUID) {
  crypto.randomUUID = randomUUID;
  syncBuiltinESMExports();
}

/** Until the result is called, the ids that the server makes sort the same way in every run. */
export function takeOverIds(newId: () => string) {
  use(newId);
  return () => use(real);
}
