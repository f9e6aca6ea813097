import type { Member, Routine } from "@shiftpoints/contract";
import { daysBetween, type LocalDate } from "@shiftpoints/rules";

import { takeBackCover } from "../../data/writes/cover";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { dateRange } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";
import { Text } from "../common/text/Text";
import { namesOf } from "./describeRoutine";

type Spell = Routine["covers"][number] & { until: LocalDate };

/** Joins the dates on which one person stands in for another, if they are at most a week apart. */
function spellsOf(covers: Routine["covers"]): Spell[] {
  const spells: Spell[] = [];
  for (const cover of covers) {
    const running = spells.find(
      ({ assigneeId, forUserId, until }) =>
        forUserId !== null &&
        forUserId === cover.forUserId &&
        assigneeId === cover.assigneeId &&
        daysBetween(until, cover.date) <= 7,
    );
    if (running) running.until = cover.date;
    else spells.push({ ...cover, until: cover.date });
  }
  return spells;
}

type Props = { routine: Routine; members: readonly Member[] };

/** Who covers a routine and when, each with a way to take it back. */
export function RoutineCovers({ routine, members }: Props) {
  const t = useT();
  const workspace = useWorkspace();
  const today = useToday();
  const { run, error } = useWrite();

  function describe({ assigneeId, forUserId, date, until }: Spell) {
    const name = namesOf([assigneeId], members);
    const dates = dateRange({ from: date, to: until }, today);
    return forUserId && forUserId !== assigneeId
      ? t("routines.cover.byFor", { name, missing: namesOf([forUserId], members), dates })
      : t("routines.cover.by", { name, dates });
  }

  async function takeBack(spell: Spell) {
    const message = t("routines.cover.takeBackWarning", { cover: describe(spell) });
    if (!(await confirm({ title: t("routines.cover.takeBackQuestion"), message }))) return;
    const which = { ...spell, forUserId: spell.forUserId ?? undefined };
    await run(async () => {
      await takeBackCover(workspace, routine.id, which);
      showToast(t("routines.cover.takenBack"));
    });
  }

  const action = t("routines.cover.takeBack");
  return (
    <View>
      {spellsOf(routine.covers).map((spell) => (
        <View key={`${spell.date} ${spell.forUserId}`} className="flex-row items-center gap-2">
          <Text variant="small" className="flex-1">
            {describe(spell)}
          </Text>
          <Button
            kind="quiet"
            label={action}
            name={t("board.named", { action, subject: describe(spell) })}
            onPress={() => takeBack(spell)}
          />
        </View>
      ))}
      <Banner message={error} />
    </View>
  );
}
