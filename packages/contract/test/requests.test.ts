import { expect, test } from "vitest";

import { completeRequest, joinRequest, signUpRequest, teamQuery, weekQuery } from "..";

const person = { email: "ana@example.com", password: "correct horse", displayName: "Ana" };

test("addresses and codes are taken as people type them", () => {
  expect(signUpRequest.parse({ ...person, email: " Änna@Example.COM " }).email).toBe(
    "änna@example.com",
  );
  expect(joinRequest.parse({ code: " ab3d – ＥＦ4h " }).code).toBe("AB3DEF4H");
});

test.each(["", "  ", "\u200b", "a\0b", "\ud83d"])("%j is no name", (displayName) => {
  expect(signUpRequest.safeParse({ ...person, displayName }).success).toBe(false);
});

test("a note is trimmed, counted in code points, and null when empty", () => {
  const noteOf = (note) => completeRequest.safeParse({ note }).data?.note;
  expect([" Done ", " \n", null].map(noteOf)).toEqual(["Done", null, null]);
  expect(noteOf("😀".repeat(500))).toHaveLength(1000);
  expect(noteOf("😀".repeat(501))).toBeUndefined();
});

test("an instant needs an offset, but no seconds", () => {
  const isTaken = (completedAt) => completeRequest.safeParse({ completedAt }).success;
  const typed = ["2027-01-06T11:00+02:00", "2027-01-06T09:00:00.123456Z", "2027-01-06T09:00:00"];
  expect(typed.map(isTaken)).toEqual([true, true, false]);
});

test("an empty start in a query means this week", () => {
  for (const query of [weekQuery, teamQuery]) {
    expect(query.parse({ start: "" }).start).toBeUndefined();
    expect(query.safeParse({ start: "2027-02-30" }).success).toBe(false);
  }
});
