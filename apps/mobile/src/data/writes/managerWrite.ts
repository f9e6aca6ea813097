import type { Day, UserId } from "@shiftpoints/contract";
import { presentAt } from "@shiftpoints/rules";

import { isSame, type Resource } from "../http/copy";
import type { Request } from "../http/request";
import type { Workspace } from "../session/workspace";

/** Ways to write what the server said at `heardAt` into the answers that the phone holds. */
export function amendments({ account, browsed, weeks, weekAt, zone }: Workspace, heardAt: number) {
  return {
    present: presentAt(heardAt, zone),

    resource: <Data>(resource: Resource<Data>, change: (data: Data) => Data) =>
      browsed.amend(resource, change),

    /** Changes days in every week in memory. `ownerId` is the user whose day it is. */
    days: (change: (day: Day, ownerId: UserId) => Day) =>
      Promise.all(
        Object.values(weeks.getState()).map(({ start, memberId, days, earlierDays }) => {
          const changeAll = (held: Day[]) =>
            held.map((day) => change(day, memberId ?? account.userId));
          const all = [...earlierDays, ...days];
          if (isSame(all, changeAll(all))) return undefined;
          return weekAt(start, memberId).amend(
            (week) => ({
              ...week,
              days: changeAll(week.days),
              earlierDays: changeAll(week.earlierDays),
            }),
            heardAt,
          );
        }),
      ),
  };
}

export type Amend = ReturnType<typeof amendments>;

/**
 * Sends a manager's change and has `show` write its answer into what the phone holds, so that the
 * next screen is right without waiting. Everything is then fetched again, also after a failure:
 * a refusal shows that we are behind, and an unanswered change may have been made.
 */
export async function managerWrite<Data>(
  workspace: Workspace,
  request: Request<Data>,
  show?: (data: Data, amend: Amend) => Promise<unknown>,
): Promise<Data> {
  try {
    const { data, serverTime } = await workspace.send(request);
    // The change is made, even if the cache cannot take it.
    await show?.(data, amendments(workspace, serverTime)).catch(() => undefined);
    return data;
  } finally {
    workspace.refetchAll();
  }
}

/** The list with `item` in place of the one that has its id, or else at its end. */
export const withItem = <Item extends { id: string }>(list: Item[], item: Item): Item[] =>
  list.some(({ id }) => id === item.id)
    ? list.map((held) => (held.id === item.id ? item : held))
    : [...list, item];
