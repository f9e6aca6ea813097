import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { expect, test } from "vitest";

const MOBILE = fileURLToPath(new URL("../../apps/mobile", import.meta.url));
const RELEASE = {
  APP_IDENTIFIER: "test.hotel.tasks",
  EXPO_PUBLIC_API_URL: "https://tasks.example.com",
};

/** The config with every plugin applied, as a native build sees it. */
async function expoConfig(settings) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  const args = ["config", "--type", "introspect", "--json"];
  const { stdout } = await promisify(execFile)("node_modules/.bin/expo", args, {
    cwd: MOBILE,
    env,
  });
  return JSON.parse(stdout);
}

test("the phone app's config is complete for a real build", async () => {
  const { name, icon, extra, ios, android, locales, _internal } = await expoConfig(RELEASE);

  expect([name, ios.bundleIdentifier, android.package]).toEqual([
    "Shiftpoints",
    "test.hotel.tasks",
    "test.hotel.tasks",
  ]);
  expect(extra.backendAddress).toBe("https://tasks.example.com");
  expect(
    [icon, android.adaptiveIcon.foregroundImage].filter((file) => !existsSync(join(MOBILE, file))),
  ).toEqual([]);
  expect(ios.infoPlist).toMatchObject({
    NSCameraUsageDescription: expect.stringMatching(/your work.*problems.*your profile/),
    NSPhotoLibraryUsageDescription: expect.stringContaining("profile photo"),
    UIBackgroundModes: expect.arrayContaining(["processing"]),
    UILaunchStoryboardName: "SplashScreen",
  });
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(expect.arrayContaining(["en", "es"]));
  expect(locales.es.ios.NSCameraUsageDescription).toMatch(/tu trabajo.*problemas.*tu perfil/);
  expect(ios.infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("shiftpoints");
  expect(JSON.stringify(_internal.modResults.android.manifest)).toContain(
    '"android:scheme":"shiftpoints"',
  );
});

test("a real build without an https address is refused", async () => {
  const building = expoConfig({ ...RELEASE, EXPO_PUBLIC_API_URL: "http://tasks.example.com" });
  await expect(building).rejects.toThrow("needs an https:// address");
});

test("a real build without any address is made, and asks for one", async () => {
  const { extra } = await expoConfig({ APP_IDENTIFIER: RELEASE.APP_IDENTIFIER });
  expect(extra.backendAddress).toBeUndefined();
});
