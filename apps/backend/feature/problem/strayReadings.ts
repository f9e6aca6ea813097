import type { Task } from "@shiftpoints/contract";
import { answersOtherSteps } from "@shiftpoints/rules";

import type { Services } from "../../lib/services";
import { keepFinding } from "./tapFindings";

/**
 * Without `seen`, an answer to a step that the task no longer has is dropped. If it is a bad reading,
 * its problem opens all the same.
 */
export function keepStrayReadings(
  services: Pick<Services, "database" | "clock">,
  { id, steps = [] }: Pick<Task, "id" | "steps">,
  tap: Parameters<typeof keepFinding>[2],
) {
  const results = tap.results?.filter((result) => answersOtherSteps(steps, [result]));
  return results?.length ? keepFinding(services, id, { ...tap, results }) : undefined;
}
