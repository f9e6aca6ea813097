import type { Member, RotaDay, RotaMember } from "@shiftpoints/contract";
import { datesOfWeek, type LocalDate } from "@shiftpoints/rules";

import { shortDate } from "../../strings/format";
import { personName } from "../../strings/personName";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { useIsNarrow } from "../common/layout/width";
import { Face } from "../common/member/Face";
import { Text } from "../common/text/Text";
import { type Layout, RotaCell } from "./RotaCell";

const NAME_COLUMN = { width: 200 };

/** The dates above the table. In the other layouts each cell names its own day. */
export function RotaHeader({ start, today }: { start: LocalDate; today: LocalDate }) {
  useT();
  return (
    <View aria-hidden className="-mb-2 flex-row gap-1">
      <View style={NAME_COLUMN} />
      {datesOfWeek(start).map((date) => (
        <View
          key={date}
          className={`flex-1 items-center rounded-lg py-1 ${date === today ? "bg-ink" : "bg-transparent"}`}
        >
          <Text variant="label" tone={date === today ? "inverse" : "muted"}>
            {shortDate(date, date)}
          </Text>
        </View>
      ))}
    </View>
  );
}

type Props = {
  member: RotaMember;
  person: Pick<Member, "userId" | "displayName" | "email" | "photoUrl" | "sharesName">;
  row: number;
  today: LocalDate;
  layout: Layout;
  onOpen: (day: RotaDay) => void;
};

export function RotaRow({ member, person, onOpen, ...cell }: Props) {
  useT();
  const name = personName(person);
  const isTable = cell.layout === "table";
  // Seven cells then need the gutters, to stay large enough for a thumb.
  const isTight = useIsNarrow();
  const cellsClass = {
    table: "flex-1 flex-row gap-1",
    lines: "flex-col gap-1",
    columns: isTight ? "-mx-4 flex-row gap-0" : "flex-row gap-0.5",
  }[cell.layout];

  return (
    <View className={`gap-1 ${isTable ? "flex-row" : "flex-col pb-2"}`}>
      <View className="flex-row items-center gap-2" style={isTable ? NAME_COLUMN : undefined}>
        <Face person={person} size={28} />
        <Text variant="strong" className="flex-1">
          {name}
        </Text>
      </View>
      <View className={cellsClass}>
        {member.days.map((day) => (
          <RotaCell key={day.date} name={name} day={day} onPress={() => onOpen(day)} {...cell} />
        ))}
      </View>
    </View>
  );
}
