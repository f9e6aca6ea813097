import type { Member } from "@shiftpoints/contract";
import { useState } from "react";

import { type LooseEnds, readLooseEnds, standingOf } from "../../../data/writes/departure";
import { useAtWork } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { DepartureSheet } from "./DepartureSheet";

/** Removes a colleague, or without one leaves the company. The last manager is told at once. */
export function DepartureButton({ removed }: { removed?: Member }) {
  const t = useT();
  const atWork = useAtWork();
  const { run, isBusy, error } = useWrite();
  const [looseEnds, setLooseEnds] = useState<LooseEnds>();
  const goingId = removed?.userId ?? atWork.user.id;
  const mustStay = looseEnds?.members && standingOf(looseEnds.members, goingId) === "lastManager";

  return (
    <>
      <Banner message={error ?? (mustStay ? t("people.standing.lastManager") : undefined)} />
      <Button
        kind="danger"
        label={t(removed ? "team.member.remove.action" : "people.leave.action")}
        isBusy={isBusy}
        onPress={() => run(() => readLooseEnds(atWork, goingId).then(setLooseEnds))}
      />
      {looseEnds && !mustStay && (
        <DepartureSheet
          removed={removed}
          looseEnds={looseEnds}
          onClose={() => setLooseEnds(undefined)}
        />
      )}
    </>
  );
}
