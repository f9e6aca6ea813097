import { connect } from "node:net";
import { createInterface } from "node:readline";

// The backend cannot load inside Jest, and the apps never import each other. So it runs in the
// process that beforeRun.js starts, where each test file's connection has a backend of its own.
const waiting = new Map();
let socket = null;
let lastId = 0;

const STOPPED = "The stand-in backend has stopped.";

function start() {
  const opened = connect(Number(process.env.STAND_IN_PORT), "127.0.0.1").setNoDelay();
  createInterface(opened).on("line", (line) => {
    const { id, result, error } = JSON.parse(line);
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    error ? reject(new Error(error)) : resolve(result);
  });
  return opened;
}

export function askStandIn(method: string, ...args) {
  socket ??= start();
  if (socket.destroyed) return Promise.reject(new Error(STOPPED));
  const id = ++lastId;
  // Wrapped, since JSON would turn an undefined argument into null.
  socket.write(`${JSON.stringify({ id, method, args: args.map((value) => ({ value })) })}\n`);
  return new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));
}

/** A request that is left unanswered would keep its time limit running, and Jest's worker alive. */
export function stopStandIn() {
  socket?.destroy();
  for (const { reject } of waiting.values()) reject(new Error(STOPPED));
}
