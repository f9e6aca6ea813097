import { resolve } from "node:path";

import { expect, test } from "vitest";

import { readSettings } from "../settings";

test("with nothing set, the server stays on this machine", () => {
  expect(readSettings({ PORT: "", DATABASE_URL: " " })).toEqual({
    port: 3000,
    host: "127.0.0.1",
    dataDir: resolve("data"),
    photos: { folder: resolve("data/photos"), quotaBytes: 5e9 },
    namesDatabase: false,
    mailFrom: "Shiftpoints <no-reply@localhost>",
    dailyLimits: { signUps: 1000, newCompanies: 100 },
    backsUpDaily: true,
    logLevel: "info",
  });
});

test("values are read as people type them", () => {
  const settings = readSettings({
    PORT: " 8080 ",
    HOST: "::1",
    PUBLIC_URL: "https://Tasks.Example.com/",
    DAILY_BACKUP: "Off",
    LOG_LEVEL: "WARN",
  });
  expect(settings).toMatchObject({
    port: 8080,
    host: "::1",
    publicUrl: "https://tasks.example.com",
    mailFrom: "Shiftpoints <no-reply@tasks.example.com>",
    backsUpDaily: false,
    logLevel: "warn",
  });
});

test.each([
  ["PORT", "http"],
  ["PORT", "70000"],
  ["PORT", "-1"],
  ["PORT", "80.5"],
  ["HOST", "http://localhost"],
  ["DATABASE_URL", "mysql://ana:s3cret@localhost/tasks"],
  ["DATABASE_URL", "postgres://ana:s3cret@localhost:port/tasks"],
  ["PUBLIC_URL", "tasks.test"],
  ["PUBLIC_URL", "https://tasks.test/shiftpoints"],
  ["SMTP_URL", "ana:s3cret@mail.test"],
  ["MAIL_FROM", "ana@mail.test\nBcc: ben@mail.test"],
  ["DAILY_BACKUP", "weekly"],
  ["PHOTO_QUOTA_MB", "5 GB"],
  ["PHOTO_DIR", "/var/lib/shiftpoints/backups/backup-photos/"],
  ["LOG_LEVEL", "loud"],
])("a bad %s is named on one line, without its value: %s", (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must [^\\n;]+$`));
  expect(read).not.toThrow(value);
});
