import type { Team } from "@shiftpoints/contract";
import { dateAt } from "@shiftpoints/rules";

import { useAtWork, useToday } from "../../hooks/SessionContext";
import { shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";

/** Nobody reads a small company's server log, so its managers are told here. */
export function BackupsStopped({ stopped }: { stopped: Team["backupsStopped"] }) {
  const t = useT();
  const { company } = useAtWork();
  const today = useToday();
  if (!stopped) return null;

  const lastDate = stopped.lastAt && dateAt(Date.parse(stopped.lastAt), company.timeZone);
  const message = lastDate
    ? t("team.backups.stopped", { date: shortDate(lastDate, today) })
    : t("team.backups.neverMade");
  return <Banner message={message} />;
}
