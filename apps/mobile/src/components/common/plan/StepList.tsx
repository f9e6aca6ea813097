import Plus from "@lucide/icons/icons/plus";
import { LIMITS } from "@shiftpoints/contract";
import { STEP_KINDS } from "@shiftpoints/rules";
import { useState } from "react";

import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Button } from "../control/Button";
import { Text } from "../text/Text";
import { StepFields } from "./StepFields";
import { isBlank, newStep, type StepFaults, spreadLines, type TypedStep } from "./typedSteps";

type Props = {
  steps: TypedStep[];
  /** In the order of the steps. */
  faults: (StepFaults | undefined)[];
  onChange: (steps: TypedStep[]) => void;
};

type Placed = { step: TypedStep; at: number };

const without = (steps: TypedStep[], { key }: TypedStep) => steps.filter((one) => one.key !== key);

function placed(steps: TypedStep[], { step, at }: Placed) {
  const others = without(steps, step);
  return [...others.slice(0, at), step, ...others.slice(at)];
}

/** Adds, renames, reorders and removes a task's steps. */
export function StepList({ steps, faults, onChange }: Props) {
  const t = useT();
  const [newestKey, setNewestKey] = useState<string>();
  const [removed, setRemoved] = useState<Placed[]>([]);
  const lastRemoved = removed.at(-1);
  const named = steps.filter((step) => !isBlank(step));
  const most = LIMITS.stepsPerTask;
  const isFull = named.length >= most;

  function change(typed: TypedStep[]) {
    const next = spreadLines(typed);
    const added = next.filter((step) => !steps.some(({ key }) => key === step.key));
    setNewestKey(added.at(-1)?.key);
    onChange(next);
  }

  function remove(step: TypedStep, at: number) {
    if (!isBlank(step)) setRemoved([...removed, { step, at }]);
    change(without(steps, step));
  }

  function putBack(last: Placed) {
    setRemoved(removed.slice(0, -1));
    change(placed(named, last));
  }

  return (
    <View className="gap-1">
      {steps.map((step, at) => (
        <StepFields
          key={step.key}
          step={step}
          number={at + 1}
          isLast={at === steps.length - 1}
          autoFocus={step.key === newestKey}
          faults={faults[at]}
          onChange={(typed) => change(placed(steps, { step: typed, at }))}
          onMove={(by) => change(placed(steps, { step, at: at + by }))}
          onRemove={() => remove(step, at)}
        />
      ))}
      <View className="flex-row flex-wrap">
        {STEP_KINDS.map((kind) => (
          <Button
            key={kind}
            kind="quiet"
            glyph={Plus}
            label={t(`stepEditor.kind.${kind}`)}
            name={t(`stepEditor.add.${kind}`)}
            isDisabled={isFull}
            onPress={() => change([...named, newStep(kind)])}
          />
        ))}
        {lastRemoved && !isFull && (
          <Button
            kind="quiet"
            label={t("stepEditor.putBack", { number: lastRemoved.at + 1 })}
            onPress={() => putBack(lastRemoved)}
          />
        )}
      </View>
      <Text variant="small" tone="muted">
        {isFull ? t("validation.tooManySteps", { most }) : t("stepEditor.addHint")}
      </Text>
    </View>
  );
}
