import { findLayerFaults, type Layers } from "./layers/layers";
import { readImports } from "./layers/readImports";

const APPS: Record<string, Layers> = {
  "apps/mobile/src": [
    ["."],
    ["navigation"],
    ["components/*"],
    ["components/common"],
    ["hooks"],
    ["notifications"],
    ["data/*"],
    ["device"],
    ["strings", "theme"],
  ],
  "apps/backend": [
    ["demo"],
    ["."],
    ["feature/*", "query"],
    ["planning"],
    ["ledger"],
    ["lib"],
    ["infra/*"],
  ],
};

for (const [root, layers] of Object.entries(APPS)) {
  for (const fault of findLayerFaults(readImports(root), layers)) {
    console.error(`${root}: ${fault}`);
    process.exitCode = 1;
  }
}
