import type { AssignTaskRequest, StepRequest } from "@shiftpoints/contract";
import type { Step } from "@shiftpoints/rules";

import { digestOf } from "../lib/secrets";

const ID_LENGTH = 10;

function withoutBlanks({ kind, label, unit, min, max }: StepRequest): Omit<Step, "id"> {
  return {
    kind,
    label,
    ...(unit && { unit }),
    ...(min != null && { min }),
    ...(max != null && { max }),
  };
}

/**
 * A step that comes without an id gets one made from what it asks. So the same list sent again
 * changes nothing, and an answer cannot land on a step that was reworded since.
 */
function withIds(requests: StepRequest[]): Step[] {
  const taken = new Set(requests.map(({ id }) => id));
  return requests.map((request) => {
    const asked = withoutBlanks(request);
    if (request.id) return { id: request.id, ...asked };

    const digest = digestOf(JSON.stringify(asked)).slice(0, ID_LENGTH);
    let id = digest;
    for (let twin = 2; taken.has(id); twin++) id = `${digest}-${twin}`;
    taken.add(id);
    return { id, ...asked };
  });
}

type Asked = Pick<AssignTaskRequest, "steps" | "notBefore" | "needsCheck">;

/** What a request or a routine's item asks beyond the tap, as a task stores it. */
export const askedProof = ({ steps, notBefore = false, needsCheck = false }: Asked) => ({
  steps: steps?.length ? withIds(steps) : null,
  notBefore,
  needsCheck,
});
