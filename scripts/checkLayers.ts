import { findLayerFaults, type Layers } from "./layers/layers";
import { readImports } from "./layers/readImports";

const common = (...kinds: string[]) => ({
  apart: kinds.map((kind) => `components/common/${kind}`),
});

const APPS: Record<string, Layers> = {
  "apps/mobile/src": [
    ["."],
    ["navigation"],
    { apart: ["components/*"] },
    common("flag"),
    common("plan", "account"),
    common("task"),
    common("proof"),
    common("member", "refresh"),
    common("shift"),
    common("form", "permission"),
    common("sheet"),
    common("layout"),
    common("control"),
    common("text", "gesture"),
    common("base"),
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
