import Check from "@lucide/icons/icons/check";

import { Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { choiceClass } from "./ChoiceChips";
import { Field, type FieldProps } from "./TextField";

/** The list without the value if it is in it, and otherwise with the value at its end. */
export const toggled = <Value,>(list: readonly Value[], value: Value): Value[] =>
  list.includes(value) ? list.filter((each) => each !== value) : [...list, value];

type Props<Value> = FieldProps & {
  /** `name` is what a screen reader says. */
  choices: readonly { value: Value; label: string; name: string }[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
};

/** Any number of a few choices, all in view. */
export function CheckChips<Value>({ choices, value, onChange, ...field }: Props<Value>) {
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {choices.map((choice) => {
          const isChosen = value.includes(choice.value);
          const toggle = () => onChange(toggled(value, choice.value));
          return (
            <Pressable
              key={choice.name}
              role="checkbox"
              aria-label={choice.name}
              aria-checked={isChosen}
              onPress={toggle}
              className={choiceClass(isChosen)}
            >
              <Text>{choice.label}</Text>
              <View className={isChosen ? "opacity-100" : "opacity-0"}>
                <Icon glyph={Check} color="accent-ink" size={18} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
