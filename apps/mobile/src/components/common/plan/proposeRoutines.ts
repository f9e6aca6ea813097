import { type LocalDate, nextRoutineDates } from "@shiftpoints/rules";

import type { RoutineValues } from "../../../data/writes/routines";
import { t } from "../../../strings/i18n";
import { describeRule } from "./describeRule";
import type { Proposal } from "./PreviewSheet";
import { routinesOfShares } from "./shares";

type Plan = {
  routine: Parameters<typeof routinesOfShares>[0];
  shares: Parameters<typeof routinesOfShares>[1];
  note: string | undefined;
  today: LocalDate;
  create: (routines: RoutineValues[]) => Promise<unknown>;
};

/** The preview of tasks that repeat: a routine for each person who has a share. */
export function proposeRoutines({ routine, shares, note, today, create }: Plan): Proposal {
  const routines = routinesOfShares(routine, shares);
  const [firstDate] = nextRoutineDates(routine, today, 1);
  const rule = describeRule(routine, today);
  return {
    when: firstDate === today ? `${rule}\n${t("routines.skipsEnded")}` : rule,
    note,
    shares,
    overnight: routine.overnight === true,
    saveLabel: t("routines.save", { count: routines.length }),
    save: () => create(routines),
  };
}
