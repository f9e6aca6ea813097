import { expect, test } from "vitest";

import { searchIn } from "../apps/mobile/src/components/common/form/searchOptions";
import { dotted } from "../apps/mobile/src/strings/format";
import { t } from "../apps/mobile/src/strings/i18n";
import { initialsOf } from "../apps/mobile/src/strings/initials";
import { openAsEmployee, text } from "./setup";

const NAMES = ["Łukasz", "Søren", "Işık", "İpek", "أحمد", "Zoë", "Đức", "Ана"];

test.each([
  ["lukasz", "Łukasz"],
  ["soren", "Søren"],
  ["isik", "Işık"],
  ["IPEK", "İpek"],
  ["احمد", "أحمد"],
  ["duc", "Đức"],
  ["АНА", "Ана"],
])("searching %s finds %s", (typed, name) => {
  const search = searchIn(NAMES.map((label) => ({ value: label, label })));
  expect(search(typed).map(({ label }) => label)).toEqual([name]);
});

test.each([
  ["🇧🇷 ana", "🇧🇷A"],
  ["e\u0301mile de la tour", "E\u0301T"],
  ["👩‍🍳", "👩‍🍳"],
  ["\u200fדנה", "ד"],
])("the initials of %s are whole characters", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test("a right-to-left value is isolated in a sentence and in a list, and any other is left alone", () => {
  expect(t("task.confirm", { title: "חדר 5" })).toBe("Mark “\u200e\u2068חדר 5\u2069” complete?");
  expect(dotted("חדר", "20 points")).toBe("\u200e\u2068חדר\u2069 · 20 points");
  expect(t("task.confirm", { title: "<Room> & 5" })).toBe("Mark “<Room> & 5” complete?");
});

test("in a notice, our words stand to the right of a Hebrew title and in their order", async () => {
  const { page } = await openAsEmployee({ tasks: [{ title: "חדר" }] });

  const lefts = await text(page, /חדר.*Jan.*20 points/).evaluate((line) =>
    ["חדר", "Wed", "20 p", "points"].map((words) => {
      const range = document.createRange();
      const at = line.firstChild.textContent.indexOf(words);
      range.setStart(line.firstChild, at);
      range.setEnd(line.firstChild, at + 1);
      return range.getBoundingClientRect().left;
    }),
  );

  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
});
