import { LIMITS } from "../limits";
import { importedSchema, importQuery } from "../taskImport";
import { ANY_FILE, bytes, type RouteTable } from "./route";

export const importRoutes = {
  "POST /tasks/import": {
    summary: "Read tasks from a CSV, TSV or xlsx file. With save=true, store all of them or none",
    who: "managerOrLead",
    query: importQuery,
    body: bytes,
    bodyType: ANY_FILE,
    mostBodyBytes: LIMITS.bulkBodyBytes,
    answer: importedSchema,
    refusals: { 404: "No such group" },
  },
} satisfies RouteTable;
