import { phraseOfFault, ROUTES } from "@shiftpoints/contract";
import { LANGUAGES, say } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import { expect, test } from "vitest";

const requests = Object.values(ROUTES)
  .flatMap((route) => [route.body, route.query])
  .filter((schema) => schema?.shape);

const messages = new Set(
  requests.flatMap((schema) =>
    [undefined, "", "x".repeat(5000), -1, [], [{}], {}].flatMap((value) => {
      const input = Object.fromEntries(Object.keys(schema.shape).map((field) => [field, value]));
      return (
        schema
          .safeParse(input, { error: () => "zod" })
          .error?.issues.map(({ message }) => message) ?? []
      );
    }),
  ),
);
messages.delete("zod");

test("no schema gives a sentence", () => {
  expect(messages.size).toBeGreaterThan(50);
  expect([...messages].filter((message) => !phraseOfFault(message))).toEqual([]);
});

test.each(LANGUAGES)("every fault is a whole sentence in %s", (language) => {
  const sentences = [...messages].map((each) => say(translatorFor(language), phraseOfFault(each)));

  expect(sentences.filter((text) => /{{|\$t|validation\.|field\./.test(text))).toEqual([]);
});
