import type { Member, UserId } from "@shiftpoints/contract";
import { useState } from "react";

import { checkTeam } from "../../../data/writes/team";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import type { Slip } from "./slipsHtml";
import { useSlips } from "./useSlips";

/** Each person's code is made once here, so that showing it does not end a slip just printed. */
export function useSlipList(people: Member[]) {
  const workspace = useWorkspace();
  const { mayHoldCode, confirmNewCode, make, print } = useSlips();
  const { run, isBusy, error } = useWrite();
  const [made, setMade] = useState<Record<UserId, Slip>>({});
  const [ticks, setTicks] = useState<Record<UserId, boolean>>({});
  const [shown, setShown] = useState<Slip>();

  // A slip that was handed out earlier is replaced only on purpose.
  const isChosen = (member: Member) =>
    ticks[member.userId] ?? (member.userId in made || !mayHoldCode(member));
  const chosen = people.filter(isChosen);

  async function slipFor(member: Member) {
    const slip = made[member.userId] ?? (await make(member));
    setMade((before) => ({ ...before, [member.userId]: slip }));
    return slip;
  }

  async function show(member: Member) {
    if (!(member.userId in made || (await confirmNewCode(member)))) return;
    setShown(await slipFor(member));
    checkTeam(workspace);
  }

  async function printChosen() {
    const slips: Slip[] = [];
    for (const member of chosen) slips.push(await slipFor(member));
    checkTeam(workspace);
    await print(slips);
  }

  return {
    isChosen,
    count: chosen.length,
    toggle: (member: Member) => setTicks({ ...ticks, [member.userId]: !isChosen(member) }),
    show: (member: Member) => run(() => show(member)),
    printChosen: () => run(printChosen),
    sheet: shown && { slip: shown, onPrint: print, onClose: () => setShown(undefined) },
    isBusy,
    error,
  };
}
