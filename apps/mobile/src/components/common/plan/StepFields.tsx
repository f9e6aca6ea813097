import ArrowDown from "@lucide/icons/icons/arrow-down";
import ArrowUp from "@lucide/icons/icons/arrow-up";
import X from "@lucide/icons/icons/x";

import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { IconButton } from "../control/Button";
import { NumberField } from "../form/NumberField";
import { TextField } from "../form/TextField";
import { Text } from "../text/Text";
import { useLargeText } from "../text/useLargeText";
import type { StepFaults, TypedStep } from "./typedSteps";

type Props = {
  step: TypedStep;
  /** Its place in the list, from 1. */
  number: number;
  isLast: boolean;
  autoFocus: boolean;
  faults?: StepFaults;
  onChange: (step: TypedStep) => void;
  onMove: (by: -1 | 1) => void;
  onRemove: () => void;
};

/** One step of the editor: its name, and for a number its unit and range. */
export function StepFields(props: Props) {
  const t = useT();
  const { step, number, isLast, autoFocus, faults, onChange, onMove, onRemove } = props;
  const isStacked = useLargeText();

  const tiedTo = (field: keyof StepFaults) => ({
    value: step[field],
    error: faults?.[field],
    onChangeText: (typed: string) => onChange({ ...step, [field]: typed }),
  });
  // Every number has the same three fields, which a screen reader must tell apart.
  const labelled = (label: string) => ({
    label,
    "aria-label": t("stepEditor.ofStep", { label, number }),
  });

  return (
    <View className="gap-2">
      <TextField
        label={t(`stepEditor.name.${step.kind}`, { number })}
        placeholder={t(`stepEditor.placeholder.${step.kind}`)}
        // A field of one line would drop the breaks of a pasted list.
        multiline
        grows
        autoFocus={autoFocus}
        tools={
          <>
            <IconButton
              glyph={ArrowUp}
              name={t("stepEditor.moveUp", { number })}
              isDisabled={number === 1}
              onPress={() => onMove(-1)}
            />
            <IconButton
              glyph={ArrowDown}
              name={t("stepEditor.moveDown", { number })}
              isDisabled={isLast}
              onPress={() => onMove(1)}
            />
            <IconButton glyph={X} name={t("stepEditor.remove", { number })} onPress={onRemove} />
          </>
        }
        {...tiedTo("label")}
      />
      {step.kind === "number" && (
        <View className="gap-2 border-l-2 border-line pl-3">
          <TextField
            {...labelled(t("field.unit"))}
            placeholder={t("stepEditor.placeholder.unit")}
            autoCapitalize="none"
            autoCorrect={false}
            {...tiedTo("unit")}
          />
          <View className={`gap-2 ${isStacked ? "flex-col" : "flex-row"}`}>
            {(["min", "max"] as const).map((end) => (
              <View key={end} className={isStacked ? "flex-none" : "flex-1"}>
                <NumberField {...labelled(t(`stepEditor.${end}`))} {...tiedTo(end)} />
              </View>
            ))}
          </View>
          <Text variant="small" tone="muted">
            {t("stepEditor.rangeHint")}
          </Text>
        </View>
      )}
    </View>
  );
}
