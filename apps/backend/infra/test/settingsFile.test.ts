import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { readSettings } from "../settings";
import { withSettingsFile } from "../settingsFile";
import { tempFolder } from "./tempFolder";

test("a settings file's folders lie beside it, wherever a command is typed", () => {
  const folder = tempFolder();
  const SETTINGS_FILE = join(folder, "shiftpoints.env");
  writeFileSync(SETTINGS_FILE, "DATA_DIR=served\nPHOTO_DIR=pictures\n");

  expect(readSettings(withSettingsFile({ SETTINGS_FILE }))).toMatchObject({
    dataDir: join(folder, "served"),
    photos: { folder: join(folder, "pictures") },
  });
});
