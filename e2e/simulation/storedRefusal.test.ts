import { afterEach, expect, test } from "vitest";

import { ApiRefusal } from "../../apps/mobile/src/data/http/apiError";
import { resultOfError } from "../../apps/mobile/src/data/queue/resultOfError";
import { describeRefusal } from "../../apps/mobile/src/strings/describeNews";
import { showLanguage } from "../../apps/mobile/src/strings/i18n";

afterEach(() => showLanguage("en"));

test.each([
  ["notFound.Task", "Task not found", "No se encontró la tarea"],
  ["refusal.ofALaterRelease", "Something new", "Something new"],
])("a refusal for %s is read after a change of language", async (code, message, inSpanish) => {
  const error = { code: "not_found", message, phrases: [{ code }] };
  const { refusal } = resultOfError(new ApiRefusal(404, { error }));

  await showLanguage("es");

  expect(describeRefusal(refusal)).toBe(inSpanish);
});
