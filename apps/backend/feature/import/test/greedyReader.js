// Stands in for a library that a file sends astray.
import { register } from "tsx/esm/api";

register();
const { answerJobs } = await import("../reader/answerJobs.ts");

const blockForever = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
const held = [];

await answerJobs(async ({ does }) => {
  if (does === "nothing") return process.pid;
  if (does === "throw") throw new TypeError("A fault of ours");
  for (let megabytes = 0; megabytes < 120; megabytes++) {
    if (does === "fill buffers") held.push(Buffer.alloc(2 ** 20, 1));
    if (does === "fill the heap") held.push(new Array(2 ** 17).fill(0.5));
  }
  blockForever();
});
