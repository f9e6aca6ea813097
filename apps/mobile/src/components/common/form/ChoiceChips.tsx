import Check from "@lucide/icons/icons/check";

import { Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { Field, type FieldProps } from "./TextField";

export const choiceClass = (isChosen: boolean) =>
  `min-h-12 max-w-full flex-row items-center gap-2 rounded-xl border px-3 py-2 active:opacity-70 ${isChosen ? "border-accent bg-accent-tint" : "border-outline bg-surface"}`;

type Props<Value> = FieldProps & {
  choices: readonly { value: Value; label: string; color?: string }[];
  value: string;
  onChange: (value: Value) => void;
};

/** One of a few choices, all in view. */
export function ChoiceChips<Value extends string>({
  choices,
  value,
  onChange,
  ...field
}: Props<Value>) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {choices.map((choice) => {
          const isChosen = choice.value === value;
          const choose = () => onChange(choice.value);
          return (
            <Pressable
              key={choice.value}
              role="radio"
              aria-label={choice.label}
              aria-checked={isChosen}
              onPress={choose}
              className={choiceClass(isChosen)}
            >
              {choice.color ? (
                <View className="h-4 w-4 rounded-full" style={{ backgroundColor: choice.color }} />
              ) : null}
              <Text className="min-w-0 shrink">{choice.label}</Text>
              {isChosen && <Icon glyph={Check} color="accent-ink" size={18} />}
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
