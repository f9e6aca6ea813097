import { once } from "node:events";
import { readFileSync } from "node:fs";
import { connect } from "node:net";

import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { picture } from "@shiftpoints/backend/test/routeTable";
import { expect, onTestFinished, test } from "vitest";

import { copyEmptyDatabase } from "../setup/dataFolder";
import { serveCommand } from "./command";

// Linux alone tells another process's memory in a file.
const onLinux = test.runIf(process.platform === "linux");

/** The built command with one employee, and how far its memory has risen since, in MB. */
async function serveAndWatch() {
  const DATA_DIR = tempFolder();
  await copyEmptyDatabase(DATA_DIR);
  const server = await serveCommand({ env: { DATA_DIR, LOG_LEVEL: "warn" } });
  const maria = await server.createCompany();
  const ana = await server.hire(maria);

  const memory = () =>
    readFileSync(`/proc/${server.child.pid}/status`, "utf8").match(/VmRSS:\s+(\d+)/)[1] / 1024;
  const before = memory();
  let highest = before;
  const watch = setInterval(() => {
    highest = Math.max(highest, memory());
  }, 20);
  onTestFinished(() => clearInterval(watch));
  return { server, maria, ana, memoryRise: () => highest - before };
}

onLinux.each([
  ["progressive JPEGs", (huge) => huge.jpeg({ progressive: true, chromaSubsampling: "4:4:4" })],
  ["interlaced PNGs", (huge) => huge.ensureAlpha().png({ progressive: true })],
])("40 small 16-megapixel %s at once take bounded memory", async (_, encode) => {
  const { server, ana, memoryRise } = await serveAndWatch();
  const file = await encode(picture(4000, 4000)).toBuffer();

  const uploads = Array.from({ length: 40 }, () => server.call(ana, "PUT /me/photo", file));
  await server.ok(null, "POST /auth/sign-in", ana);
  const statuses = (await Promise.all(uploads)).map(({ status }) => status);

  expect(new Set(statuses)).toEqual(new Set([200, 429]));
  expect(memoryRise()).toBeLessThan(350);
});

onLinux("half-sent bodies are dropped, in bounded memory, while work goes on", async () => {
  const { server, maria, ana, memoryRise } = await serveAndWatch();
  const task = await server.assign(maria, ana);
  const most = Buffer.alloc(900_000);

  const closings = [];
  // Few enough for the usual limit of 1,024 open files. They would hold 720 MB.
  for (let count = 0; count < 800; count++) {
    const socket = connect(Number(new URL(server.url).port), "127.0.0.1");
    onTestFinished(() => void socket.destroy());
    await once(socket, "connect");
    closings.push(new Promise((resolve) => socket.on("error", resolve).on("close", resolve)));
    socket.resume().write("PUT /me/photo HTTP/1.1\r\nHost: x\r\nContent-Length: 1000000\r\n\r\n");
    socket.write(most);
  }

  expect((await server.complete(ana, task)).task.status).toBe("completed");
  // Node's own limit of five minutes would outlast the test.
  await Promise.all(closings);
  expect(memoryRise()).toBeLessThan(250);
  await server.ok(ana, "PUT /me/photo", await picture(3000, 3000).jpeg().toBuffer());
});
