import type { GroupId, InviteCode } from "@shiftpoints/contract";
import { useState } from "react";

import { createInvite } from "../../data/writes/company";
import { checkTeam } from "../../data/writes/team";
import { useOversight, useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { useT } from "../../strings/useT";
import { GroupPicker } from "../common/member/GroupField";
import { InviteSheet } from "./InviteSheet";

/** Makes an invite code and shows it. Where there are groups, it first asks which one it is for. */
export function useNewInvite() {
  const t = useT();
  const workspace = useWorkspace();
  const { groups } = useOversight();
  const { run, isBusy, error } = useWrite();
  const [isChoosing, setIsChoosing] = useState(false);
  const [invite, setInvite] = useState<InviteCode>();

  const createFor = (groupId: GroupId | null) =>
    run(() => createInvite(workspace, groupId).then(setInvite));

  function close() {
    setInvite(undefined);
    // Someone may have joined with it meanwhile.
    checkTeam(workspace);
  }

  return {
    isBusy,
    error,
    create: () => (groups.length > 0 ? setIsChoosing(true) : createFor(null)),
    sheet: isChoosing ? (
      <GroupPicker
        title={t("groups.inviteInto")}
        savesAtOnce
        onChange={createFor}
        onClose={() => setIsChoosing(false)}
      />
    ) : (
      invite && <InviteSheet invite={invite} onClose={close} />
    ),
  };
}
