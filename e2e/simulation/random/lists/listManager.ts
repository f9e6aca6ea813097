const FRIDGE = { id: "fridge", kind: "number", label: "Fridge", min: 0, max: 5 };
const SHELF = { id: "shelf", kind: "photo", label: "Shelf" };

/** Makes the list, and changes it under the two who work on it. */
export function createListManager({ world, workers, record, dice }) {
  const { asManager, dateIn } = record;
  const routineId = world.newId();
  let wordings = 0;

  const newItem = () => ({
    title: `Item ${++wordings}`,
    typeId: world.maria.taskTypes[0].id,
    start: "23:20",
    durationMin: 30,
    points: dice.pick([5, 20]),
    steps: dice.pick([[], [], [FRIDGE], [FRIDGE, SHELF]]),
    needsCheck: true,
  });

  /** Their own tasks never change, so that any other change of a rate or a bonus is the list's. */
  async function plan() {
    for (const { person } of workers) {
      for (let count = dice.below(3); count > 0; count--) {
        await world.assign(person, { title: `Own ${++wordings}`, date: dateIn(dice.below(2)) });
      }
    }
    await world.ok(world.maria, "POST /routines", {
      id: routineId,
      name: "Closing",
      mode: "anyone",
      assigneeIds: workers.map(({ person }) => person.userId),
      repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7] },
      from: dateIn(0),
      until: dateIn(2),
      overnight: dice.chance(0.4),
      items: Array.from({ length: 3 + dice.below(3) }, newItem),
    });
  }

  /** Most often one that is completed. */
  const anyTaskId = () =>
    (dice.chance(0.8) && dice.pick([...record.holders.keys()])) || dice.pick(record.taps)?.seen.id;
  const lastTappedId = () => record.taps.at(-1)?.seen.id;

  async function undo(verb: string, body?) {
    const id = anyTaskId();
    if (id) await asManager(`POST /tasks/${id}/${verb}`, body, () => record.noteReopening(id));
  }

  async function edit(change) {
    const id = lastTappedId();
    if (id) await asManager(`PATCH /tasks/${id}`, change);
  }

  const setPaused = (paused: boolean) => asManager(`PATCH /routines/${routineId}`, { paused });

  const setAway = (some, away: boolean) =>
    asManager("PUT /rota", {
      days: some.map(({ person }) => ({ userId: person.userId, date: dateIn(0), away })),
    });

  return {
    plan,
    steps: {
      reopen: [12, () => undo("reopen")],
      sendBack: [6, () => undo("check", { passed: false, note: "Once more" })],
      changePoints: [3, () => edit({ points: 1 + dice.below(99) })],
      rewrite: [4, () => edit({ description: `Wording ${++wordings}` })],
      pause: [4, () => setPaused(true)],
      resume: [14, () => setPaused(false)],
      markAway: [3, () => setAway([dice.pick(workers)], true)],
      markBack: [8, () => setAway(workers, false)],
    },
  };
}
