import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { ROOT } from "../operations/command";
import { copyEmptyDatabase } from "../setup/dataFolder";

// On a fresh machine, Metro first compiles all of React Native for each system.
const SLOW = { timeout: 900_000 };
const LOGIN = "demo-expo-token";

async function listen(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server.address().port;
}

async function freePort() {
  const server = createServer();
  const port = await listen(server);
  await once(server.close(), "close");
  return port;
}

/** Stands in for Expo's servers. It knows one account, and cuts every call if it is unreachable. */
async function expoServers({ isReachable }) {
  const calls = [];
  const server = createServer((request, response) => {
    calls.push(request.url);
    if (!isReachable) return request.socket.destroy();
    const isLoggedIn = request.headers.authorization === `Bearer ${LOGIN}`;
    const meActor = isLoggedIn ? { __typename: "User", id: "1", username: "demo" } : null;
    response.statusCode = request.url === "/graphql" ? 200 : 503;
    response.end(JSON.stringify({ data: { meActor } }));
  });
  onTestFinished(() => void server.close());
  return { calls, url: `http://127.0.0.1:${await listen(server)}` };
}

/** Runs `make <target>` until the test ends, and waits for the backend and for Expo. */
async function make(target, servers, settings = {}) {
  const home = await mkdtemp(join(tmpdir(), "shiftpoints-expo-"));
  await copyEmptyDatabase(join(home, "data"));
  const [backendPort, expoPort] = [await freePort(), await freePort()];
  const child = spawn("make", [target], {
    cwd: ROOT,
    detached: true,
    env: {
      PATH: process.env.PATH,
      // Not the developer's own, which may hold a real login.
      HOME: home,
      DATA_DIR: join(home, "data"),
      PORT: backendPort,
      RCT_METRO_PORT: expoPort,
      LAN_ADDRESS: "127.0.0.1",
      // No download of the debugger, and no announcements on the local network.
      EXPO_UNSTABLE_HEADLESS: "1",
      NODE_OPTIONS: `--require "${join(import.meta.dirname, "redirectHttps.cjs")}"`,
      EXPO_STAND_IN_URL: servers.url,
      ...settings,
    },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const ended = once(child, "close");
  onTestFinished(async () => {
    // Ctrl-C, which a terminal sends to the whole group.
    if (child.exitCode === null) process.kill(-child.pid, "SIGINT");
    await ended;
    await rm(home, { recursive: true });
  }, 60_000);

  const backend = `http://127.0.0.1:${backendPort}`;
  const expo = `http://127.0.0.1:${expoPort}`;
  const bothAnswer = () => Promise.all([fetch(`${backend}/health`), fetch(`${expo}/status`)]);
  await Promise.race([
    expect.poll(bothAnswer, { timeout: 180_000, interval: 500 }).toBeDefined(),
    ended.then(() => Promise.reject(new Error(`make ${target} ended:\n${output}`))),
  ]);
  return { backend, expo, output: () => output };
}

/** Asks as Expo Go does after it has scanned the QR code. */
async function fetchManifest(expo, platform) {
  const answer = await fetch(expo, {
    headers: {
      "expo-platform": platform,
      accept: "multipart/mixed,application/expo+json,application/json",
      "expo-expect-signature": 'sig, keyid="expo-root", alg="rsa-v1_5-sha256"',
    },
  });
  const parts = await answer.text();
  expect(answer.status, parts).toBe(200);
  return JSON.parse(parts.match(/^\{.*\}/m)[0]);
}

async function expectPhonesToGetTheApp({ backend, expo }) {
  for (const platform of ["ios", "android"]) {
    const { runtimeVersion, launchAsset, extra } = await fetchManifest(expo, platform);
    expect(runtimeVersion).toBe("exposdk:58.0.0");
    expect(extra.expoClient.extra.backendAddress).toBe(backend);
    expect(new URL(launchAsset.url).origin).toBe(expo);

    const answer = await fetch(launchAsset.url, { headers: { "expo-platform": platform } });
    const bundle = await answer.text();
    expect(answer.status, bundle.slice(0, 2000)).toBe(200);
    const expected = [backend, `Platform.${platform}.js`, "Mark complete", '"bg-ground":'];
    expect(expected.filter((text) => !bundle.includes(text))).toEqual([]);
  }
}

test("make phone honours an Expo login, and serves both phones", SLOW, async () => {
  const servers = await expoServers({ isReachable: true });
  const running = await make("phone", servers, { EXPO_TOKEN: LOGIN });

  expect((await fetchManifest(running.expo, "ios")).extra.expoGo.username).toBe("demo");
  await expectPhonesToGetTheApp(running);
});

test("make phone starts with a login but no internet, and says so", SLOW, async () => {
  const servers = await expoServers({ isReachable: false });
  const { backend, expo, output } = await make("phone", servers, { EXPO_TOKEN: LOGIN });

  const { extra } = await fetchManifest(expo, "android");
  expect(extra.expoClient.extra.backendAddress).toBe(backend);
  expect(output()).toContain("Expo starts offline");
});

test("make dev serves both phones, and without a login Expo calls no one", SLOW, async () => {
  const servers = await expoServers({ isReachable: true });

  await expectPhonesToGetTheApp(await make("dev", servers));
  expect(servers.calls).toEqual([]);
});
