import { LIMITS } from "../limits";
import { importedSchema, importQuery } from "../taskImport";
import { ANY_FILE, bytes, type RouteTable } from "./route";

export const importRoutes = {
  "POST /tasks/import": {
    summary:
      "Read tasks from a CSV, TSV, xlsx or xls file. With save=true, store all of them or none",
    who: "managerOrLead",
    query: importQuery,
    body: bytes,
    bodyType: ANY_FILE,
    mostBodyBytes: LIMITS.bulkBodyBytes,
    answer: importedSchema,
    refusals: { 404: "No such group", 429: "The company has too many imports under way" },
  },
} satisfies RouteTable;
