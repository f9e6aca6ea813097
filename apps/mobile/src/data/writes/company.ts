import type { CompanyChangeRequest, GroupId, Invites } from "@shiftpoints/contract";

import { isRefusal } from "../http/apiError";
import type { Resource } from "../http/copy";
import { requestTo } from "../http/request";
import type { AtWork, Session } from "../session/session";
import type { Workspace } from "../session/workspace";
import { managerWrite } from "./managerWrite";

export const invitesResource: Resource<Invites> = { key: "invites", ...requestTo("GET /invites") };

export const createInvite = (workspace: Workspace, groupId: GroupId | null) =>
  managerWrite(workspace, requestTo("POST /invites", { body: { groupId } }), (invite, amend) =>
    amend.resource(invitesResource, ({ invites }) => ({
      invites: [invite, ...invites.filter(({ code }) => code !== invite.code)],
    })),
  );

export async function revokeInvite(workspace: Workspace, code: string) {
  const request = requestTo("DELETE /invites/{code}", { params: { code } });
  await managerWrite(workspace, request, (_, amend) =>
    amend.resource(invitesResource, ({ invites }) => ({
      invites: invites.filter((invite) => invite.code !== code),
    })),
  ).catch((error) => {
    // Another manager, or a try whose answer was lost, has revoked it already.
    if (!isRefusal(error, 404)) throw error;
  });
}

export async function changeCompany(session: Session, atWork: AtWork, body: CompanyChangeRequest) {
  const { account, workspace, user, membership } = atWork;
  const { data: company } = await workspace.send(requestTo("PATCH /company", { body }));
  await session.update(account, { user, membership, company });
}

export async function countOldPhotos(workspace: Workspace, days: number) {
  const request = requestTo("GET /company/old-photos", { query: { days: String(days) } });
  return (await workspace.send(request)).data;
}
