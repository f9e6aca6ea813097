import { MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { beforeEach } from "vitest";

export const FRIDGE = {
  id: "fridge",
  kind: "number",
  label: "Fridge",
  unit: "°F",
  min: 33,
  max: 41,
};
export const FREEZER = { id: "freezer", kind: "number", label: "Freezer", unit: "°F", max: 0 };

/** Two managers and two employees, each with a phone, made afresh for every test. */
export function crewOf(api) {
  const crew = {
    maria: null,
    luis: null,
    ana: null,
    ben: null,
    report: (fields = {}, person = crew.ana) =>
      api.ok(person, "POST /problems", { text: "The sink leaks", ...fields }),
    problems: async (person = crew.maria) => (await api.ok(person, "GET /problems")).problems,
    onBoard: async () => (await api.ok(crew.maria, "GET /board")).problems,
    close: (problem, body = {}, person = crew.maria) =>
      api.call(person, `POST /problems/${problem.id}/close`, body),
    remove: (person) => api.ok(crew.maria, `PATCH /team/${person.userId}`, { active: false }),
    /** Her pushes about problems and flags. */
    async pushes(person) {
      const { pushes } = await api.ok(person, `GET /pushes?installationId=${person.userId}`);
      return pushes.filter(({ about }) => /^(problem|flagged)/.test(about));
    },
    /** The time of a tap that then waits on her phone. */
    tapNow() {
      const at = toInstant(api.clock.now() + MINUTE_MS);
      api.clock.advance(2 * MINUTE_MS);
      return at;
    },
  };

  beforeEach(async () => {
    const { maria, ana } = await api.team();
    const [luis, ben] = [await api.hire(maria, "Luis"), await api.hire(maria, "Ben")];
    await api.ok(maria, `PATCH /team/${luis.userId}`, { role: "manager" });
    Object.assign(crew, { maria, luis, ana, ben });
    for (const person of [maria, luis, ana, ben]) {
      const phone = { installationId: person.userId, platform: "web", pushHandle: "handle" };
      await api.ok(person, "PUT /devices", phone);
    }
  });
  return crew;
}
