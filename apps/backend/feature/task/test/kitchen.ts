import { MINUTE_MS, toInstant } from "@shiftpoints/rules";

import { createHotel } from "../../routine/test/hotel";

export const FRIDGE = {
  id: "fridge",
  kind: "number",
  label: "Fridge",
  unit: "°F",
  min: 33,
  max: 41,
};
export const DOOR = { id: "door", kind: "check", label: "Door shut" };
export const STEPS = [FRIDGE, DOOR];
export const NEW_STEPS = [{ ...FRIDGE, label: "Walk-in", max: 38 }];

export const answers = (value = 37) => [
  { stepId: "fridge", value },
  { stepId: "door", done: true },
];

/** The hotel's people, with shortcuts for work that has steps. */
export async function createKitchen(api) {
  const hotel = await createHotel(api);
  const { maria } = hotel;
  return {
    ...hotel,
    read: ({ id }, reader = maria) => api.ok(reader, `GET /tasks/${id}`),
    edit: ({ id }, fields) => api.ok(maria, `PATCH /tasks/${id}`, fields),
    reopen: ({ id }) => api.ok(maria, `POST /tasks/${id}/reopen`),
    tap: (person, { id }, body = {}) => api.call(person, `POST /tasks/${id}/complete`, body),
    settle: (action, tasks, reason?) =>
      api.ok(maria, "POST /tasks/settle", {
        action,
        reason,
        tasks: tasks.map(({ id }) => ({ id })),
      }),

    async eventsOf({ id }, kind, reader = maria) {
      const { events } = await api.ok(reader, `GET /tasks/${id}/history`);
      return events.filter((event) => event.kind === kind);
    },

    /** Ticks a task now, on a phone without signal. Gives the function that sends it. */
    tickOffline(person, { id }, fields = {}) {
      api.clock.advance(MINUTE_MS);
      const completedAt = toInstant(api.clock.now());
      api.clock.advance(MINUTE_MS);
      const body = { completedAt, actionId: `tap ${completedAt}`, ...fields };
      return () => api.call(person, `POST /tasks/${id}/complete`, body);
    },
  };
}
