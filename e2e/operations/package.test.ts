import { execFile } from "node:child_process";
import { cpSync, existsSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";

import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { expect, test } from "vitest";

import { version } from "../../package.json";
import { ROOT, runCommand, serveCommand } from "./command";

// As in a person's own shell: nothing from the make, npm or vitest that is running this test.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(MAKE|VITEST|NODE_ENV|WEB_OUT_DIR)/.test(name)),
);

const run = async (cwd, program, ...args) =>
  (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;

async function packTarball() {
  const folder = tempFolder();
  await run(ROOT, "npm", "pack", "--pack-destination", folder);
  return join(folder, `shiftpoints-${version}.tgz`);
}

/** A repository holding the files as they are now, committed or not, and nothing built. */
async function commitCopy() {
  const folder = tempFolder();
  const names = await run(
    ROOT,
    "git",
    "ls-files",
    "-z",
    "--cached",
    "--others",
    "--exclude-standard",
  );
  for (const name of names.split("\0").filter((name) => name && existsSync(join(ROOT, name)))) {
    cpSync(join(ROOT, name), join(folder, name));
  }
  const author = ["-c", "user.name=Test", "-c", "user.email=test@example.com"];
  await run(folder, "git", "init");
  await run(folder, "git", "add", "--all");
  await run(folder, "git", ...author, "commit", "--no-gpg-sign", "--message", "Copy");
  return `git+${pathToFileURL(folder)}`;
}

test.for([
  { source: "the tarball", make: packTarball },
  { source: "a git URL", make: commitCopy },
])(
  "installed from $source in an empty folder, it runs the main job and serves the web app",
  { timeout: 1_200_000 },
  async ({ make }) => {
    const cwd = tempFolder();
    writeFileSync(join(cwd, "package.json"), "{}");
    await run(cwd, "npm", "install", "--no-audit", "--no-fund", await make());
    expect(readdirSync(join(cwd, "node_modules/shiftpoints"))).not.toContain("apps");
    const installed = { cwd, env: {}, program: join(cwd, "node_modules/.bin/shiftpoints") };
    expect((await runCommand(["--version"], installed)).stdout).toBe(`${version}\n`);

    const server = await serveCommand(installed);
    const manager = await server.createCompany();
    const employee = await server.hire(manager);
    const task = await server.assign(manager, employee);
    const { day } = await server.complete(employee, task, { note: "Done early" });
    expect(day).toMatchObject({ completionRate: 1, points: 30 });
    expect(await runCommand(["backup"], installed)).toMatchObject({ code: 0, stderr: "" });

    const preview = await fetch(`${server.url}/tasks/import`, {
      method: "POST",
      headers: { authorization: `Bearer ${manager.token}` },
      body: "assignee,title,date,start,minutes,points,type",
    });
    expect(await preview.json()).toMatchObject({ tasks: [], errors: [] });

    const [, script] = (await (await fetch(server.url)).text()).match(/src="(\/app\/assets[^"]+)"/);
    const { headers } = await fetch(server.url + script, { headers: { "accept-encoding": "br" } });
    expect(headers.get("content-encoding")).toBe("br");
    const built = readdirSync(join(ROOT, "dist/web"), { recursive: true });
    const fonts = built.filter((name) => name.endsWith(".ttf"));
    expect(fonts).not.toEqual([]);
    for (const name of [...fonts, "sw.js", "manifest.json"]) {
      const { status } = await fetch(`${server.url}/app/${name}`, { method: "HEAD" });
      expect({ name, status }).toEqual({ name, status: 200 });
    }
  },
);
