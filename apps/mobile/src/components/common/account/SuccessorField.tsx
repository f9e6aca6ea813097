import type { Member, UserId } from "@shiftpoints/contract";
import { type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { groupBy } from "es-toolkit/array";
import { useState } from "react";

import { useToday } from "../../../hooks/SessionContext";
import { useRota } from "../../../hooks/useRota";
import { shortDate } from "../../../strings/format";
import { personName } from "../../../strings/personName";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";
import { PickerField } from "../form/PickerField";
import { PeoplePicker, type PersonOption } from "../member/PeoplePicker";
import { useMemberOptions } from "../member/useMemberOptions";

const NOBODY = "";

type WeekProps = { successor: Member; weekStart: LocalDate; dates: LocalDate[] };

/** Names those of one week's dates on which the successor does not work. */
function AbsenceWarning({ successor, weekStart, dates }: WeekProps) {
  const t = useT();
  const today = useToday();
  const week = useRota(weekStart).data?.members.find(({ userId }) => userId === successor.userId);
  const absent = week?.days.filter(({ date, available }) => !available && dates.includes(date));
  if (!absent?.length) return null;
  const message = t("people.departure.absent", {
    name: personName(successor),
    dates: absent.map(({ date }) => shortDate(date, today)).join(", "),
  });
  return <Banner tone="accent" message={message} />;
}

type Props = {
  colleagues: Member[];
  /** Of the work, in order. The list shows shifts and loads for the first. */
  dates: LocalDate[];
  value: UserId | undefined;
  onChange: (successorId: UserId | undefined) => void;
};

/** Who is to have the work of someone who is going. For managers only. */
export function SuccessorField({ colleagues, dates, value, onChange }: Props) {
  const t = useT();
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  const successor = colleagues.find(({ userId }) => userId === value);
  const options: PersonOption<UserId | typeof NOBODY>[] = [
    { value: NOBODY, label: t("people.departure.nobody") },
    ...useMemberOptions(dates[0] ?? today, colleagues),
  ];
  const weeks = Object.entries(groupBy(dates, (date) => weekStartOf(date)));

  return (
    <>
      <PickerField
        label={t("people.departure.handOn")}
        shown={successor ? personName(successor) : t("people.departure.nobody")}
        isEmpty={!successor}
        onPress={() => setIsChoosing(true)}
      />
      {successor &&
        weeks.map(([start, inWeek]) => (
          <AbsenceWarning key={start} successor={successor} weekStart={start} dates={inWeek} />
        ))}
      {isChoosing && (
        <PeoplePicker
          title={t("people.departure.handOn")}
          options={options}
          value={value ?? NOBODY}
          onChange={(chosen) => onChange(chosen || undefined)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
