import ChevronDown from "@lucide/icons/icons/chevron-down";

import { type Glyph, Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { Text } from "../text/Text";
import { Field, type FieldProps, fieldBoxClass } from "./TextField";

type Props = FieldProps & {
  /** The present choice, or what to do while there is none. */
  shown: string;
  isEmpty?: boolean;
  glyph?: Glyph;
  onPress: () => void;
};

/** A field whose value is chosen elsewhere, in a list or a system picker. */
export function PickerField({ shown, isEmpty, glyph = ChevronDown, onPress, ...field }: Props) {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${shown}`}
        onPress={onPress}
        className={`flex-row items-center gap-2 active:opacity-70 ${fieldBoxClass(field.error)}`}
      >
        <Text tone={isEmpty ? "muted" : "ink"} className="flex-1">
          {shown}
        </Text>
        <Icon glyph={glyph} />
      </Pressable>
    </Field>
  );
}
