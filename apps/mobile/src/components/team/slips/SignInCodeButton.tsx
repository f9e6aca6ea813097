import type { Member } from "@shiftpoints/contract";
import { useState } from "react";

import { checkTeam } from "../../../data/writes/team";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { useT } from "../../../strings/useT";
import { Banner } from "../../common/control/Banner";
import { Button } from "../../common/control/Button";
import { Text } from "../../common/text/Text";
import { SlipSheet } from "./SlipSheet";
import type { Slip } from "./slipsHtml";
import { useLastCode } from "./useLastCode";
import { useSlips } from "./useSlips";

/** For someone who was added by name: her first code, or one for a new phone. */
export function SignInCodeButton({ member }: { member: Member }) {
  const t = useT();
  const workspace = useWorkspace();
  const { confirmNewCode, make, print } = useSlips();
  const lastCode = useLastCode()(member);
  const { run, isBusy, error } = useWrite();
  const [slip, setSlip] = useState<Slip>();

  async function show() {
    if (!(await confirmNewCode(member))) return;
    setSlip(await make(member));
    checkTeam(workspace);
  }

  return (
    <>
      <Banner message={error} />
      <Button
        kind="secondary"
        label={t("slips.code.action")}
        isBusy={isBusy}
        onPress={() => run(show)}
      />
      {lastCode ? (
        <Text variant="small" tone="muted" className="text-center">
          {lastCode}
        </Text>
      ) : null}
      {slip && <SlipSheet slip={slip} onPrint={print} onClose={() => setSlip(undefined)} />}
    </>
  );
}
