import { fork } from "node:child_process";
import { join } from "node:path";

// The backend cannot load inside Jest, and the apps never import each other.
const ROOT = join(__dirname, "../../../..");
const waiting = new Map();
let child = null;
let lastId = 0;

function start() {
  const started = fork("e2e/setup/standIn.ts", { cwd: ROOT, execArgv: ["--import", "tsx"] });
  started.on("message", ({ id, result, error }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    error ? reject(new Error(error)) : resolve(JSON.parse(result));
  });
  return started;
}

export function askStandIn(method: string, ...args) {
  child ??= start();
  const id = ++lastId;
  child.send({ id, method, args: args.map((value) => ({ value })) });
  return new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));
}

export function stopStandIn() {
  child?.kill();
}
