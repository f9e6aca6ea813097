import type { NetworkInterfaceInfo } from "node:os";

import { OperatorError } from "../apps/backend/infra/operatorError";

export type Step = { args: string[]; cwd: string; env: Record<string, string> };

// Home and office networks first; 172.x is more often a container bridge.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** The address at which a phone on the same network reaches this machine. */
export function lanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const addresses = Object.values(interfaces).flatMap((all = []) => all.map((one) => one.address));
  const [best] = PRIVATE_RANGES.flatMap((range) => addresses.filter((one) => range.test(one)));
  if (best) return best;
  throw new OperatorError(
    "No local network was found. Name this machine's address in LAN_ADDRESS.",
  );
}

export const expoCommand = (...args: string[]) => ({
  args: ["node_modules/expo/bin/cli", ...args],
  cwd: "apps/mobile",
});

const expo = (reach: string, env: Step["env"]): Step => ({ ...expoCommand("start", reach), env });

/** Both on this machine only, the backend restarting on each change. */
export const devPlan = (port: number): Step[] => [
  {
    args: ["--import", "tsx", "--watch", "--watch-preserve-output", "apps/backend/cli.ts"],
    cwd: ".",
    env: { HOST: "127.0.0.1" },
  },
  expo("--localhost", { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${port}` }),
];

/** Both open to the local network, with the app pointed at this machine. */
export function phonePlan(port: number, address: string): Step[] {
  const url = `http://${address}:${port}`;
  return [
    { args: ["dist/backend/cli.js"], cwd: ".", env: { HOST: "0.0.0.0", PUBLIC_URL: url } },
    expo("--lan", { EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: address }),
  ];
}
