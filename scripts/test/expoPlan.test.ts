import { expect, test } from "vitest";

import { devPlan, lanAddress, phonePlan } from "../expoPlan";

const card = (...addresses) => addresses.map((address) => ({ address }));

test("the phone's address is the home network's, not loopback or a container bridge", () => {
  const interfaces = {
    lo: card("127.0.0.1", "::1"),
    docker0: card("172.17.0.1"),
    wlan0: card("fe80::1", "192.168.1.20"),
  };
  expect(lanAddress(interfaces)).toBe("192.168.1.20");
});

test("without a local network, the setting to use is named", () => {
  expect(() => lanAddress({ lo: card("127.0.0.1") })).toThrow(/LAN_ADDRESS/);
});

test("make phone opens the backend and gives Expo its address", () => {
  const [backend, expo] = phonePlan(3100, "192.168.1.20");
  expect(backend.env).toEqual({ HOST: "0.0.0.0", PUBLIC_URL: "http://192.168.1.20:3100" });
  expect(expo.args.slice(1)).toEqual(["start", "--lan"]);
  expect(expo.env.EXPO_PUBLIC_API_URL).toBe("http://192.168.1.20:3100");
});

test("make dev stays on this machine", () => {
  const [backend, expo] = devPlan(3000);
  expect(backend.env.HOST).toBe("127.0.0.1");
  expect(expo.args).toContain("--localhost");
  expect(expo.env.EXPO_PUBLIC_API_URL).toBe("http://127.0.0.1:3000");
});
