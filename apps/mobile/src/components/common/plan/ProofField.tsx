import ChevronDown from "@lucide/icons/icons/chevron-down";
import ChevronUp from "@lucide/icons/icons/chevron-up";
import { useState } from "react";
import { type Control, type FieldValues, useFormState } from "react-hook-form";

import type { AskedProof } from "../../../data/writes/taskDetails";
import { useT } from "../../../strings/useT";
import { Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { SwitchRow } from "../form/SwitchRow";
import { useChosen } from "../form/useChosen";
import { Text } from "../text/Text";
import { describeProof } from "./describeProof";
import { StepList } from "./StepList";
import { faultsOf, hasLines, readSteps, type TypedProof } from "./typedSteps";

/** Offers the steps and switches to all `count` tasks of a routine. */
export type ForAll = { count: number; give: (asked: AskedProof) => void };

type Props<Typed extends FieldValues, Valid> = {
  control: Control<Typed, unknown, Valid>;
  forAll?: ForAll;
};

/** One line that says what a task asks for beyond the tap, and opens to change that. */
export function ProofField<Typed extends TypedProof, Valid>(props: Props<Typed, Valid>) {
  const t = useT();
  const { forAll } = props;
  // The library's types cannot tell that a form with more fields has these three.
  const control = props.control as unknown as Control<TypedProof>;
  const steps = useChosen(control, "steps");
  const notBefore = useChosen(control, "notBefore");
  const needsCheck = useChosen(control, "needsCheck");
  const [isOpen, setIsOpen] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);
  const { errors } = useFormState({ control, name: "steps" });
  if (errors.steps && !isOpen) setIsOpen(true);

  const asked = {
    steps: readSteps(steps.value),
    notBefore: notBefore.value,
    needsCheck: needsCheck.value,
  };
  const summary = describeProof(asked) || t("stepEditor.none");
  // A list that is too long is refused as it is pasted. Other faults wait for a try at saving.
  const faults = steps.value.map((step) =>
    errors.steps || wasRefused || hasLines(step) ? faultsOf(step) : undefined,
  );
  // The step at fault may be scrolled out of view.
  const number = faults.findIndex(Boolean) + 1;

  function giveToAll() {
    const hasFaults = steps.value.some(faultsOf);
    setWasRefused(hasFaults);
    if (!hasFaults) forAll?.give(asked);
  }

  return (
    <View className="gap-2 border-y border-line py-1">
      <Pressable
        role="button"
        aria-label={`${t("stepEditor.title")}: ${summary}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-12 flex-row items-center gap-3 py-1 pr-3 active:opacity-70"
      >
        <View className="flex-1">
          <Text variant="strong">{t("stepEditor.title")}</Text>
          <Text variant="small" tone="muted">
            {summary}
          </Text>
        </View>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} />
      </Pressable>
      {isOpen && (
        <View className="gap-2 pb-2">
          <StepList steps={steps.value} faults={faults} onChange={steps.onChange} />
          <SwitchRow
            label={t("field.notBefore")}
            hint={t("stepEditor.notBeforeHint")}
            {...notBefore}
          />
          <SwitchRow
            label={t("field.needsCheck")}
            hint={t("stepEditor.needsCheckHint")}
            {...needsCheck}
          />
          <Banner message={number > 0 ? t("stepEditor.checkStep", { number }) : steps.error} />
          {forAll && forAll.count > 1 && (
            <Button
              kind="secondary"
              label={t("stepEditor.all.give", { count: forAll.count })}
              onPress={giveToAll}
            />
          )}
        </View>
      )}
    </View>
  );
}
