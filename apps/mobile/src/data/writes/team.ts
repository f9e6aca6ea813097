import type {
  Member,
  MemberChangeRequest,
  ShiftsRequest,
  Team,
  UserId,
} from "@shiftpoints/contract";
import { shiftOn } from "@shiftpoints/rules";

import type { Resource } from "../answers/resource";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { type Amend, managerWrite } from "./managerWrite";

/** The members, with this week's rates. For managers only. */
export const teamResource: Resource<Team> = {
  key: "team",
  ...requestTo("GET /team", { query: {} }),
};

/** People join and complete tasks at any moment, so no answer counts as fresh here. */
export function checkTeam({ answers }: Workspace) {
  // A failure is shown from the resource's own error.
  answers.client.query({ ...answers.options(teamResource), staleTime: 0 }).catch(() => undefined);
}

export async function createInvite({ send }: Workspace) {
  const { data } = await send(requestTo("POST /invites", { body: {} }));
  return data;
}

const showMember = (amend: Amend, userId: UserId, change: Partial<Member>) =>
  amend.resource(teamResource, (team) => ({
    ...team,
    members: team.members.map((held) => (held.userId === userId ? { ...held, ...change } : held)),
  }));

export const changeMember = (workspace: Workspace, userId: UserId, body: MemberChangeRequest) =>
  managerWrite(
    workspace,
    requestTo("PATCH /team/{userId}", { params: { userId }, body }),
    (member, amend) => showMember(amend, userId, member),
  );

export const saveShifts = (workspace: Workspace, body: ShiftsRequest) =>
  managerWrite(workspace, requestTo("PUT /shifts", { body }), ({ shifts }, amend) =>
    Promise.all([
      showMember(amend, body.userId, { shifts }),
      amend.days((day, ownerId) =>
        ownerId === body.userId ? { ...day, shift: shiftOn(day.date, shifts) } : day,
      ),
    ]),
  );
