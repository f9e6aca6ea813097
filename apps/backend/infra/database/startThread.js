// Starts the database's thread from the TypeScript source, since a thread inherits no loader.
// In the bundle, the file of this name is that source itself.
import { tsImport } from "tsx/esm/api";

await tsImport("./insideThread.ts", import.meta.url);
