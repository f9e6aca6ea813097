import { expect, test } from "vitest";

import { startScene } from "./rig/scene";

const reportsIn = ({ sent }) => sent.filter(({ route }) => route === "POST /crashes");

function faultThatQuotes(message: string) {
  const error = new TypeError(message);
  error.stack = [
    `TypeError: ${message}`,
    "    at DayScreen (address at index.android.bundle:1:4711)",
    "    at draw (https://tasks.example.com/app/reset?token=private:2:7)",
  ].join("\n");
  return error;
}

test("a crash while offline is sent once at the next start, without its message", async () => {
  const { phone, network, reopen } = await startScene();
  await phone.setOnline(false);
  const error = faultThatQuotes("private note\n    at private (private.txt:1:1)");
  await phone.session.reportCrash({ error, platform: "android", screen: "Day" });
  await phone.restart();

  network.isOnline = true;
  await reopen();
  await reopen();

  const answered = reportsIn(network).filter(({ answer }) => answer);
  expect(answered.map(({ answer }) => answer.status)).toEqual([204]);
  expect(answered[0].body).toMatchObject({
    errorName: "TypeError",
    screen: "Day",
    frames: [
      { function: "DayScreen", file: "index.android.bundle", line: 1, column: 4711 },
      { function: "draw", file: "reset", line: 2, column: 7 },
    ],
  });
  expect(JSON.stringify(answered[0].body)).not.toContain("private");
});

test("a fault that repeats is reported three times a run, whatever is thrown", async () => {
  const { phone, network } = await startScene();

  for (const error of ["private note", null, { private: 1 }, new Error(), new Error()]) {
    await phone.session.reportCrash({ error, platform: "web" });
    await network.settle();
  }

  expect(reportsIn(network).map(({ answer }) => answer.status)).toEqual([204, 204, 204]);
  expect(JSON.stringify(reportsIn(network).map(({ body }) => body))).not.toContain("private");
});
