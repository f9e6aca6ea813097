import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { afterAll, beforeAll, expect, test } from "vitest";

import { ROOT } from "../operations/command";

const APP_FILES = ["app.config.ts", "package.json", "assets", "plugins", "src/theme/palette.json"];

// A copy, because prebuild replaces the `android` and `ios` folders that a developer may have.
let copy: string;
const inApp = (path = "") => join(copy, "apps/mobile", path);
const read = (path) => readFile(inApp(path), "utf8");

async function expo(args, { version, ...settings }) {
  await writeFile(join(copy, "package.json"), JSON.stringify({ version }));
  const { stdout } = await promisify(execFile)(inApp("node_modules/.bin/expo"), args, {
    cwd: inApp(),
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: "1",
      APP_IDENTIFIER: "test.hotel.tasks",
      EXPO_PUBLIC_API_URL: "https://tasks.example.com",
      ...settings,
    },
  });
  return stdout;
}

beforeAll(async () => {
  copy = await mkdtemp(join(tmpdir(), "shiftpoints-prebuild-"));
  for (const file of APP_FILES) {
    await cp(join(ROOT, "apps/mobile", file), inApp(file), { recursive: true });
  }
  await symlink(join(ROOT, "apps/mobile/node_modules"), inApp("node_modules"));
  await expo(["prebuild", "--no-install"], { version: "1.2.3", APP_BUILD: "4" });
});

afterAll(() => rm(copy, { recursive: true }));

test("Android asks only for what the app uses", async () => {
  const manifest = await read("android/app/src/main/AndroidManifest.xml");
  const entries = manifest.match(/<uses-permission [^>]*>/g);
  const names = (isRemoved) =>
    entries
      .filter((entry) => entry.includes('tools:node="remove"') === isRemoved)
      .map((entry) => entry.match(/android\.permission\.(\w+)/)[1])
      .sort();

  // Up to Android 9, the camera cannot be used without leave to write to storage.
  expect(names(false)).toEqual([
    "INTERNET",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(names(true)).toEqual([
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
});

test("Android's release takes the company's key, and never the debug key", async () => {
  const gradle = await read("android/app/build.gradle");

  expect(gradle.match(/\w+ \{[^{}]*signingConfigs\.debug/g)).toEqual([
    expect.stringMatching(/^debug /),
  ]);
  expect(gradle).toContain("storeFile file(findProperty('SHIFTPOINTS_KEYSTORE'))");
  expect(gradle).toContain("release.signingConfig = signingConfigs.findByName('release')");
});

test("iOS has a scene manifest, no entitlement, and reasons only for what the app uses", async () => {
  const info = await read("ios/Shiftpoints/Info.plist");

  expect(info).toContain("<key>UIApplicationSceneManifest</key>");
  expect(info.match(/NS\w+UsageDescription/g).sort()).toEqual([
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(await read("ios/Shiftpoints/Supporting/es.lproj/InfoPlist.strings")).toContain("cámara");
  expect(info).not.toContain("remote-notification");
  expect(await read("ios/Shiftpoints/Shiftpoints.entitlements")).not.toContain("<key>");
});

test("both projects carry the release's version and build number", async () => {
  const gradle = await read("android/app/build.gradle");
  const info = await read("ios/Shiftpoints/Info.plist");

  expect(gradle).toMatch(/versionCode 1020304\s+versionName "1\.2\.3"/);
  expect(info).toMatch(/CFBundleShortVersionString<\/key>\s*<string>1\.2\.3</);
  expect(info).toMatch(/CFBundleVersion<\/key>\s*<string>1020304</);
});

test("a later release has a higher build number than any build of an earlier one", async () => {
  const numberOf = async (settings) =>
    JSON.parse(await expo(["config", "--json"], settings)).android.versionCode;

  expect(await numberOf({ version: "1.10.0" })).toBeGreaterThan(
    await numberOf({ version: "1.9.99", APP_BUILD: "99" }),
  );
  await expect(numberOf({ version: "1.0.0", APP_BUILD: "100" })).rejects.toThrow("from 0 to 99");
});
