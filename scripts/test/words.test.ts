// biome-ignore-all lint/suspicious/noTemplateCurlyInString: the strings are code to be checked
import { expect, test } from "vitest";

import { compareWords, textsOf } from "../words/compareWords";
import { findLiterals } from "../words/findLiterals";
import { findUses, nestedIn } from "../words/findUses";

const ENGLISH = {
  hello: "Hello, {{name}}",
  tasks_one: "One task",
  tasks_other: "{{count}} tasks",
  missed: "{{count}} missed",
};
const SPANISH = {
  hello: "Hola, {{name}}",
  tasks_one: "{{count}} tarea",
  tasks_other: "{{count}} tareas",
  missed_one: "{{count}} vencida",
  missed_other: "{{count}} vencidas",
};

function faultsWith(changes, language = "es") {
  const day = JSON.parse(JSON.stringify({ ...SPANISH, ...changes }));
  return compareWords(textsOf({ day: ENGLISH }), textsOf({ day }), language);
}

test.each([
  [{}, []],
  [{ hello: undefined }, ["day.hello is missing"]],
  [{ tasks_one: undefined }, ["day.tasks_one is missing"]],
  [{ bye: "Adiós" }, ["day.bye is not in English"]],
  [{ tasks_one: " " }, ["day.tasks_one is empty"]],
  [{ hello: "Hola, {{nombre}}" }, ["day.hello has {{nombre}} where English has {{name}}"]],
  [{ hello: "Hola, {name}" }, ["day.hello has {name} where English has {{name}}"]],
  [{ tasks_other: "Tareas" }, ["day.tasks_other has nothing where English has {{count}}"]],
])("a translation with %o has the faults %j", (changes, faults) => {
  expect(faultsWith(changes)).toEqual(faults);
});

test("a key is also used by a text that holds it", () => {
  const code = { file: "a.ts", code: 'text("name")' };
  const { builds } = findUses([code, nestedIn(["$t(field.{{field}}) is required"])]);
  expect(["field.name", "field.age"].filter(builds)).toEqual(["field.name"]);
});

test("a language needs its own plural forms", () => {
  expect(faultsWith({}, "pl")).toContain("day.tasks_few is missing");
});

test("a key is used if it is named, or fits a pattern with a value that the code has", () => {
  const code = 't("day.title"); t(`errors.${why}`); type Why = "timeout"; // t("day.old")';
  const { names, builds } = findUses([{ file: "a.ts", code }]);
  const keys = ["day.title", "day.old", "errors.timeout", "errors.gone", "day.timeout"];
  expect(keys.filter((key) => names(key) || builds(key))).toEqual(["day.title", "errors.timeout"]);
});

test.each([
  "<Text>Save</Text>",
  '() => <Text>{isDone ? "done" : t("day.open")}</Text>',
  "<Text>{`${count} points`}</Text>",
  '<>{count + " points"}</>',
  '<Button label="Save" />',
  '<View aria-label={name ?? "nobody"} />',
  'confirm({ confirmLabel: "Delete" })',
  'showToast("Saved")',
  'const describe = () => "Nothing is waiting"',
  'const TITLE = t("day.title")',
])("%s is refused", (code) => {
  expect(findLiterals({ file: "a.tsx", code })).toEqual([expect.stringMatching(/^a\.tsx:1: /)]);
});

test.each([
  'const A = () => <Text tone="muted" className="flex-1 gap-2">{t("day.title")} · {count}%</Text>',
  'const FIELDS = [{ name: "points", label: "team.form.points" }]',
  'throw new Error("This needs a session")',
  'navigation.navigate("SignIn")',
])("%s is allowed", (code) => {
  expect(findLiterals({ file: "a.tsx", code })).toEqual([]);
});
