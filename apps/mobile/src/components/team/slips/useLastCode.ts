import type { Member } from "@shiftpoints/contract";

import { useToday, useWorkspace } from "../../../hooks/SessionContext";
import { moment } from "../../../strings/format";
import { shownName } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";

/** Says who made a member's newest sign-in code, and when. */
export function useLastCode() {
  const t = useT();
  const { zone } = useWorkspace();
  const today = useToday();
  return ({ lastSignInLink: last }: Member) =>
    last &&
    t("slips.list.lastCode", {
      name: shownName(last.madeBy),
      when: moment(Date.parse(last.at), zone, today),
    });
}
