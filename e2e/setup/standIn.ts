// A child process for the phone's tests under Jest. Each connection gets a new backend, and calls
// it in lines of JSON.
import { createServer } from "node:net";
import { createInterface } from "node:readline";

import { ignoreError } from "../../apps/backend/infra/database/postgresClient";
import startSharedPostgres from "../../apps/backend/test/postgresSetup";
import { createTestBackend, START } from "../../apps/backend/test/testBackend";

async function offerMethods() {
  const backend = await createTestBackend();
  let runningSince = Date.now();

  /** The backend's clock stands still by itself; the phone's runs, so this one is moved along. */
  function keepTime() {
    backend.clock.advance(Math.max(1, Date.now() - runningSince));
    runningSince = Date.now();
  }

  const methods = {
    ...backend,
    now: backend.clock.now,
    setClock: (moment = START) => backend.clock.set(moment),
    mail: () => backend.mail,
    runJobs: () => Promise.all(Object.values(backend.jobs).map((job) => job())),
    async transmit(path, method, headers, base64) {
      const body = base64 && Buffer.from(base64, "base64");
      const answer = await backend.app.request(path, { method, headers, body });
      return {
        status: answer.status,
        headers: Object.fromEntries(answer.headers),
        body: Buffer.from(await answer.arrayBuffer()).toString("base64"),
      };
    },
  };
  return (method, args) => {
    keepTime();
    return methods[method](...args);
  };
}

function serve(socket) {
  const ready = offerMethods();
  const call = async (method, args = []) =>
    (await ready)(
      method,
      args.map(({ value }) => value),
    );
  const send = (answer) => socket.write(`${JSON.stringify(answer)}\n`);

  const lines = createInterface(socket);
  lines.on("line", async (line) => {
    const { id, method, args } = JSON.parse(line);
    try {
      send({ id, result: (await call(method, args)) ?? null });
    } catch (error) {
      send({ id, error: String(error) });
    }
  });
  // A test file may end with answers still on their way.
  for (const stream of [lines, socket]) stream.on("error", () => socket.destroy());
  socket.on("close", () => call("close").catch(ignoreError));
}

const removePostgres = await startSharedPostgres();
for (const ending of ["disconnect", "SIGINT", "SIGTERM"]) {
  process.on(ending, () => removePostgres().finally(() => process.exit()));
}

const server = createServer({ noDelay: true }, serve);
server.listen(0, "127.0.0.1", () => process.send(server.address().port));
