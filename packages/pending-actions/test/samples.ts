import { createDrain, createQueue, planCompletion } from "..";

export const NOW = Date.parse("2027-01-06T12:00:00.000Z");

export const taskOf = (id: string, fields = {}) => ({
  id,
  companyId: "company",
  title: `Task ${id}`,
  description: "",
  typeId: "type",
  date: "2027-01-06",
  dueThrough: "2027-01-06",
  points: 20,
  status: "assigned",
  note: null,
  givenAt: "2027-01-01T08:00:00.000Z",
  updatedAt: "2027-01-01T08:00:00.000Z",
  reopenedAt: null,
  completedAt: null,
  ...fields,
});

export const dayOf = (tasks, fields = {}) => ({
  date: "2027-01-06",
  tasks,
  excused: [],
  revision: 1,
  ...fields,
});

/** Ana's queue on a storage in memory, with a server that says what `answer` gives. */
export function openQueue(stored = {}) {
  const items = new Map<string, string>(Object.entries(stored));
  const queue = createQueue({
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      removeItem: async (key) => void items.delete(key),
      getAllKeys: async () => [...items.keys()],
    },
    prefix: "shiftpoints.queue.ana.",
    onChange() {},
  });
  const clock = { now: NOW };
  const server = { answer: (_action) => ({ outcome: "done" }) };
  const sent = [];
  const parts = {
    queue,
    async send(action) {
      sent.push(action);
      return server.answer(action);
    },
    now: () => clock.now,
    alone: (work) => work(),
    isOpen: () => true,
  };
  /** Drains, and gives the actions that were sent. */
  const senderOf = (drain) => async (options?) => {
    await drain(options);
    return sent.splice(0);
  };
  let ids = 0;

  return {
    queue,
    items,
    clock,
    server,

    complete(seen, note = null, known = {}) {
      const tap = { id: `new${++ids}`, seen, note, tappedAt: clock.now, zone: "UTC", ...known };
      return queue.add((held) => planCompletion(tap, held));
    },

    send: senderOf(createDrain(parts)),
    sendLast: senderOf(createDrain({ ...parts, takesLast: true })),
  };
}
