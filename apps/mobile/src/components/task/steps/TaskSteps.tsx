import type { Task } from "@shiftpoints/contract";
import { Fragment, type Ref, useImperativeHandle } from "react";

import { useAtWork } from "../../../hooks/SessionContext";
import { useNoteDraft } from "../../../hooks/useNoteDraft";
import { rangeHint } from "../../../strings/describeReading";
import { dotted } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { NoteField, NoteInput } from "../../common/form/NoteField";
import { Card } from "../../common/layout/Card";
import { ScrollTarget } from "../../common/layout/ScrollTarget";
import { Heading, Text } from "../../common/text/Text";
import { STEP_BOX, StepField } from "./StepField";
import { NOTE, type StepForm, useStepForm } from "./useStepForm";

export type StepsHandle = Pick<StepForm, "pointOutGaps">;
type Props = { task: Task; ref: Ref<StepsHandle> };

const Divider = () => <View className="border-t border-line" />;

/** The task's note, where a reading that is out of range calls for one. */
function WhatSheDid({ task, hasTried }: { task: Task; hasTried: boolean }) {
  const t = useT();
  const draft = useNoteDraft(useAtWork().account, task.id);
  return (
    <View className={STEP_BOX}>
      <NoteInput
        label={t("steps.whatDidYouDo")}
        hint={t("steps.whatDidYouDoHint")}
        error={hasTried && !draft.text.trim() ? t("steps.noteNeeded") : undefined}
        text={draft.text}
        onChange={(typed) => draft.change(task, typed)}
      />
    </View>
  );
}

function StepsToAnswer({ task, ref }: Props) {
  const t = useT();
  const { account } = useAtWork();
  const form = useStepForm(task);
  useImperativeHandle(ref, () => form);

  const { answers } = form;
  const answered = answers.filter(({ isAnswered }) => isAnswered).length;
  // The question follows her down the list, so each bad reading puts it before her.
  const lastBadReading = answers.filter(({ isOutOfRange }) => isOutOfRange).at(-1);

  return (
    <>
      <Card isBare className="px-4 pb-1 pt-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Heading variant="strong">{t("proof.title")}</Heading>
          <Text variant="small" tone="muted">
            {t("steps.progress", { answered, total: answers.length })}
          </Text>
        </View>
        {answers.map((answer, place) => (
          <Fragment key={answer.step.id}>
            {place > 0 && <Divider />}
            <ScrollTarget {...form.targetOf(answer.step.id)}>
              <StepField answer={answer} form={form} />
            </ScrollTarget>
            {answer === lastBadReading && (
              <ScrollTarget {...form.targetOf(NOTE)}>
                <Divider />
                <WhatSheDid task={task} hasTried={form.hasTried} />
              </ScrollTarget>
            )}
          </Fragment>
        ))}
      </Card>
      {!lastBadReading && <NoteField account={account} task={task} />}
    </>
  );
}

function StepsToRead({ task }: { task: Task }) {
  const t = useT();
  return (
    <Card className="gap-2">
      <Heading variant="strong">{t("proof.title")}</Heading>
      <View role="list" className="gap-2">
        {task.steps?.map((step) => (
          <View key={step.id} role="listitem">
            <Text selectable>{step.label}</Text>
            {step.kind !== "check" && (
              <Text variant="small" tone="muted">
                {dotted(t(`stepEditor.kind.${step.kind}`), rangeHint(step) ?? step.unit)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

/** The steps of a task that is not completed. Whoever can complete it now gets them with its note. */
export function TaskSteps({ canAnswer, ...props }: Props & { canAnswer: boolean }) {
  return canAnswer ? <StepsToAnswer {...props} /> : <StepsToRead task={props.task} />;
}
