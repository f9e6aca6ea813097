import { requestTo } from "../data/http/request";
import type { Workspace } from "../data/session/workspace";
import { createPushCollector } from "./pushCollector";

/** Gives a function that asks for the waiting pushes and shows them. It never rejects. */
export function collectingPushes(workspace: Workspace) {
  const collector = createPushCollector(workspace, collect);

  async function collect(): Promise<void> {
    const query = await collector.cursor();
    if (!query) return;
    const answer = await workspace.send(requestTo("GET /pushes", { query })).catch(() => undefined);
    if (answer) await collector.receive(answer.data);
  }

  return collect;
}
