import type { InviteCode, Member, MemberChangeRequest, Task, UserId } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { requestTo } from "../http/request";
import type { AtWork, Session } from "../session/session";
import type { Workspace } from "../session/workspace";
import { changeMember } from "./team";

/** Whether this member is the company's last manager, and if so whether anybody else is left. */
export function standingOf(members: readonly Member[], userId: UserId) {
  const others = members.filter((member) => member.active && member.userId !== userId);
  if (others.some((member) => member.role === "manager")) return undefined;
  return others.length > 0 ? "lastManager" : "alone";
}

/** What a member's going would leave behind. */
export type LooseEnds = {
  /** Open and planned, but for those that a routine passes down its own list. */
  tasks: Task[];
  /** The tasks of those routines that list someone else too. */
  routineTaskCount: number;
  soleRoutineNames: string[];
  /** The dates on which a successor would have work of hers, in order. */
  dates: LocalDate[];
  /** The codes with which a removed person could return under another address. */
  invites: InviteCode[];
  /** The whole team. Null for an employee, who may not see it. */
  members: Member[] | null;
};

/** Always from the server: a copy could hide a task that is about to be excused. */
export async function readLooseEnds(
  { workspace: { send }, user, membership }: AtWork,
  userId: UserId,
): Promise<LooseEnds> {
  const [open, valid, team] = await Promise.all([
    send(requestTo("GET /open-tasks", { query: { userId } })),
    userId === user.id ? undefined : send(requestTo("GET /invites")),
    membership.role === "manager" ? send(requestTo("GET /team", { query: {} })) : undefined,
  ]);
  const tasks = open.data.tasks.filter((task) => !task.routineItemId);
  const { soleRoutines } = open.data;
  const forSuccessor = open.data.tasks.filter(
    (task) => !task.routineItemId || soleRoutines.some(({ id }) => id === task.routineId),
  );
  return {
    tasks,
    routineTaskCount: open.data.tasks.length - forSuccessor.length,
    soleRoutineNames: soleRoutines.map(({ name }) => name),
    dates: [...new Set(forSuccessor.map((task) => task.dueThrough))].sort(),
    invites: valid?.data.invites ?? [],
    members: team?.data.members ?? null,
  };
}

export function removeMember(
  workspace: Workspace,
  { userId, role, active }: Member,
  choices: Pick<MemberChangeRequest, "handOnTo" | "revokeInvites">,
) {
  return changeMember(workspace, userId, { active: false, ...choices, seen: { role, active } });
}

export async function leaveCompany(
  session: Session,
  { account, workspace, user }: AtWork,
  handOnTo?: UserId,
) {
  await workspace.send(requestTo("POST /me/leave", { query: { handOnTo } }));
  await session.update(account, { user, membership: null, company: null });
}
