import type { Member, Routine } from "@shiftpoints/contract";
import { useState } from "react";

import { useToday } from "../../hooks/SessionContext";
import { shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { CoverSheet } from "../common/plan/CoverSheet";
import { Text } from "../common/text/Text";
import { namesOf } from "./describeRoutine";

type Props = { routine: Routine; absence: Routine["absences"][number]; members: readonly Member[] };

/** Someone whose own list nobody does while she is away, with a way to cover it. */
export function RoutineAbsence({ routine, absence: { userId, dates }, members }: Props) {
  const t = useT();
  const today = useToday();
  const [isCovering, setIsCovering] = useState(false);
  const [date] = dates;
  if (!date) return null;

  const action = t("board.actions.cover");
  const sentence = t("routines.cover.away", {
    name: namesOf([userId], members),
    date: shortDate(date, today),
    count: dates.length,
  });
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="small" className="flex-1">
        {sentence}
      </Text>
      <Button
        kind="quiet"
        label={action}
        name={t("board.named", { action, subject: `${routine.name}, ${sentence}` })}
        onPress={() => setIsCovering(true)}
      />
      {isCovering && (
        <CoverSheet
          problem={{ kind: "uncovered", routineId: routine.id, name: routine.name, date, userId }}
          offeredDates={dates}
          onClose={() => setIsCovering(false)}
        />
      )}
    </View>
  );
}
