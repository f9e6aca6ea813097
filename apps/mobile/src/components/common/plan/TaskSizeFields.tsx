import { LIMITS } from "@shiftpoints/contract";
import type { Control, FieldValues, Path } from "react-hook-form";

import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { FormField } from "../form/FormField";
import { useLargeText } from "../text/useLargeText";

const NUMBERS = [
  { name: "durationMin", label: "team.form.duration" },
  { name: "points", label: "team.form.points" },
] as const;

type Sized = FieldValues & { durationMin: string; points: string };

/** A task's duration and points, side by side where they fit. */
export function TaskSizeFields<Typed extends Sized, Valid>(props: {
  control: Control<Typed, unknown, Valid>;
}) {
  const t = useT();
  const isStacked = useLargeText();
  return (
    <View className={`gap-4 ${isStacked ? "flex-col" : "flex-row"}`}>
      {NUMBERS.map(({ name, label }) => (
        <View key={name} className={isStacked ? "flex-none" : "flex-1"}>
          <FormField
            control={props.control}
            name={name as Path<Typed>}
            label={t(label)}
            hint={t("team.form.range", LIMITS[name])}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
      ))}
    </View>
  );
}
