import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

import { expect, onTestFinished, test } from "vitest";

import { tempFolder } from "../../test/tempFolder";
import { listen } from "../listen";
import { createWebApp, isWebAddress } from "../webApp";

const COMPRESS = fileURLToPath(new URL("../../../../../scripts/compressWeb.ts", import.meta.url));
const SCRIPT = "assets/index-0a1b.js";
const FONT = "assets/Outfit-0a1b.ttf";
const FILES = {
  "index.html": "<title>Shiftpoints</title>",
  "sw.js": "// worker",
  "manifest.json": "{}",
  [SCRIPT]: "console.log(1);".repeat(100),
  [FONT]: "font",
};

async function serveBuild() {
  const folder = tempFolder();
  for (const [name, content] of Object.entries({ ...FILES, "../secret": "secret" })) {
    mkdirSync(dirname(join(folder, "built", name)), { recursive: true });
    writeFileSync(join(folder, "built", name), content);
  }
  execFileSync(process.execPath, ["--import", "tsx", COMPRESS, `${folder}/built`, `${folder}/web`]);
  const server = await listen(createWebApp(join(folder, "web")).fetch, "127.0.0.1", 0);
  onTestFinished(server.close);
  return (path, headers) => fetch(server.url + path, { headers, redirect: "manual" });
}

test("the root leads to the app, and any address of a screen gives its page", async () => {
  const get = await serveBuild();
  for (const path of ["/", "/app"]) expect((await get(path)).headers.get("location")).toBe("/app/");
  for (const path of ["/app/", "/app/days/2027-01-06", "/app/reset?token=a.b", "/app/%E2%82%AC"]) {
    const response = await get(path);
    expect(response.headers.get("content-type")).toContain("text/html");
    expect(response.headers.get("cache-control")).toBe("no-cache");
    expect(await response.text()).toBe(FILES["index.html"]);
  }
});

test("hashed files are kept for good, the rest are revalidated, a missing one is a 404", async () => {
  const get = await serveBuild();
  for (const [name, content] of Object.entries(FILES)) {
    const response = await get(`/app/${name}`);
    expect(await response.text()).toBe(content);
    expect(response.headers.get("cache-control")).toBe(
      [SCRIPT, FONT].includes(name) ? "public, max-age=31536000, immutable" : "no-cache",
    );
  }
  for (const name of ["assets/index-gone.js", "assets/gone", "gone.js"]) {
    const missing = await get(`/app/${name}`);
    expect([missing.status, missing.headers.get("cache-control")]).toEqual([404, "no-cache"]);
  }
});

test("files go out in the best encoding that the browser takes", async () => {
  const get = await serveBuild();
  for (const [accepted, encoding] of [
    ["gzip, deflate, br", "br"],
    ["gzip", "gzip"],
    ["identity", null],
  ]) {
    const response = await get(`/app/${SCRIPT}`, { "Accept-Encoding": accepted });
    expect(response.headers.get("content-encoding")).toBe(encoding);
    expect(response.headers.get("vary")).toBe("Accept-Encoding");
    expect(await response.text()).toBe(FILES[SCRIPT]);
  }
});

test("the page runs only its own scripts, reaches no other host and sends no referrer", async () => {
  const get = await serveBuild();
  const { headers } = await get("/app/reset?token=abc");
  const policy = headers.get("content-security-policy").split("; ");
  expect(policy).toEqual(
    expect.arrayContaining(["default-src 'self'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
  expect(policy.join()).not.toMatch(/https?:|\*|unsafe-eval/);
  expect(headers.get("referrer-policy")).toBe("no-referrer");
});

test("nothing outside the build is served", async () => {
  const get = await serveBuild();
  for (const path of ["/app/..%2Fsecret", "/app/%2e%2e%2fsecret", "/app/..%5Csecret"]) {
    expect(await (await get(path)).text()).toBe(FILES["index.html"]);
  }
});

test("every other address is the API's", () => {
  const paths = ["/", "/?a=1", "/app", "/app/", "/app/x?y=/", "/apple", "/week?next=/app/", "/me"];
  expect(paths.filter((path) => !isWebAddress(`http://localhost:3000${path}`))).toEqual([
    "/apple",
    "/week?next=/app/",
    "/me",
  ]);
});
