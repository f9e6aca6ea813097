const { execFile, fork } = require("node:child_process");
const { join } = require("node:path");
const { promisify } = require("node:util");

const ROOT = join(__dirname, "../../../..");

// In a process of its own, or Jest would put Metro's and NativeWind's own code through Babel.
const compileStyles = () =>
  promisify(execFile)(process.execPath, [require.resolve("./compileStyles")]);

async function startStandIn() {
  const child = fork("e2e/setup/standIn.ts", { cwd: ROOT, execArgv: ["--import", "tsx"] });
  process.env.STAND_IN_PORT = await new Promise((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", () => reject(new Error("The stand-in backend did not start.")));
  });
  // It ends by itself when Jest does.
  child.unref();
  child.channel.unref();
}

module.exports = () => Promise.all([compileStyles(), startStandIn()]);
