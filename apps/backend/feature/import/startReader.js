// Starts a reader's process from the TypeScript source.
// In the bundle, the file of this name is that source itself.
import { register } from "tsx/esm/api";

register();
await import("./insideReader.ts");
