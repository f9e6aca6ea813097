import type { ShownAnswer } from "../../../hooks/useAnswers";
import { compareWithRange, rangeHint } from "../../../strings/describeReading";
import { useT } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { CheckRow } from "../../common/form/CheckRow";
import { NumberField } from "../../common/form/NumberField";
import { Field } from "../../common/form/TextField";
import { CameraButton } from "../../common/proof/CameraButton";
import { PhotoRow } from "../../common/proof/PhotoRow";
import type { StepForm } from "./useStepForm";

type Props = { answer: ShownAnswer; form: StepForm };

export const STEP_BOX = "py-3";

function CheckStep({ answer: { step, done }, form }: Props) {
  const t = useT();
  return (
    <CheckRow
      label={step.label}
      error={form.hasTried && !done ? t("proof.unanswered") : undefined}
      hasDivider={false}
      isChecked={done}
      onToggle={() => form.setDone(step, !done)}
    />
  );
}

function NumberStep({ answer, form }: Props) {
  const t = useT();
  const { step, typed, value, isOutOfRange, error } = answer;
  const { label, unit } = step;

  function fault() {
    if (value !== undefined) return isOutOfRange ? compareWithRange({ step, value }) : undefined;
    return error ?? (form.hasTried ? t("proof.unanswered") : undefined);
  }

  return (
    <View className={STEP_BOX}>
      <NumberField
        label={unit ? t("steps.withUnit", { label, unit }) : label}
        hint={rangeHint(step)}
        error={fault()}
        enterKeyHint="done"
        value={typed}
        onChangeText={(text) => form.type(answer, text)}
      />
    </View>
  );
}

function PhotoStep({ answer: { step, photoId }, form }: Props) {
  const t = useT();
  const { id, label } = step;
  const action = t(photoId ? "steps.retakePhoto" : "steps.takePhoto");
  return (
    <View className={STEP_BOX}>
      <Field label={label} error={form.hasTried && !photoId ? t("proof.unanswered") : undefined}>
        <CameraButton
          label={action}
          name={t("steps.named", { action, label })}
          attempt={form.camera.stepId === id ? form.camera : undefined}
          beside={photoId ? <PhotoRow photos={[{ key: id, id: photoId, label }]} /> : null}
          onPress={() => form.takePhoto(step)}
        />
      </Field>
    </View>
  );
}

const FIELDS = { check: CheckStep, number: NumberStep, photo: PhotoStep };

export function StepField(props: Props) {
  const OfItsKind = FIELDS[props.answer.step.kind];
  return <OfItsKind {...props} />;
}
