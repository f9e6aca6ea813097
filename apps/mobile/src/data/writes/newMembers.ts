import { type GroupId, type Member, type UserId, userIdSchema } from "@shiftpoints/contract";
import type { Language } from "@shiftpoints/i18n";
import { unionBy } from "es-toolkit/array";

import { newId } from "../../device/newId";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { managerWrite } from "./managerWrite";
import { teamResource } from "./team";

type Named = { displayName: string; language: Language };
type NewMember = Named & { id: UserId };

/** For one form. A name keeps its id from try to try, so a lost answer adds nobody twice. */
export function createMemberIds() {
  const ids = new Map<string, UserId>();
  return (people: Named[]): NewMember[] =>
    people.map((person, index) => {
      const earlier = people
        .slice(0, index)
        .filter((each) => each.displayName === person.displayName);
      const key = `${earlier.length} ${person.displayName}`;
      const id = ids.get(key) ?? userIdSchema.parse(newId());
      ids.set(key, id);
      return { ...person, id };
    });
}

export const addMembers = (workspace: Workspace, people: NewMember[], groupId: GroupId | null) =>
  managerWrite(
    workspace,
    requestTo("POST /team/batch", { body: { people, groupId } }),
    (added, amend) =>
      amend.resource(teamResource, (team) => ({
        ...team,
        members: unionBy(team.members, added.members, ({ userId }) => userId),
      })),
  );

export const awaitsSignIn = (member: Member) => member.active && member.awaitsSignIn === true;

/** Ends the member's earlier link. */
export async function createSignInLink({ send }: Workspace, userId: UserId) {
  const { data } = await send(
    requestTo("POST /team/{userId}/sign-in-link", { params: { userId } }),
  );
  return data;
}
