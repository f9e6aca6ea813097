// The in-memory backend as a child process, for the phone's tests under Jest.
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

const ready = offerMethods();

process.on("message", async ({ id, method, args }) => {
  try {
    const result = await (await ready)(
      method,
      args.map(({ value }) => value),
    );
    process.send({ id, result: JSON.stringify(result ?? null) });
  } catch (error) {
    process.send({ id, error: String(error) });
  }
});
process.on("disconnect", () => process.exit());
