import { expect, test } from "vitest";

import { tempFolder } from "../apps/backend/infra/test/tempFolder";
import { serveCommand } from "./operations/command";
import { pullDown } from "./setup";
import { openApp } from "./setup/steps";

test("a manager assigns a task, an employee completes it for 30 points, and a kill loses nothing", async () => {
  const env = { DATA_DIR: tempFolder() };
  const now = "2027-01-06T09:00:00Z";
  const server = await serveCommand({ env, now });
  const phone = { realClock: true, timeZone: "Europe/Lisbon" };

  const maria = await openApp(server, phone);
  await maria.signUp("Maria", "maria@example.com");
  await maria.tap("Create a company");
  await maria.fill({ "Company name": "Hotel Demo" });
  await maria.tap("Create company", "New invite code");
  const code = await maria.text(/^[A-Z\d]{8}$/).innerText();
  await maria.tap("Done");

  const ana = await openApp(server, phone);
  await ana.signUp("Ana", "ana@example.com");
  await ana.fill({ "Invite code": code });
  await ana.tap("Join");
  await ana.see("No tasks this week.");

  await maria.tap("Assign task");
  await maria.chooseAssignee("Ana");
  await maria.fill({ Title: "Clean room 101", "Duration (minutes)": "30", Points: "20" });
  await maria.tap("Save");
  await maria.see("“Clean room 101” assigned to Ana.");

  await pullDown(ana.page);
  await ana.tap(/^Clean room 101, .*30 min, 20 points, Assigned/);
  await ana.fill({ Note: "Done early" });
  await ana.tap("Mark complete", "Confirm");
  await ana.see("Task completed. You earned 20 points and the 10-point bonus.");
  await ana.tap("Back", /^Today, .*1 of 1 done, 100%/);
  await ana.see("30 points");
  await expect
    .poll(async () => {
      await maria.tap("Refresh");
      return maria.control("Ana, Employee, 1 of 1 done, 100%").count();
    })
    .toBe(1);

  await server.kill("SIGKILL");
  const another = await openApp(await serveCommand({ env, now }), phone);
  await another.signIn({ email: "ana@example.com", password: "correct horse" });
  await another.tap(/^Today, .*1 of 1 done, 100%/);
  await another.see("30 points");
  await another.tap(/^Clean room 101, .*Completed/);
  await another.see("Done early");
});
