import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { START } from "@shiftpoints/backend/test/testBackend";
import { expect, onTestFinished } from "vitest";

import { apiAt } from "../setup/api";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const BUILT = `${ROOT}dist/backend/cli.js`;

type Options = {
  env: Record<string, string>;
  /** What the process takes the time to be when it starts. */
  now?: string;
  /** Another copy of the command, such as an installed one. */
  program?: string;
  cwd?: string;
};

/** Starts the built command as a process of its own, killed when the test ends. */
export function spawnCommand(args: string[], { env, now = START, program = BUILT, cwd }: Options) {
  const offsetMs = Date.parse(now) - Date.now();
  const shiftClock = `const real = Date.now; Date.now = () => real() + ${offsetMs};`;
  const child = spawn(program, args, {
    cwd,
    env: {
      PATH: process.env.PATH,
      TZ: "UTC",
      PORT: "0",
      // Not the settings of a server that is installed on this machine.
      SETTINGS_FILE: "/dev/null",
      NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(shiftClock)}`,
      ...env,
    },
  });
  const output = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"]) {
    child[stream].setEncoding("utf8").on("data", (text) => {
      output[stream] += text;
    });
  }
  const ended = once(child, "close").then(([code]) => ({ code, ...output }));
  const kill = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(() => kill("SIGKILL"));
  return { child, output, ended, kill, clock: () => Date.now() + offsetMs };
}

export const runCommand = (args: string[], options: Options) => spawnCommand(args, options).ended;

/** The command ends with status 1, having printed just this one line. */
export async function expectRefusal(args, env, line) {
  const { code, stdout, stderr } = await runCommand(args, { env });
  expect({ code, stdout, lines: stderr.trimEnd().split("\n") }).toEqual({
    code: 1,
    stdout: "",
    lines: [expect.stringContaining(line)],
  });
  return stderr;
}

/** The command, serving, with the tests' API shortcuts pointed at it. */
export async function serveCommand(options: Options) {
  const command = spawnCommand([], options);
  const url = await new Promise<string>((resolve, reject) => {
    command.child.stdout.on("data", () => {
      const address = command.output.stdout.match(/ at (http:\S+)\/app\//);
      if (address) resolve(address[1]);
    });
    command.ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)), reject);
  });
  const api = apiAt(url, command.clock);
  return { ...command, ...api, url };
}
