import { isolated, type Member, type UserId } from "@shiftpoints/contract";
import { useState } from "react";

import { session } from "../../../data/session/appSession";
import {
  type LooseEnds,
  leaveCompany,
  removeMember,
  standingOf,
} from "../../../data/writes/departure";
import { useAtWork } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { personName } from "../../../strings/personName";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { SwitchRow } from "../form/SwitchRow";
import { Sheet } from "../sheet/Sheet";
import { showToast } from "../sheet/Toast";
import { Text } from "../text/Text";
import { DepartingTasks } from "./DepartingTasks";
import { SuccessorField } from "./SuccessorField";
import { UnsentWorkWarning } from "./UnsentWorkWarning";

type Props = {
  /** Who is being removed. Without one, the user is leaving. */
  removed?: Member;
  looseEnds: LooseEnds;
  onClose: () => void;
};

/** Asks before someone leaves or is removed, and shows what becomes of their work. */
export function DepartureSheet({ removed, looseEnds, onClose }: Props) {
  const t = useT();
  const atWork = useAtWork();
  const { workspace, user, company } = atWork;
  const { tasks, routineTaskCount, soleRoutineNames, dates, invites, members } = looseEnds;
  const goingId = removed?.userId ?? user.id;
  const [successorId, setSuccessorId] = useState<UserId>();
  const [revokes, setRevokes] = useState(false);
  const { run, isBusy, error } = useWrite();

  const title = removed
    ? t("team.member.remove.question", { name: personName(removed) })
    : t("people.leave.question", { company: company.name });
  const colleagues = members?.filter(({ active, userId }) => active && userId !== goingId) ?? [];
  const standing = members && standingOf(members, goingId);

  async function depart() {
    if (!removed) return leaveCompany(session, atWork, successorId);
    await removeMember(workspace, removed, { handOnTo: successorId, revokeInvites: revokes });
    onClose();
    showToast(t("team.member.remove.done", { name: removed.displayName }));
  }

  const wayBack = t(user.email === null ? "slips.account.leaveWarning" : "people.leave.warning");
  const leaveWarning = standing === "alone" ? t("people.standing.alone") : wayBack;
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{removed ? t("team.member.remove.warning") : leaveWarning}</Text>
      {!removed && <UnsentWorkWarning />}
      {tasks.length > 0 && (
        <DepartingTasks
          heading={t("people.departure.tasks", { count: tasks.length })}
          tasks={tasks}
        />
      )}
      {soleRoutineNames.length > 0 && (
        <Text>
          {t(successorId ? "people.departure.soleHandedOn" : "people.departure.sole", {
            count: soleRoutineNames.length,
            names: soleRoutineNames.map(isolated).join(", "),
          })}
        </Text>
      )}
      {tasks.length + soleRoutineNames.length > 0 && colleagues.length > 0 && (
        <SuccessorField
          colleagues={colleagues}
          dates={dates}
          value={successorId}
          onChange={setSuccessorId}
        />
      )}
      {tasks.length > 0 && !successorId && (
        <Text variant="small" tone="muted">
          {t("people.departure.excused")}
        </Text>
      )}
      {routineTaskCount > 0 && (
        <Text variant="small" tone="muted">
          {t("people.departure.routines", { count: routineTaskCount })}
        </Text>
      )}
      {invites.length > 0 && (
        <SwitchRow
          label={t("people.departure.revoke", { count: invites.length })}
          hint={t("people.departure.revokeHint")}
          value={revokes}
          onChange={setRevokes}
        />
      )}
      <Banner message={error} />
      <Button
        label={t("common.confirm")}
        isBusy={isBusy}
        onPress={() => run(depart)}
        className="mt-1"
      />
      <Button kind="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
