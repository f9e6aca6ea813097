// A thread that ends its reader's process, however busy that is, when it has taken too much memory
// or its server has gone. It is JavaScript, so that it needs no loader.
import { workerData } from "node:worker_threads";

const { mostBytes, serverPid } = workerData;

setInterval(() => {
  if (process.memoryUsage.rss() > mostBytes || process.ppid !== serverPid) {
    process.kill(process.pid, "SIGKILL");
  }
}, 20);
