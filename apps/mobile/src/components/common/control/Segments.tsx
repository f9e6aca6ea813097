import { useWindowDimensions } from "react-native";

import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { useTextScale } from "../text/textScale";
import { useLargeText } from "../text/useLargeText";

/** The narrowest window in which the segments fit one row, at the usual text size. */
const ONE_ROW_FROM = 320;

type Props<Value> = {
  name: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  chosen: Value | null;
  onChoose: (value: Value) => void;
};

/** A segmented control. Its segments wrap, since squeezing them would break their words. */
export function Segments<Value extends string>(props: Props<Value>) {
  const { name, values, labelOf, chosen, onChoose } = props;
  const room = useWindowDimensions().width / useTextScale();
  const isInPairs = useLargeText() || room < ONE_ROW_FROM;
  return (
    <View
      role="radiogroup"
      aria-label={name}
      className="flex-row flex-wrap rounded-card bg-line px-0.5"
    >
      {values.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={labelOf(value)}
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          className={`min-h-12 shrink grow px-0.5 py-1 active:opacity-70 ${isInPairs ? "basis-1/2" : "basis-auto"}`}
        >
          <View
            className={`grow justify-center rounded-xl p-1 ${value === chosen ? "bg-ink" : "bg-transparent"}`}
          >
            <Text
              variant="label"
              tone={value === chosen ? "inverse" : "muted"}
              className="text-center"
            >
              {labelOf(value)}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
