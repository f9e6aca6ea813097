import type { InviteCode } from "@shiftpoints/contract";
import { useState } from "react";

import { createInvite } from "../../data/writes/company";
import { checkTeam } from "../../data/writes/team";
import { useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";

/** Makes an invite code, and holds it while its sheet is open. */
export function useNewInvite() {
  const workspace = useWorkspace();
  const { run, isBusy, error } = useWrite();
  const [invite, setInvite] = useState<InviteCode>();
  return {
    invite,
    isBusy,
    error,
    create: () => run(() => createInvite(workspace).then(setInvite)),
    close() {
      setInvite(undefined);
      // Someone may have joined with it meanwhile.
      checkTeam(workspace);
    },
  };
}
