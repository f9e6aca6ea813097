import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";

import { runCommand, untilStopSignal } from "../apps/backend/infra/command";
import { readSettings } from "../apps/backend/infra/settings";
import { expoLoginSettings } from "./expoLogin";
import { devPlan, lanAddress, phonePlan } from "./expoPlan";

// Runs the backend beside Expo, for `make dev` and `make phone`. When one ends, so does the other.
await runCommand(async () => {
  const { port } = readSettings(process.env);
  const plan =
    process.argv[2] === "phone"
      ? phonePlan(port, process.env.LAN_ADDRESS || lanAddress(networkInterfaces()))
      : devPlan(port);
  const shared = { ...process.env, ...expoLoginSettings() };

  const children = plan.map(({ args, cwd, env }) =>
    spawn(process.execPath, args, { cwd, env: { ...shared, ...env }, stdio: "inherit" }),
  );
  const exits = children.map((child) => once(child, "exit"));
  await Promise.race([untilStopSignal(), ...exits]);
  process.exitCode = children.find((child) => child.exitCode)?.exitCode ?? 0;
  for (const child of children) child.kill();
  await Promise.all(exits);
});
