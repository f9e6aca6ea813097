import type { Team } from "@shiftpoints/contract";
import type { Instant } from "@shiftpoints/rules";

import { useAtWork, useToday } from "../../hooks/SessionContext";
import { moment } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";

/** Only managers know what was entered in the hours that a restore took away. */
export function RestoredNotice({ restored }: { restored: Team["restored"] }) {
  const t = useT();
  const { company } = useAtWork();
  const today = useToday();
  if (!restored) return null;

  const inWords = (instant: Instant) => moment(Date.parse(instant), company.timeZone, today);
  const times = { backTo: inWords(restored.backTo), at: inWords(restored.at) };
  return <Banner tone="accent" message={t("team.backups.restored", times)} />;
}
