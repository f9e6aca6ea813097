/** Makes up what a manager asks of a task. No label comes twice, so no change leads back to an earlier list. */
export function createAskedProof({ record, dice }) {
  let labels = 0;

  function newStep() {
    const kind = dice.pick(["check", "number", "number", "photo", "photo"]);
    const step = { id: `step${++labels}`, kind, label: `Step ${labels}` };
    return kind === "number" ? { ...step, unit: "°C", min: 0, max: 5 } : step;
  }

  /** It keeps its id, as in the editor. */
  const reworded = (step) =>
    step.kind === "number"
      ? { ...step, max: step.max + 0.125 }
      : { ...step, label: `Step ${++labels}` };

  return {
    /** The fields for a new task, or for a routine's new item. */
    forNewWork: () =>
      record.asksForProof && {
        steps: Array.from({ length: dice.pick([0, 1, 2, 3, 3]) }, newStep),
        notBefore: dice.chance(0.15),
        needsCheck: dice.chance(0.5),
      },

    changeSteps([first, ...others] = []) {
      if (!first) return [newStep()];
      const changes = [
        [reworded(first), ...others],
        [reworded(first), ...others],
        [first, ...others, newStep()],
        others,
      ];
      return dice.pick(changes.filter((steps) => steps.length > 0));
    },
  };
}
