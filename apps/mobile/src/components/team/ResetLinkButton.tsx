import { type Member, PAGES, type ResetLink } from "@shiftpoints/contract";
import { useState } from "react";

import { createResetLink } from "../../data/writes/team";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { useServerLink } from "../../hooks/useConnection";
import { useWrite } from "../../hooks/useWrite";
import { moment } from "../../strings/format";
import { personName } from "../../strings/personName";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Sheet } from "../common/sheet/Sheet";
import { Text } from "../common/text/Text";
import { LinkToPassOn } from "./LinkToPassOn";

type SheetProps = { name: string; reset: ResetLink; onClose: () => void };

function ResetLinkSheet({ name, reset, onClose }: SheetProps) {
  const t = useT();
  const link = useServerLink(PAGES.reset(reset.token));
  const when = moment(Date.parse(reset.expiresAt), useWorkspace().zone, useToday());
  return (
    <Sheet title={t("people.reset.title", { name })} onClose={onClose}>
      <Text tone="muted">{t("people.reset.terms", { name, when })}</Text>
      <LinkToPassOn link={link} message={t("people.reset.message", { link, when })} />
      <Button kind="secondary" label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}

/** For an employee who has forgotten their password. */
export function ResetLinkButton({ member }: { member: Member }) {
  const t = useT();
  const workspace = useWorkspace();
  const { run, isBusy, error } = useWrite();
  const [reset, setReset] = useState<ResetLink>();
  return (
    <>
      <Banner message={error} />
      <Button
        kind="secondary"
        label={t("people.reset.action")}
        isBusy={isBusy}
        onPress={() => run(() => createResetLink(workspace, member.userId).then(setReset))}
      />
      {reset && (
        <ResetLinkSheet
          name={personName(member)}
          reset={reset}
          onClose={() => setReset(undefined)}
        />
      )}
    </>
  );
}
