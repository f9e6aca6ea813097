import { onTestFinished } from "vitest";

import { launchPhone } from "./phone";
import { launchServer } from "./server";

export { DEMO_PASSWORD } from "@shiftpoints/backend/demo/cast";

export { expectAccessible } from "./accessibility";
export { pullDown, touchDrag } from "./touch";

// These close when the test ends. Outside a test (beforeAll, a script), use launchServer and
// launchPhone and close them yourself.

export async function startTestServer(options?: Parameters<typeof launchServer>[0]) {
  const server = await launchServer(options);
  onTestFinished(server.close);
  return server;
}

/** Fails the test if a page throws, breaks the security policy or calls another host. */
export async function openPhone(...args: Parameters<typeof launchPhone>) {
  const phone = await launchPhone(...args);
  onTestFinished(phone.close);
  return phone;
}
